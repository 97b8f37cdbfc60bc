import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, StateView, Text } from '@/design-system';

/** Formats a duration as m:ss, or h:mm:ss from one hour. */
function formatCountdown(durationMs: number): string {
  const totalSeconds = Math.max(Math.ceil(durationMs / 1000), 0);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

interface LockoutCountdownProps {
  lockedUntilMs: number;
  onEnd: () => void;
  onForgot: () => void;
}

export function LockoutCountdown({ lockedUntilMs, onEnd, onForgot }: LockoutCountdownProps): ReactElement {
  const { t } = useTranslation();
  const [nowMs, setNowMs] = useState(Date.now);
  const hasEnded = nowMs >= lockedUntilMs;

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  useEffect(() => {
    if (hasEnded) {
      onEnd();
    }
  }, [hasEnded, onEnd]);

  return (
    <StateView expression="worried" title={t('parent.pin.lockedTitle')} hint={t('parent.pin.lockedHint')}>
      <Text role="timer" variant="display" align="center" style={styles.countdown}>
        {formatCountdown(lockedUntilMs - nowMs)}
      </Text>
      <Button variant="link" label={t('parent.pin.forgot')} onPress={onForgot} />
    </StateView>
  );
}

const styles = StyleSheet.create({ countdown: { fontVariant: ['tabular-nums'] } });
