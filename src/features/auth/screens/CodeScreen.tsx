import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CODE_LENGTH, CodeInput } from '@/components/codeEntry/CodeInput';
import { ResendCodeButton } from '@/components/codeEntry/ResendCodeButton';
import { useCodeEntry } from '@/components/codeEntry/useCodeEntry';
import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { ErrorNotice } from '@/components/status/ErrorNotice';
import { Button, Notice, Screen, Stack, Text } from '@/design-system';
import type { ScreenProps } from '@/navigation/types';
import { formatContact, isEmail } from '@/services/account/contacts';

import { useSendCodeMutation, useVerifyCodeMutation } from '../hooks/useSignInMutations';

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactElement {
  const { t } = useTranslation();
  const { contact, code: linkedCode } = route.params;
  const [resendCount, setResendCount] = useState(0);
  const verifyMutation = useVerifyCodeMutation(contact);
  const sendMutation = useSendCodeMutation(isEmail(contact) ? 'email' : 'phone');
  // A linked code waits for a tap, so that someone else's link cannot sign the phone in unnoticed.
  const { code, isCodeInvalid, changeCode, submitCode } = useCodeEntry(verifyMutation, {
    initialCode: linkedCode,
  });

  function resendCode(): void {
    changeCode('');
    sendMutation.mutate(contact, { onSuccess: () => setResendCount(resendCount + 1) });
  }

  const footer = (
    <Button
      label={t('auth.code.submit')}
      disabled={code.length < CODE_LENGTH}
      isLoading={verifyMutation.isPending}
      onPress={submitCode}
    />
  );
  const sentMessage = t(isEmail(contact) ? 'auth.code.sentByEmail' : 'auth.code.sentBySms', {
    contact: formatContact(contact),
  });
  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <Stack gap="xxs">
        <Text role="heading" variant="title">
          {t(linkedCode ? 'auth.code.linkTitle' : 'auth.code.title')}
        </Text>
        <Text isSecondary>{linkedCode ? contact : sentMessage}</Text>
      </Stack>
      <CodeInput value={code} onChange={changeCode} hasError={isCodeInvalid} />
      <ErrorNotice error={verifyMutation.error ?? sendMutation.error} />
      {sendMutation.isSuccess && verifyMutation.isIdle && (
        <Notice tone="correct" message={t('auth.code.resent')} />
      )}
      {linkedCode === undefined && (
        <ResendCodeButton key={resendCount} isLoading={sendMutation.isPending} onResend={resendCode} />
      )}
    </Screen>
  );
}
