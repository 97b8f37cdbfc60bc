import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipGroup } from '@/components/ChipGroup';
import { Avatar, Chip, spacing } from '@/design-system';
import type { Child } from '@/services/api/types';

interface ChildSelectorProps {
  options: Child[];
  selectedId: string;
  onSelect: (childId: string) => void;
}

export function ChildSelector({ options, selectedId, onSelect }: ChildSelectorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup label={t('reports.child')}>
      {options.map(({ id, name, grade, avatarColor }) => (
        <Chip
          key={id}
          label={`${name} · ${t(`common.shortGrade.${grade}`)}`}
          leading={<Avatar name={name} color={avatarColor} size={28} />}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
          style={styles.chip}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 220, paddingLeft: spacing.xs, paddingRight: spacing.sm },
});
