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

export function Avatar({ name, color, size = 48 }: AvatarProps): ReactElement {
  const [initial = ''] = Array.from(name.trim().toUpperCase());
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
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: PILL_RADIUS },
});
