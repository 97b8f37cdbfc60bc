import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CODE_LENGTH, CodeInput, extractCodeDigits } from '@/components/CodeInput';
import { ErrorNotice } from '@/components/ErrorNotice';
import { ResendCodeButton } from '@/components/ResendCodeButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Button, Notice, Screen, Stack, Text } from '@/design-system';
import type { ScreenProps } from '@/navigation/types';
import { formatContact, isEmail } from '@/services/account/contacts';
import { getErrorCode } from '@/services/api/ApiError';

import { useSendCodeMutation, useVerifyCodeMutation } from '../hooks/useSignInMutations';

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactElement {
  const { t } = useTranslation();
  const { contact, code: linkedCode } = route.params;
  // A linked code waits for a tap, so that someone else's link cannot sign the phone in unnoticed.
  const [code, setCode] = useState(extractCodeDigits(linkedCode ?? ''));
  const [resendCount, setResendCount] = useState(0);
  const verifyCode = useVerifyCodeMutation(contact);
  const sendCode = useSendCodeMutation(isEmail(contact) ? 'email' : 'phone');

  function submitCode(digits: string): void {
    verifyCode.mutate(digits, { onError: (error) => getErrorCode(error) === 'invalid_code' && setCode('') });
  }

  function changeCode(digits: string): void {
    if (verifyCode.isPending) {
      return;
    }
    setCode(digits);
    verifyCode.reset();
    if (digits.length === CODE_LENGTH) {
      submitCode(digits);
    }
  }

  function resendCode(): void {
    changeCode('');
    sendCode.mutate(contact, { onSuccess: () => setResendCount(resendCount + 1) });
  }

  const footer = (
    <Button
      label={t('auth.code.submit')}
      disabled={code.length < CODE_LENGTH}
      isLoading={verifyCode.isPending}
      onPress={() => submitCode(code)}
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
      <CodeInput
        value={code}
        onChange={changeCode}
        hasError={getErrorCode(verifyCode.error) === 'invalid_code'}
      />
      <ErrorNotice error={verifyCode.error ?? sendCode.error} />
      {sendCode.isSuccess && verifyCode.isIdle && <Notice tone="correct" message={t('auth.code.resent')} />}
      {linkedCode === undefined && (
        <ResendCodeButton key={resendCount} isLoading={sendCode.isPending} onResend={resendCode} />
      )}
    </Screen>
  );
}
