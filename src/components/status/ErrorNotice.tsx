import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/design-system';
import { useErrorMessage } from '@/services/api/useErrorMessage';

/** Shows the message of a failed action, and renders nothing while `error` is null. */
export function ErrorNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) {
    return null;
  }
  const action = onRetry && <Button variant="link" label={t('common.retry')} onPress={onRetry} />;
  return <Notice tone="incorrect" icon={CircleAlert} message={getErrorMessage(error)} action={action} />;
}
