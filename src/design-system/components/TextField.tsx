import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FieldError } from './FieldError';
import { Row, Stack } from '../primitives/Stack';
import { getInputFontFamily, Text } from '../primitives/Text';
import { useTheme } from '../theme/ThemeContext';
import { tones } from '../tokens/colors';
import { spacing } from '../tokens/layout';
import { MAX_FONT_SCALE, textVariants } from '../tokens/typography';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, leading, ...inputProps }: TextFieldProps): ReactElement {
  const { card, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? tones.accent.solid : colors.border;
  const fontFamily = getInputFontFamily(inputProps.value || (inputProps.placeholder ?? ''));
  const frameStyle = {
    backgroundColor: colors.surface,
    borderRadius: card.rowRadius,
    borderColor: error ? tones.incorrect.solid : validBorderColor,
  };
  return (
    <Stack gap="xs">
      <Text weight="bold">{label}</Text>
      <Row gap="xs" style={[styles.frame, frameStyle]}>
        {leading}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.placeholder}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.text, fontFamily }]}
          {...inputProps}
        />
      </Row>
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" isSecondary>
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 2, paddingHorizontal: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    fontSize: textVariants.subheading.fontSize,
    // The frame's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
