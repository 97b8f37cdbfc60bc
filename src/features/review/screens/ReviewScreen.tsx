import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { PagedList } from '@/components/PagedList';
import { ErrorNotice } from '@/components/status/ErrorNotice';
import { Screen, StateView } from '@/design-system';
import type { ScreenProps } from '@/navigation/types';
import { useChildrenQuery } from '@/services/children/queries';
import { useIsOnline } from '@/services/network/network';

import { ListIntroduction } from '../components/ListIntroduction';
import { ReviewCard } from '../components/ReviewCard';
import { SavedVerdictNotice } from '../components/SavedVerdictNotice';
import { VerdictButtons } from '../components/VerdictButtons';
import { useVerdictMutation } from '../hooks/useReviewMutations';
import { type ReviewQuestion, useReviewQuery } from '../hooks/useReviewQuery';

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation();
  const { childId } = route.params;
  const child = useChildrenQuery().data?.find(({ id }) => id === childId);
  const isOnline = useIsOnline();
  const reviewQuery = useReviewQuery(childId);
  const { mutate: saveVerdict, variables: change, isPending, isSuccess, error } = useVerdictMutation();
  const offlineMessage = isOnline ? undefined : t('review.offline');
  const restriction = child?.archived ? t('common.archivedChild') : offlineMessage;

  function renderQuestion(question: ReviewQuestion): ReactElement {
    return (
      <ReviewCard question={question}>
        <VerdictButtons
          question={question}
          pendingVerdict={isPending && change.question.id === question.id ? change.verdict : undefined}
          disabled={isPending || restriction !== undefined}
          onChoose={(verdict) => saveVerdict({ question, verdict })}
        />
      </ReviewCard>
    );
  }

  const footer = isSuccess ? (
    <SavedVerdictNotice change={change} onReverse={saveVerdict} />
  ) : (
    error && <ErrorNotice error={error} onRetry={() => saveVerdict(change)} />
  );
  const introduction = (
    <ListIntroduction text={t('review.introduction', { name: child?.name })} restriction={restriction} />
  );
  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('review.title')} />} footer={footer}>
      <PagedList
        childId={childId}
        query={reviewQuery}
        items={reviewQuery.data}
        renderItem={renderQuestion}
        header={reviewQuery.data?.length ? introduction : undefined}
        emptyState={
          <StateView expression="cheer" title={t('review.empty.title')} hint={t('review.empty.hint')} />
        }
      />
    </Screen>
  );
}
