import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '@/design-system';

import { ErrorNotice } from '../status/ErrorNotice';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={props.isVisible}
      title={props.title}
      closeLabel={t('common.close')}
      onClose={props.onCancel}
    >
      <Text isSecondary>{props.message}</Text>
      {props.children}
      <ErrorNotice error={props.error} />
      <Button
        variant={props.isDestructive ? 'destructive' : 'primary'}
        label={props.confirmLabel}
        isLoading={props.isLoading}
        disabled={props.isConfirmDisabled}
        onPress={props.onConfirm}
      />
      <Button variant="secondary" label={props.cancelLabel ?? t('common.cancel')} onPress={props.onCancel} />
    </Sheet>
  );
}
