import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, type ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChipGroup } from '@/components/ChipGroup';
import { Avatar, Chip, SCREEN_PADDING, spacing } from '@/design-system';
import type { Child } from '@/services/api/types';

interface ChildSelectorProps {
  options: Child[];
  selectedId: string;
  onSelect: (childId: string) => void;
}

export function ChildSelector({ options, selectedId, onSelect }: ChildSelectorProps): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;

  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const overflowWidth = layout.x + layout.width + SCREEN_PADDING - windowWidth;
    scrollViewRef.current?.scrollTo({ x: Math.max(overflowWidth, 0), animated: false });
  }

  return (
    <ChipGroup label={t('reports.child')} scrollViewRef={scrollViewRef}>
      {options.map(({ id, name, grade, avatarColor }) => (
        <View key={id} onLayout={id === selectedId ? revealChip : undefined}>
          <Chip
            label={`${name} · ${t(`common.shortGrade.${grade}`)}`}
            leading={<Avatar name={name} color={avatarColor} size={28} />}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
            style={styles.chip}
          />
        </View>
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 220, paddingLeft: spacing.xs, paddingRight: spacing.sm },
});
