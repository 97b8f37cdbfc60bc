import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, StateView, Text } from '@/design-system';
import { formatDuration } from '@/services/i18n/dates';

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
        {formatDuration(Math.ceil((lockedUntilMs - nowMs) / 1000))}
      </Text>
      <Button variant="link" label={t('parent.pin.forgot')} onPress={onForgot} />
    </StateView>
  );
}

const styles = StyleSheet.create({ countdown: { fontVariant: ['tabular-nums'] } });
