import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  Button,
  cameraColors,
  Mascot,
  palette,
  PILL_RADIUS,
  spacing,
  Stack,
  Text,
  useIsCompact,
} from '@/design-system';
import { useServices } from '@/services/ServicesProvider';

import type { Camera, CameraProblem } from '../hooks/useCamera';

const EXPRESSIONS = { undetermined: 'smile', denied: 'think', failed: 'worried' } as const;

interface CameraProblemViewProps {
  problem: CameraProblem;
  camera: Camera;
}

export function CameraProblemView({ problem, camera }: CameraProblemViewProps): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const isCompact = useIsCompact();
  const actions = {
    undetermined: camera.requestPermission,
    denied: openSystemSettings,
    failed: camera.restart,
  };
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {!isCompact && (
        <Stack align="center" justify="center" style={styles.disc}>
          <Mascot expression={EXPRESSIONS[problem]} size={104} isAnimated />
        </Stack>
      )}
      <Text role="heading" variant={isCompact ? 'heading' : 'title'} align="center" color={cameraColors.text}>
        {t(`capture.camera.${problem}.title`)}
      </Text>
      <Text variant={isCompact ? 'caption' : 'body'} align="center" color={cameraColors.secondaryText}>
        {t(`capture.camera.${problem}.hint`)}
      </Text>
      <Button
        label={t(`capture.camera.${problem}.action`)}
        onPress={actions[problem]}
        style={styles.action}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  disc: {
    width: 132,
    height: 132,
    marginBottom: spacing.xs,
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.apricot,
  },
  action: { minWidth: 200, marginTop: spacing.xs },
});
