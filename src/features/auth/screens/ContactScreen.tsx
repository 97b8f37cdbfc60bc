import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { ErrorNotice } from '@/components/status/ErrorNotice';
import { Button, Notice, Screen, Stack, Text, TextField } from '@/design-system';
import type { ScreenProps } from '@/navigation/types';
import { getErrorCode } from '@/services/api/ApiError';

import { ConsentCheckbox } from '../components/ConsentCheckbox';
import { useSendCodeMutation } from '../hooks/useSignInMutations';

const DEFAULT_COUNTRY_CODE = '+852';
const INPUT_PROPS = {
  phone: { inputMode: 'tel', autoComplete: 'tel', maxLength: 32 },
  email: {
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
    maxLength: 254,
  },
} as const;

export function ContactScreen({ navigation, route }: ScreenProps<'Contact'>): ReactElement {
  const { t } = useTranslation();
  const { method } = route.params;
  const [contactText, setContactText] = useState('');
  const [hasConsent, setHasConsent] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const sendMutation = useSendCodeMutation(method);
  const isContactInvalid = getErrorCode(sendMutation.error) === `invalid_${method}`;
  const isLocalNumber = method === 'phone' && !/^\s*[+＋]/.test(contactText);

  function submitContact(): void {
    setHasSubmitted(true);
    if (!hasConsent) {
      // On a small phone the keyboard hides the consent box.
      Keyboard.dismiss();
    } else if (!sendMutation.isPending) {
      sendMutation.mutate(contactText, {
        onSuccess: ({ contact }) => navigation.navigate('Code', { contact }),
      });
    }
  }

  const footer = (
    <>
      {hasSubmitted && !hasConsent && <Notice message={t('auth.consent.required')} />}
      {!isContactInvalid && <ErrorNotice error={sendMutation.error} />}
      <Button label={t('auth.sendCode')} isLoading={sendMutation.isPending} onPress={submitContact} />
    </>
  );
  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <Stack gap="xxs">
        <Text role="heading" variant="title">
          {t(`auth.${method}.title`)}
        </Text>
        <Text isSecondary>{t(`auth.${method}.subtitle`)}</Text>
      </Stack>
      <TextField
        {...INPUT_PROPS[method]}
        autoFocus
        label={t(`auth.${method}.label`)}
        placeholder={t(`auth.${method}.placeholder`)}
        hint={t(`auth.${method}.hint`)}
        error={isContactInvalid ? t(`errors.invalid_${method}`) : undefined}
        leading={isLocalNumber && <Text variant="subheading">{DEFAULT_COUNTRY_CODE}</Text>}
        value={contactText}
        onChangeText={setContactText}
        onSubmitEditing={submitContact}
      />
      <ConsentCheckbox isChecked={hasConsent} onChange={setHasConsent} />
      <Button
        variant="link"
        label={t('auth.consent.readNotice')}
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
    </Screen>
  );
}
