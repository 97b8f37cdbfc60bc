import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, FieldError, MIN_TOUCH_SIZE, Row, spacing, Stack, Text } from '@/design-system';
import { gradeValues } from '@/services/api/schema';
import type { Grade } from '@/services/api/types';

const STAGES = ['K', 'P', 'S'] as const;

interface GradePickerProps {
  value: Grade | undefined;
  onChange: (grade: Grade) => void;
  error?: string;
}

export function GradePicker({ value, onChange, error }: GradePickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Text weight="bold">{t('children.form.grade')}</Text>
      {error !== undefined && <FieldError message={error} />}
      <Stack role="radiogroup" aria-label={t('children.form.grade')} gap="xs">
        {STAGES.map((stage) => (
          <Stack key={stage} gap="xxs">
            <Text variant="caption" isSecondary>
              {t(`children.form.stage.${stage}`)}
            </Text>
            <Row canWrap style={styles.row}>
              {gradeValues
                .filter((grade) => grade.startsWith(stage))
                .map((grade) => (
                  <Chip
                    key={grade}
                    label={t(`common.shortGrade.${grade}`)}
                    isSelected={grade === value}
                    onPress={() => onChange(grade)}
                    style={styles.chip}
                  />
                ))}
            </Row>
          </Stack>
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Six touch targets and five gaps fit a 320-point screen.
  row: { gap: 3 },
  chip: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xxs, borderRadius: 16 },
});
