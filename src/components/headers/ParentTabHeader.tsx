import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system';

import { TabHeader } from './ScreenHeader';

/** A parent tab's title, with the button that leaves the parent area. */
export function ParentTabHeader({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // goBack would only return to the first tab.
  const leaveParentArea = (): void => navigation.dispatch(StackActions.pop());
  return (
    <TabHeader
      title={title}
      trailing={<Button variant="link" label={t('common.done')} onPress={leaveParentArea} />}
    />
  );
}
