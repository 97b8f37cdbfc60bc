import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TabHeader } from '@/components/headers/ScreenHeader';
import { PagedList } from '@/components/PagedList';
import { QueryFallback } from '@/components/status/QueryFallback';
import { Screen, spacing, Stack } from '@/design-system';
import { useActiveChild } from '@/services/children/activeChild';
import type { Subject } from '@/services/scans/subjects';

import { EmptyMistakeBook } from '../components/EmptyMistakeBook';
import { MistakeCard } from '../components/MistakeCard';
import { SubjectFilter } from '../components/SubjectFilter';
import { SummaryCard } from '../components/SummaryCard';
import { TopicHeading } from '../components/TopicHeading';
import { countGroupMistakes, countSubjectMistakes, isSameGroup } from '../groups';
import { useMistakesQuery, useMistakeSummaryQuery } from '../hooks/useMistakeQueries';

export function MistakesScreen(): ReactElement {
  const { t } = useTranslation();
  const child = useActiveChild();
  const [chosenSubject, setChosenSubject] = useState<Subject | null>(null);
  const summaryQuery = useMistakeSummaryQuery(child.id);
  const summary = summaryQuery.data;
  // The filter ends with the subject's last mistake.
  const subject =
    summary && chosenSubject && countSubjectMistakes(summary, chosenSubject) > 0 ? chosenSubject : null;
  const mistakesQuery = useMistakesQuery(child.id, subject);
  const header = <TabHeader title={t('mistakes.title')} />;

  if (!summary || summary.openCount === 0) {
    return (
      <Screen isTab header={header}>
        {summary ? (
          <EmptyMistakeBook summary={summary} />
        ) : (
          <QueryFallback query={summaryQuery} skeletonHeights={[190, 44, 140, 140]} />
        )}
      </Screen>
    );
  }
  return (
    <Screen isTab isScrollable={false} header={header}>
      <PagedList
        childId={child.id}
        query={mistakesQuery}
        items={mistakesQuery.data}
        header={
          <Stack gap="md" style={styles.listHeader}>
            <SummaryCard summary={summary} />
            <SubjectFilter summary={summary} value={subject} onChange={setChosenSubject} />
          </Stack>
        }
        renderItem={(mistake, index) => (
          <>
            {!isSameGroup(mistake, mistakesQuery.data?.[index - 1]) && (
              <TopicHeading mistake={mistake} openCount={countGroupMistakes(summary, mistake)} />
            )}
            <MistakeCard mistake={mistake} />
          </>
        )}
        emptyState={<EmptyMistakeBook summary={summary} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: spacing.xs } });
