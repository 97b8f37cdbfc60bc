import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row, SelectionMark, Stack, Text } from '@/design-system';

interface ConsentCheckboxProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function ConsentCheckbox({ isChecked, onChange }: ConsentCheckboxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isRow role="checkbox" aria-checked={isChecked} onPress={() => onChange(!isChecked)}>
      <Row gap="sm">
        <SelectionMark shape="checkbox" isSelected={isChecked} />
        <Stack flex={1}>
          <Text variant="caption">{t('auth.consent.label')}</Text>
        </Stack>
      </Row>
    </Card>
  );
}
