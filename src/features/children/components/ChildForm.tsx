import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmLeaveSheet } from '@/components/confirmation/ConfirmLeaveSheet';
import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { ArchivedChildNotice } from '@/components/status/ArchivedChildNotice';
import { ErrorNotice } from '@/components/status/ErrorNotice';
import { Button, IconButton, Screen, tones } from '@/design-system';
import { getErrorCode } from '@/services/api/ApiError';
import { avatarColorValues } from '@/services/api/schema';
import type { Child } from '@/services/api/types';
import { useChildrenQuery } from '@/services/children/queries';
import { useOpenPaywall } from '@/services/plan/useOpenPaywall';

import { ChildFields } from './ChildFields';
import { type ChildInput, useSaveChildMutation } from '../hooks/useSaveChildMutation';

interface ChildFormProps {
  child?: Child;
  /** Omitted for an account's first child, when there is no screen to return to. */
  onClose?: () => void;
}

export function ChildForm({ child, onClose }: ChildFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPaywall = useOpenPaywall();
  const usedColors = useChildrenQuery().data?.map(({ avatarColor }) => avatarColor);
  const unusedColor = avatarColorValues.find((color) => !usedColors?.includes(color)) ?? 'blue';
  const { control, formState, handleSubmit } = useForm<ChildInput>({
    defaultValues: {
      name: child?.name ?? '',
      grade: child?.grade,
      avatarColor: child?.avatarColor ?? unusedColor,
    },
  });
  const saveMutation = useSaveChildMutation(child?.id);
  const isSaved = saveMutation.isSuccess;

  // After the render in which the discard guard is lifted.
  useEffect(() => {
    if (isSaved) {
      onClose?.();
    }
  }, [isSaved, onClose]);

  function saveChild(fields: ChildInput): void {
    saveMutation.mutate(fields, {
      onError: (error) =>
        getErrorCode(error) === 'quota_exceeded' && openPaywall('children', () => saveChild(fields)),
    });
  }

  const deleteButton = child && (
    <IconButton
      icon={Trash}
      color={tones.incorrect.text}
      label={t('children.form.delete')}
      onPress={() =>
        navigation.navigate('ParentArea', { screen: 'DeleteChild', params: { childId: child.id } })
      }
    />
  );
  // An account with no child has no profile picker from which to sign out or delete its data.
  const settingsButton = (
    <IconButton
      icon={Settings}
      label={t('common.tab.Settings')}
      onPress={() =>
        navigation.navigate('ParentArea', { screen: 'ParentTabs', params: { screen: 'Settings' } })
      }
    />
  );
  const title = t(child ? 'children.form.editTitle' : 'children.form.addTitle');
  const footer = (
    <>
      {child?.archived && <ArchivedChildNotice />}
      <ErrorNotice error={saveMutation.error} />
      <Button
        label={t('common.save')}
        disabled={child?.archived}
        isLoading={saveMutation.isPending}
        onPress={handleSubmit(saveChild)}
      />
    </>
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          leftAction={onClose ? 'back' : 'none'}
          trailing={onClose ? deleteButton : settingsButton}
        />
      }
      footer={footer}
    >
      <ChildFields control={control} />
      <ConfirmLeaveSheet
        hasUnsavedWork={formState.isDirty && !isSaved}
        title={t('children.discard.title')}
        message={t('children.discard.message')}
        confirmLabel={t('children.discard.confirm')}
        cancelLabel={t('children.discard.cancel')}
      />
    </Screen>
  );
}
