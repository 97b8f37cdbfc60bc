import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { NewPinForm } from '@/components/pin/NewPinForm';
import { Button, Screen, StateView } from '@/design-system';
import type { ScreenProps } from '@/navigation/types';
import { useChangePinMutation } from '@/services/parentPin/mutations';

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>): ReactElement {
  const { t } = useTranslation();
  const changeMutation = useChangePinMutation();
  if (changeMutation.isSuccess) {
    return (
      <Screen footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
        <StateView
          expression="cheer"
          title={t('parent.pin.changedTitle')}
          hint={t('parent.pin.changedHint')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={<ScreenHeader />}>
      <NewPinForm saveMutation={changeMutation} />
    </Screen>
  );
}
