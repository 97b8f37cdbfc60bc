import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button, Stack, StateView, Text, tones } from '@/design-system';
import { formatContact } from '@/services/account/contacts';
import { useExchangeResetCodeMutation, useSendResetCodeMutation } from '@/services/parentPin/mutations';

import { CodeInput } from '../codeEntry/CodeInput';
import { ResendCodeButton } from '../codeEntry/ResendCodeButton';
import { useCodeEntry } from '../codeEntry/useCodeEntry';
import { ErrorNotice } from '../status/ErrorNotice';

interface ResetCodeFormProps {
  contact: string;
  /** Why the previous reset has to start again, if it does. */
  previousError: Error | null;
  onVerified: (resetToken: string) => void;
}

/** Sends a sign-in code to the account's contact and exchanges it for a reset token. */
export function ResetCodeForm({ contact, previousError, onVerified }: ResetCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const sendMutation = useSendResetCodeMutation();
  const exchangeMutation = useExchangeResetCodeMutation();
  const [sentCount, setSentCount] = useState(0);
  const { code, isCodeInvalid, changeCode, submitCode } = useCodeEntry(exchangeMutation, {
    onVerified: ({ resetToken }) => onVerified(resetToken),
  });

  function sendCode(): void {
    changeCode('');
    sendMutation.mutate(undefined, { onSuccess: () => setSentCount(sentCount + 1) });
  }

  if (sentCount === 0) {
    return (
      <>
        <StateView
          expression="think"
          title={t('parent.reset.title')}
          hint={t('parent.reset.hint', { contact: formatContact(contact) })}
        />
        <ErrorNotice error={sendMutation.error ?? previousError} />
        <Button label={t('parent.reset.send')} isLoading={sendMutation.isPending} onPress={sendCode} />
      </>
    );
  }
  return (
    <>
      <Stack gap="xxs">
        <Text role="heading" variant="title">
          {t('auth.code.title')}
        </Text>
        <Text isSecondary>{t('parent.reset.sent', { contact: formatContact(contact) })}</Text>
      </Stack>
      <CodeInput value={code} onChange={changeCode} hasError={isCodeInvalid} />
      {exchangeMutation.isPending && (
        <ActivityIndicator aria-label={t('common.loading')} color={tones.accent.solid} />
      )}
      <ErrorNotice error={exchangeMutation.error} onRetry={isCodeInvalid ? undefined : submitCode} />
      <ErrorNotice error={sendMutation.error} />
      <ResendCodeButton key={sentCount} isLoading={sendMutation.isPending} onResend={sendCode} />
    </>
  );
}
