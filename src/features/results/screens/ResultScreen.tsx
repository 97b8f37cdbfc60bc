import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { Screen } from '@/design-system';
import type { ScreenProps } from '@/navigation/types';
import { useActiveChild } from '@/services/children/activeChild';
import { formatRelativeDate } from '@/services/i18n/dates';
import { isScanDeleted, useScanQuery } from '@/services/scans/queries';
import type { Question, Scan } from '@/services/scans/types';

import { PageSection } from '../components/PageSection';
import { QuestionList } from '../components/QuestionList';
import { ReportButton } from '../components/ReportButton';
import { ResultAction } from '../components/ResultAction';
import { ResultNotices } from '../components/ResultNotices';
import { ScanFallback } from '../components/ScanFallback';
import { ScoreCard } from '../components/ScoreCard';

/** A date with a year gets its own line, because a Chinese date would otherwise break in the middle. */
function formatTitle(t: TFunction, { subject, createdAt }: Scan): string {
  const date = formatRelativeDate(t, createdAt);
  return [t(`common.subject.${subject}`), date].join(/\d{4}/.test(date) ? '\n' : ' · ');
}

export function ResultScreen({ navigation, route }: ScreenProps<'Result'>): ReactElement {
  const { t } = useTranslation();
  const { archived } = useActiveChild();
  const { scanId } = route.params;
  const scanQuery = useScanQuery(scanId);
  const scan = scanQuery.data;

  function openQuestion(question: Question): void {
    navigation.navigate('Question', { scanId, questionId: question.id });
  }

  // The cache may still hold the scan as it was before marking ended.
  if (scan?.status !== 'marked' || isScanDeleted(scanQuery)) {
    return <ScanFallback query={scanQuery} skeletonHeights={[96, 320, 56, 56]} />;
  }
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={formatTitle(t, scan)} trailing={<ReportButton questions={scan.questions} />} />
      }
      footer={!archived && <ResultAction scan={scan} />}
    >
      <QuestionList scan={scan} onOpenQuestion={openQuestion}>
        <ScoreCard scan={scan} />
        <ResultNotices scan={scan} />
        <PageSection scan={scan} onOpenQuestion={openQuestion} />
      </QuestionList>
    </Screen>
  );
}
