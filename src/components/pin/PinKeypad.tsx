import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pressable, Row, Stack, Text, tones, useIsCompact, useTheme } from '@/design-system';

const DIGIT_ROWS = ['123', '456', '789'];

interface PinKeypadProps {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onForgot?: () => void;
}

export function PinKeypad({ onDigit, onDelete, onForgot }: PinKeypadProps): ReactElement {
  const { t } = useTranslation();
  const { card, colors } = useTheme();
  const keyStyle = [styles.key, { minHeight: useIsCompact() ? 52 : 68 }];
  const faceStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: card.radius,
  };

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Pressable key={digit} onPress={() => onDigit(digit)} style={[keyStyle, faceStyle]}>
        <Text variant="title">{digit}</Text>
      </Pressable>
    );
  }

  return (
    <Stack gap="xs" testID="pin-keypad">
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} gap="xs">
          {Array.from(digits, renderDigitKey)}
        </Row>
      ))}
      <Row gap="xs">
        {onForgot ? (
          <Pressable onPress={() => onForgot()} style={keyStyle}>
            <Text variant="caption" weight="bold" align="center" color={tones.accent.text}>
              {t('parent.pin.forgot')}
            </Text>
          </Pressable>
        ) : (
          <View style={keyStyle} />
        )}
        {renderDigitKey('0')}
        <Pressable aria-label={t('parent.pin.deleteDigit')} onPress={() => onDelete()} style={keyStyle}>
          <Delete color={colors.text} size={26} />
        </Pressable>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
