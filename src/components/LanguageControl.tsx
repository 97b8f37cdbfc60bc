import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/design-system';
import { localeValues } from '@/services/api/schema';
import type { Locale } from '@/services/api/types';
import { useLocale } from '@/services/i18n/useLocale';
import { usePreferencesStore } from '@/services/storage/preferencesStore';

export function LanguageControl(): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl<Locale>
      label={t('common.language.label')}
      options={localeValues.map((value) => ({ value, label: t(`common.language.${value}`) }))}
      value={useLocale()}
      onChange={(locale) => usePreferencesStore.setState({ locale })}
    />
  );
}
