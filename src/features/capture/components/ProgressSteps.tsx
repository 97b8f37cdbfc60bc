import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { childTheme, palette, PILL_RADIUS, Row, Text, tones } from '@/design-system';
import { useIsOnline } from '@/services/network/network';

import type { ProgressStage } from '../processingStage';

const SPIN = {
  animationName: { to: { transform: [{ rotate: '360deg' }] } },
  animationDuration: 900,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
} as const;

interface StepProps {
  status: 'done' | 'active' | 'pending' | 'offline';
  label: string;
}

function Step({ status, label }: StepProps): ReactElement {
  const isSpinning = !useReducedMotion() && status === 'active';
  return (
    <Row gap="sm">
      <Animated.View key={status} style={[styles.indicator, styles[status], isSpinning && SPIN]}>
        {status === 'done' && <Check color={palette.white} size={18} strokeWidth={3.2} />}
        {status === 'offline' && <CloudOff color={tones.attention.text} size={16} strokeWidth={2.4} />}
      </Animated.View>
      <Text weight="bold" isSecondary={status === 'pending'} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

interface ProgressStepsProps {
  stage: ProgressStage;
  pageCount: number;
  isRetrying: boolean;
}

export function ProgressSteps({ stage, pageCount: count, isRetrying }: ProgressStepsProps): ReactElement[] {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const stepsByStage: Record<ProgressStage, StepProps[]> = {
    queued: [
      { status: 'done', label: t('capture.step.saved') },
      { status: 'offline', label: t('capture.step.waitingToSend') },
    ],
    sending: [
      {
        status: 'active',
        label: isRetrying ? t('capture.step.retrying') : t('capture.step.sending', { count }),
      },
      { status: 'pending', label: t('capture.step.marking') },
    ],
    marking: [
      { status: 'done', label: t('capture.step.sent', { count }) },
      isOnline
        ? { status: 'active', label: t('capture.step.marking') }
        : { status: 'offline', label: t('capture.step.waitingForResult') },
    ],
  };
  return stepsByStage[stage].map((step, index) => <Step key={index} {...step} />);
}

const styles = StyleSheet.create({
  indicator: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
  },
  done: { backgroundColor: tones.correct.solid },
  active: { borderWidth: 3, borderColor: childTheme.colors.track, borderTopColor: palette.purple },
  pending: { borderWidth: 3, borderColor: childTheme.colors.track },
  offline: { backgroundColor: tones.attention.tint },
  label: { flex: 1 },
});
