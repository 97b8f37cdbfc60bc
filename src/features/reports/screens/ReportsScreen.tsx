import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { ParentTabHeader } from '@/components/headers/ParentTabHeader';
import { QueryFallback } from '@/components/status/QueryFallback';
import { Button, Screen, StateView } from '@/design-system';
import type { Child } from '@/services/api/types';
import { selectChild, useSelectedChild } from '@/services/children/activeChild';
import { useChildrenQuery } from '@/services/children/queries';
import { useAddChild } from '@/services/children/useAddChild';
import { usePullToRefresh } from '@/services/history/usePullToRefresh';

import { ChildReport } from '../components/ChildReport';
import { ChildSelector } from '../components/ChildSelector';

function NoChildren(): ReactElement {
  const { t } = useTranslation();
  const addChild = useAddChild();
  return (
    <StateView expression="smile" title={t('reports.noChildren.title')} hint={t('reports.noChildren.hint')}>
      <Button label={t('reports.noChildren.add')} onPress={addChild} />
    </StateView>
  );
}

function FamilyReports({ options, child }: { options: Child[]; child: Child }): ReactElement {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh(child.id);
  return (
    <Screen
      isTab
      header={<ParentTabHeader title={t('reports.title')} />}
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      <ChildSelector options={options} selectedId={child.id} onSelect={selectChild} />
      <ChildReport key={child.id} child={child} />
    </Screen>
  );
}

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const childrenQuery = useChildrenQuery();
  const options = childrenQuery.data;
  const child = useSelectedChild() ?? options?.[0];

  if (options && child) {
    return <FamilyReports options={options} child={child} />;
  }
  return (
    <Screen isTab header={<ParentTabHeader title={t('reports.title')} />}>
      {options ? <NoChildren /> : <QueryFallback query={childrenQuery} />}
    </Screen>
  );
}
