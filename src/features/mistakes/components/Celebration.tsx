import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import {
  Badge,
  Mascot,
  palette,
  PILL_RADIUS,
  Row,
  spacing,
  Sparkle,
  Stack,
  Text,
  useIsCompact,
} from '@/design-system';

const POP_IN = {
  animationName: {
    from: { opacity: 0, transform: [{ scale: 0.5 }] },
    '70%': { transform: [{ scale: 1.08 }] },
  },
  animationDuration: 450,
  animationTimingFunction: 'ease-out',
} as const;

interface CelebrationProps {
  correctedCount: number;
  title: string;
  hint: string;
}

export function Celebration({ correctedCount, title, hint }: CelebrationProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const discSize = useIsCompact() ? 140 : 230;
  return (
    <Stack gap="xs" align="center" justify="center" style={styles.container}>
      <Animated.View style={[styles.disc, { width: discSize, height: discSize }, !isMotionReduced && POP_IN]}>
        <Mascot expression="cheer" size={discSize * 0.8} isAnimated />
        <Sparkle color={palette.yellow} size={40} top="2%" left="-12%" />
        <Sparkle color={palette.coral} size={24} top="-4%" right="2%" />
        <Sparkle color={palette.blue} size={32} top="36%" right="-20%" />
        <Sparkle color={palette.green} size={26} bottom="12%" left="-16%" />
        <Sparkle color={palette.purple} size={18} bottom="0%" right="-2%" />
      </Animated.View>
      <Text role="heading" variant="display" align="center">
        {title}
      </Text>
      <Row>
        <Badge
          tone="correct"
          icon={Check}
          label={t('mistakes.summary.corrected', { count: correctedCount })}
        />
      </Row>
      <Text isSecondary align="center">
        {hint}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.sm },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.apricot,
  },
});
