import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { Card, parentTheme, Screen, Stack, Text, ThemeContext, tones } from '@/design-system';
import type { ScreenProps } from '@/navigation/types';

const OPERATOR_CONTACT = process.env.EXPO_PUBLIC_OPERATOR_CONTACT;

/** Each line of `body` is a paragraph. */
function LegalSection({ title, body }: { title: string; body: string }): ReactElement {
  return (
    <Card>
      <Stack gap="xs">
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        {body.split('\n').map((paragraph) => (
          <Text key={paragraph} selectable isSecondary>
            {paragraph}
          </Text>
        ))}
      </Stack>
    </Card>
  );
}

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const { t } = useTranslation();
  const { title, summary, sections } = t(`legal.${route.params.document}`, { returnObjects: true });
  const contactText = OPERATOR_CONTACT
    ? t('legal.contact.operator', { contact: OPERATOR_CONTACT })
    : t('legal.contact.storeListing');
  return (
    <ThemeContext value={parentTheme}>
      <Screen header={<ScreenHeader title={title} />}>
        {/* The focus stop lets a keyboard scroll a screen that has no controls. */}
        <Card tabIndex={0} backgroundColor={tones.accent.tint}>
          <Text weight="bold">{summary}</Text>
        </Card>
        {Object.entries(sections).map(([key, section]) => (
          <LegalSection key={key} {...section} />
        ))}
        <LegalSection title={t('legal.contact.title')} body={contactText} />
        <Text variant="caption" isSecondary align="center">
          {t('legal.updated')}
        </Text>
      </Screen>
    </ThemeContext>
  );
}
