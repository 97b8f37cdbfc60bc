import Apple from 'lucide-react-native/icons/apple';
import FishSymbol from 'lucide-react-native/icons/fish-symbol';
import Heart from 'lucide-react-native/icons/heart';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, Row, spacing, useTheme } from '@/design-system';
import type { Schemas } from '@/services/api/types';

const SHAPES = {
  apple: { Icon: Apple, fill: palette.coral },
  star: { Icon: Star, fill: palette.yellow },
  fish: { Icon: FishSymbol, fill: palette.blue },
  heart: { Icon: Heart, fill: palette.coralTint },
};
const OBJECT_SIZE = 30;
// Rows of five, like the fingers of a hand.
const OBJECTS_PER_ROW = 5;

export function ObjectPicture({ picture: { shape, groups } }: { picture: Schemas['Picture'] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Icon, fill } = SHAPES[shape];
  return (
    <Row canWrap gap="xs" style={styles.picture}>
      {groups.map(({ count, crossedCount }, groupIndex) => (
        <Row key={groupIndex} canWrap style={[styles.group, { backgroundColor: colors.background }]}>
          {Array.from({ length: count }, (_, index) => (
            // Each object has its own label, because one for the group would have to state the answer.
            <View key={index} accessible role="img" aria-label={t(`practice.shape.${shape}`)}>
              <Icon color={palette.ink} fill={fill} size={OBJECT_SIZE} strokeWidth={1.3} />
              {index >= count - crossedCount && (
                <X color={palette.ink} size={OBJECT_SIZE} strokeWidth={2.4} style={StyleSheet.absoluteFill} />
              )}
            </View>
          ))}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: { maxWidth: '100%' },
  group: {
    maxWidth: OBJECTS_PER_ROW * OBJECT_SIZE + 2 * spacing.xs + StyleSheet.hairlineWidth,
    minHeight: OBJECT_SIZE,
    padding: spacing.xs,
    borderRadius: spacing.md,
  },
});
