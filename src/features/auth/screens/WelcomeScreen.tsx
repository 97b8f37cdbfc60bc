import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageControl } from '@/components/LanguageControl';
import { LegalLinks } from '@/components/LegalLinks';
import { Button, Notice, Row, Screen, Stack, Text } from '@/design-system';
import type { ScreenProps } from '@/navigation/types';
import { useSessionStore } from '@/services/session/sessionStore';

import { DeletionReceipt } from '../components/DeletionReceipt';
import { WelcomeIllustration } from '../components/WelcomeIllustration';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { deletionCancelDeadline, hasExpired } = useSessionStore();
  if (deletionCancelDeadline) {
    return <DeletionReceipt cancelDeadline={deletionCancelDeadline} />;
  }
  const footer = (
    <Stack>
      <Stack gap="sm">
        {hasExpired && <Notice message={t('errors.unauthenticated')} />}
        <Button
          icon={Smartphone}
          label={t('auth.welcome.phone')}
          onPress={() => navigation.navigate('Contact', { method: 'phone' })}
        />
        <Button
          variant="secondary"
          icon={Mail}
          label={t('auth.welcome.email')}
          onPress={() => navigation.navigate('Contact', { method: 'email' })}
        />
      </Stack>
      <LegalLinks prefix={t('auth.welcome.forParents')} />
    </Stack>
  );
  return (
    <Screen footer={footer}>
      <Row justify="flex-end">
        <LanguageControl />
      </Row>
      <Stack flex={1} gap="md" align="center" justify="center">
        <WelcomeIllustration />
        <Stack gap="xxs">
          <Text role="heading" variant="display" align="center">
            {t('common.appName')}
          </Text>
          {!hasExpired && (
            <Text variant="subheading" weight="regular" isSecondary align="center">
              {t('auth.welcome.tagline')}
            </Text>
          )}
        </Stack>
      </Stack>
    </Screen>
  );
}
