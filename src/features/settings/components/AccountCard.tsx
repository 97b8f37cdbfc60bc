import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Mascot, Row, Stack, Text, useIsCompact } from '@/design-system';
import { formatContact } from '@/services/account/contacts';
import { useAccountQuery } from '@/services/account/queries';

export function AccountCard(): ReactElement | null {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const account = useAccountQuery().data;
  if (!account) {
    return null;
  }
  return (
    <Card isRow>
      <Row gap="sm">
        {!isCompact && <Mascot size={44} />}
        <Stack flex={1}>
          <Text variant="caption" isSecondary>
            {t('settings.signedInAs')}
          </Text>
          <Text weight="bold">{formatContact(account.authUid)}</Text>
        </Stack>
      </Row>
    </Card>
  );
}
