import Delete from 'lucide-react-native/icons/delete';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, Row, spacing, Stack, Text, tones, useAnnouncement, useTheme } from '@/design-system';
import { useLocale } from '@/services/i18n/useLocale';

import { convertToUtterance } from '../maths/convertToUtterance';
import { MathText } from '../maths/MathText';

const UNFINISHED_MIXED_NUMBER = /\d \d*$/;

/** Shows a box for each part of a fraction, power, root or remainder that is still to be typed. */
function addPlaceholders(value: string): string {
  const withOperand = value.replace(/[/^√… ]$/, '$&_');
  return UNFINISHED_MIXED_NUMBER.test(value) ? `${withOperand}/_` : withOperand;
}

interface AnswerDisplayProps {
  label: string;
  value: string;
  onDelete: () => void;
  onOpenKeyboard: () => void;
}

/** The typeset value of the maths keypad. */
export function AnswerDisplay({ label, value, onDelete, onOpenKeyboard }: AnswerDisplayProps): ReactElement {
  const { t } = useTranslation();
  const { card, colors } = useTheme();
  useAnnouncement(convertToUtterance(value, useLocale()).text);
  return (
    <Stack gap="xxs">
      <Row
        gap="xxs"
        style={[styles.frame, { backgroundColor: colors.surface, borderRadius: card.rowRadius }]}
      >
        <Stack flex={1} role="status" testID="answer-display">
          {value === '' ? (
            <Text color={colors.placeholder}>{label}</Text>
          ) : (
            <MathText variant="title">{addPlaceholders(value)}</MathText>
          )}
        </Stack>
        <IconButton
          icon={Keyboard}
          label={t('results.answerInput.useKeyboard')}
          color={colors.secondaryText}
          onPress={onOpenKeyboard}
        />
        <IconButton
          icon={Delete}
          label={t('results.answerInput.delete')}
          backgroundColor={tones.accent.tint}
          disabled={value === ''}
          onPress={onDelete}
        />
      </Row>
      {UNFINISHED_MIXED_NUMBER.test(value) && (
        <Text variant="caption" isSecondary align="center">
          {t('results.answerInput.mixedNumberHint')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 2, borderColor: tones.accent.solid, padding: spacing.xxs, paddingLeft: spacing.md },
});
