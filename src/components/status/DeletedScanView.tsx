import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, StateView } from '@/design-system';

export function DeletedScanView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateView expression="think" title={t('results.deleted.title')} hint={t('results.deleted.hint')}>
      <Button
        variant="secondary"
        label={t('results.deleted.action')}
        onPress={() => navigation.dispatch(StackActions.popTo('ChildTabs', { screen: 'Home' }))}
      />
    </StateView>
  );
}
