import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../primitives/Text';
import { avatarColors, palette } from '../tokens/colors';
import { PILL_RADIUS } from '../tokens/layout';

interface AvatarProps {
  name: string;
  color: keyof typeof avatarColors;
  size?: number;
}

const CHINESE_NAME_PATTERN = /^[\u3400-\u9FFF]+$/;

/** A Chinese name starts with the surname, which siblings share, so it gives its last character. */
function getInitial(name: string): string {
  const [firstWord = ''] = name.trim().toUpperCase().split(/\s/);
  return Array.from(firstWord).at(CHINESE_NAME_PATTERN.test(firstWord) ? -1 : 0) ?? '';
}

export function Avatar({ name, color, size = 48 }: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: avatarColors[color] }]}
    >
      <Text
        weight="bold"
        color={palette.ink}
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.62 }}
      >
        {getInitial(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: PILL_RADIUS },
});
