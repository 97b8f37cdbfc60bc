import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { QueryFallback } from '@/components/status/QueryFallback';
import { Button, Screen, Text } from '@/design-system';
import { useChildrenQuery } from '@/services/children/queries';
import { useAddChild } from '@/services/children/useAddChild';
import { usePlanQuery } from '@/services/plan/queries';
import { useOpenPaywall } from '@/services/plan/useOpenPaywall';

import { ChildLists } from '../components/ChildLists';
import { ChooseActiveChildrenButton } from '../components/ChooseActiveChildrenButton';

export function ManageChildrenScreen(): ReactElement {
  const { t } = useTranslation();
  const childrenQuery = useChildrenQuery();
  const planQuery = usePlanQuery();
  const addChild = useAddChild();
  const openPaywall = useOpenPaywall();
  const upgradePlan = (): void => openPaywall('children');
  const header = <ScreenHeader title={t('parent.children.title')} />;

  if (!childrenQuery.data || !planQuery.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={childrenQuery.data ? planQuery : childrenQuery} />
      </Screen>
    );
  }
  const { tier, childLimit } = planQuery.data;
  const footer = childrenQuery.data.some(({ archived }) => archived) ? (
    <>
      <ChooseActiveChildrenButton profiles={childrenQuery.data} childLimit={childLimit} />
      <Button label={t('parent.children.upgrade')} onPress={upgradePlan} />
    </>
  ) : (
    <Button icon={UserPlus} label={t('children.picker.add')} onPress={addChild} />
  );
  return (
    <Screen header={header} footer={footer}>
      <Text isSecondary>
        {t('parent.children.covered', { plan: t(`billing.planName.${tier}`), count: childLimit })}
      </Text>
      <ChildLists profiles={childrenQuery.data} />
    </Screen>
  );
}
