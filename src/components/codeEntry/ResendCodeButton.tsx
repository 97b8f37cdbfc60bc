import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, spacing, Text } from '@/design-system';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  isLoading: boolean;
  onResend: () => void;
}

/** Counts down from its mount, then offers a new code. Change its `key` to restart the countdown. */
export function ResendCodeButton({ isLoading, onResend }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    // Read from the clock, because timers pause while the parent is in their messages app.
    const deadlineMs = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const timer = setInterval(
      () => setSeconds(Math.max(Math.round((deadlineMs - Date.now()) / 1000), 0)),
      1000,
    );
    return () => clearInterval(timer);
  }, []);

  return seconds > 0 ? (
    <Text isSecondary align="center" style={styles.countdown}>
      {t('auth.code.resendIn', { seconds })}
    </Text>
  ) : (
    <Button variant="link" label={t('auth.code.resend')} isLoading={isLoading} onPress={onResend} />
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: spacing.xs } });
