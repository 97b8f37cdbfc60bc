import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, cameraColors, IconButton, palette, PILL_RADIUS, Row, spacing, Text } from '@/design-system';
import { useActiveChild } from '@/services/children/activeChild';

import type { Camera } from '../hooks/useCamera';

export function CaptureHeader({ camera }: { camera: Camera }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useActiveChild();
  return (
    <Row gap="xs" justify="space-between">
      <IconButton
        icon={X}
        label={t('common.close')}
        color={cameraColors.text}
        backgroundColor={cameraColors.control}
        onPress={navigation.goBack}
      />
      <Row gap="xs" style={styles.owner}>
        <Avatar name={child.name} color={child.avatarColor} size={26} />
        <Text
          role="heading"
          variant="caption"
          weight="bold"
          color={cameraColors.text}
          numberOfLines={1}
          style={styles.name}
        >
          {t('capture.title', { name: child.name })}
        </Text>
      </Row>
      <IconButton
        icon={Zap}
        label={t(camera.isTorchOn ? 'capture.torchOff' : 'capture.torchOn')}
        color={camera.isTorchOn ? palette.ink : cameraColors.text}
        backgroundColor={camera.isTorchOn ? palette.yellow : cameraColors.control}
        disabled={!camera.isReady}
        onPress={camera.toggleTorch}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  owner: {
    flexShrink: 1,
    padding: spacing.xxs,
    paddingRight: spacing.sm,
    borderRadius: PILL_RADIUS,
    backgroundColor: cameraColors.label,
  },
  name: { flexShrink: 1 },
});
