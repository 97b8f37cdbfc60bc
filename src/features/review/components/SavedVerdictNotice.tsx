import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/design-system';
import { getQuestionNumber } from '@/services/scans/questions';

import type { VerdictChange } from '../hooks/useReviewMutations';

interface SavedVerdictNoticeProps {
  change: VerdictChange;
  onReverse: (change: VerdictChange) => void;
}

/** Confirms the last verdict and offers the opposite one, because its question has left the list. */
export function SavedVerdictNotice({
  change: { question, verdict },
  onReverse,
}: SavedVerdictNoticeProps): ReactElement {
  const { t } = useTranslation();
  const oppositeVerdict = verdict === 'correct' ? 'incorrect' : 'correct';
  return (
    <Notice
      tone="accent"
      icon={CircleCheck}
      message={t(`review.saved.${verdict}`, { number: getQuestionNumber(question) })}
      action={
        <Button
          variant="link"
          label={t(`review.changeTo.${oppositeVerdict}`)}
          onPress={() => onReverse({ question, verdict: oppositeVerdict })}
        />
      }
    />
  );
}
