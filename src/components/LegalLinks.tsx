import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, Pressable, Row, spacing, Text } from '@/design-system';

const DOCUMENTS = ['terms', 'privacy'] as const;

export function LegalLinks({ prefix }: { prefix?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row justify="center" canWrap>
      {prefix !== undefined && (
        <Text variant="caption" isSecondary>
          {prefix}
        </Text>
      )}
      {DOCUMENTS.map((document) => (
        <Pressable
          key={document}
          role="link"
          onPress={() => navigation.navigate('Legal', { document })}
          style={styles.link}
        >
          <Text variant="caption" isSecondary style={styles.label}>
            {t(`common.${document}`)}
          </Text>
        </Pressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.xs },
  label: { textDecorationLine: 'underline' },
});
