import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { ErrorNotice } from '@/components/status/ErrorNotice';
import { Button, ListGroup, Notice, Screen, StateView, TextField } from '@/design-system';
import type { ScreenProps } from '@/navigation/types';
import { useChildrenQuery } from '@/services/children/queries';

import { ChildRow } from '../components/ChildRow';
import { useDeleteChildMutation } from '../hooks/useChildMutations';
import { matchesName } from '../matchesName';

export function DeleteChildScreen({ navigation, route }: ScreenProps<'DeleteChild'>): ReactElement {
  const { t } = useTranslation();
  const child = useChildrenQuery().data?.find(({ id }) => id === route.params.childId);
  const deleteMutation = useDeleteChildMutation();
  const [typedName, setTypedName] = useState('');

  if (!child) {
    return (
      <Screen footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
        <StateView
          expression="smile"
          title={t('parent.deleteChild.doneTitle')}
          hint={t('parent.deleteChild.doneHint')}
        />
      </Screen>
    );
  }
  const footer = (
    <>
      <ErrorNotice error={deleteMutation.error} />
      <Button
        variant="destructive"
        label={t('parent.deleteChild.confirm')}
        disabled={!matchesName(typedName, child.name)}
        isLoading={deleteMutation.isPending}
        onPress={() => deleteMutation.mutate(child.id)}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={t('parent.deleteChild.title')} />} footer={footer}>
      <ListGroup>
        <ChildRow child={child} />
      </ListGroup>
      <Notice tone="incorrect" icon={TriangleAlert} message={t('parent.deleteChild.warning')} />
      <TextField
        label={t('parent.deleteChild.label')}
        value={typedName}
        onChangeText={setTypedName}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Screen>
  );
}
