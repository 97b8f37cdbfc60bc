import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TabHeader } from '@/components/headers/ScreenHeader';
import { PagedList } from '@/components/PagedList';
import { Screen, spacing, Stack, Text } from '@/design-system';
import { useActiveChild } from '@/services/children/activeChild';
import { useWorksheetListQuery } from '@/services/worksheets/queries';

import { EmptyWorksheets } from '../components/EmptyWorksheets';
import { GenerateCard } from '../components/GenerateCard';
import { WorksheetRow } from '../components/WorksheetRow';

export function PracticeScreen(): ReactElement {
  const { t } = useTranslation();
  const child = useActiveChild();
  const query = useWorksheetListQuery(child.id);
  return (
    <Screen isTab isScrollable={false} header={<TabHeader title={t('common.tab.Practice')} />}>
      <PagedList
        childId={child.id}
        query={query}
        items={query.data}
        renderItem={(worksheet) => <WorksheetRow worksheet={worksheet} />}
        header={
          <Stack gap="lg" style={styles.header}>
            <GenerateCard />
            <Text role="heading" variant="heading">
              {t('practice.list.title')}
            </Text>
          </Stack>
        }
        emptyState={<EmptyWorksheets />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
