import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LanguageControl } from '@/components/LanguageControl';
import { ListGroup, spacing, Text } from '@/design-system';

export function LanguageGroup(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('common.language.label')}>
      <View style={styles.content}>
        <LanguageControl />
        <Text variant="caption" isSecondary>
          {t('settings.languageHint')}
        </Text>
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xs, paddingVertical: spacing.sm } });
