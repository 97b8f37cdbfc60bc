import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row, Text, tones, useTheme } from '@/design-system';

export const CODE_LENGTH = 6;

/** Returns the digits of typed or pasted `text`, full-width ones included. */
export function extractCodeDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  hasError?: boolean;
}

/** One transparent input over six boxes, so that autofill and paste work as in any field. */
export function CodeInput({ value, onChange, hasError = false }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index: number): string {
    if (hasError) {
      return tones.incorrect.solid;
    }
    return isFocused && index === value.length ? tones.accent.solid : colors.border;
  }

  return (
    <View>
      <Row aria-hidden gap="xs">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, { backgroundColor: colors.surface, borderColor: getBorderColor(index) }]}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('auth.code.label')}
        value={value}
        onChangeText={(text) => onChange(extractCodeDigits(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        selectionColor="transparent"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 60,
    borderWidth: 2,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // iOS ignores touches on a view whose opacity is below 0.01.
  input: { position: 'absolute', inset: 0, width: '100%', opacity: 0.02, color: 'transparent' },
});
