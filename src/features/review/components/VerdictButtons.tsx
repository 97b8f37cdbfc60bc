import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button, Pressable, Row, spacing, Text, tones, useTheme } from '@/design-system';

import type { ParentVerdict } from '../hooks/useReviewMutations';
import type { ReviewQuestion } from '../hooks/useReviewQuery';

const CHOICES = [
  { verdict: 'incorrect', icon: X },
  { verdict: 'correct', icon: Check },
] as const;

interface VerdictButtonsProps {
  question: ReviewQuestion;
  /** The verdict that is being saved for this question. */
  pendingVerdict: ParentVerdict | undefined;
  disabled: boolean;
  onChoose: (verdict: ParentVerdict) => void;
}

export function VerdictButtons({
  question,
  pendingVerdict,
  disabled,
  onChoose,
}: VerdictButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { button } = useTheme();
  return (
    <>
      <Row gap="xs">
        {CHOICES.map(({ verdict, icon: Icon }) => {
          const { tint, text } = tones[verdict];
          return (
            <Pressable
              key={verdict}
              disabled={disabled}
              onPress={() => onChoose(verdict)}
              style={[styles.button, { backgroundColor: tint, borderRadius: button.radius }]}
            >
              {verdict === pendingVerdict ? (
                <ActivityIndicator aria-hidden color={text} />
              ) : (
                <Icon color={text} size={20} strokeWidth={2.8} />
              )}
              <Text weight="bold" color={text}>
                {t(`results.verdict.${verdict}`)}
              </Text>
            </Pressable>
          );
        })}
      </Row>
      {question.verdict === 'partial' && (
        <Button
          variant="link"
          label={t('review.keepMarks', { earned: question.marksEarned, available: question.marksAvailable })}
          isLoading={pendingVerdict === 'partial'}
          disabled={disabled}
          onPress={() => onChoose('partial')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 48,
  },
});
