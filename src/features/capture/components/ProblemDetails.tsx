import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Scan from 'lucide-react-native/icons/scan';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { palette, Row, Stack, Text } from '@/design-system';

import type { ProblemStage } from '../processingStage';

const RETAKE_TIPS = [
  { name: 'flat', icon: Sun },
  { name: 'steady', icon: Scan },
  { name: 'free', icon: BadgeCheck },
] as const;

export function ProblemDetails({ stage }: { stage: ProblemStage }): ReactElement {
  const { t } = useTranslation();
  const message = t(`capture.stage.${stage}.message`);
  if (stage !== 'unreadable') {
    return <Text>{message}</Text>;
  }
  return (
    <Stack gap="xs">
      <Text weight="bold">{message}</Text>
      {RETAKE_TIPS.map(({ name, icon: Icon }) => (
        <Row key={name} gap="xs">
          <Icon color={palette.purple} size={18} strokeWidth={2.2} />
          <Text variant="caption" isSecondary style={styles.tip}>
            {t(`capture.tip.${name}`)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ tip: { flex: 1 } });
