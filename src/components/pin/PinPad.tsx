import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError, PILL_RADIUS, spacing, Stack, Text, tones, useIsCompact } from '@/design-system';

import { PIN_LENGTH, PinDots } from './PinDots';
import { PinKeypad } from './PinKeypad';

interface PinPadProps {
  title: string;
  hint: string;
  /** Shown until the next digit is entered. */
  errorMessage?: string;
  isBusy: boolean;
  onComplete: (pin: string) => void;
  onForgot?: () => void;
}

export function PinPad({
  title,
  hint,
  errorMessage,
  isBusy,
  onComplete,
  onForgot,
}: PinPadProps): ReactElement {
  const isCompact = useIsCompact();
  const [digits, setDigits] = useState('');
  const hasError = errorMessage !== undefined && digits === '' && !isBusy;

  function appendDigit(digit: string): void {
    if (isBusy) {
      return;
    }
    const pin = digits + digit;
    if (pin.length < PIN_LENGTH) {
      setDigits(pin);
    } else {
      setDigits('');
      onComplete(pin);
    }
  }

  return (
    <>
      <Stack gap="xs" align="center" justify="center" style={styles.prompt}>
        {!isCompact && (
          <View style={styles.iconDisc}>
            <LockKeyhole color={tones.accent.text} size={32} strokeWidth={2.2} />
          </View>
        )}
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text isSecondary align="center" style={styles.hint}>
          {hint}
        </Text>
        <PinDots filledCount={isBusy ? PIN_LENGTH : digits.length} hasError={hasError} isBusy={isBusy} />
        <View style={styles.errorSlot}>
          {hasError && <FieldError message={errorMessage} align="center" />}
        </View>
      </Stack>
      <PinKeypad onDigit={appendDigit} onDelete={() => setDigits(digits.slice(0, -1))} onForgot={onForgot} />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1 },
  iconDisc: {
    padding: spacing.lg,
    marginBottom: spacing.xs,
    borderRadius: PILL_RADIUS,
    backgroundColor: tones.accent.tint,
  },
  hint: { maxWidth: 320 },
  // Two lines are reserved, so that an error moves nothing.
  errorSlot: { minHeight: 40 },
});
