import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  IconButton,
  PILL_RADIUS,
  Pressable,
  Row,
  spacing,
  Stack,
  useIsCompact,
} from '@/design-system';
import { cameraColors } from '@/design-system/tokens/camera';

interface CaptureControlsProps {
  canPickPhotos: boolean;
  canTakePhoto: boolean;
  canSubmit: boolean;
  isSubmitting: boolean;
  onPickPhotos: () => void;
  onTakePhoto: () => void;
  onSubmit: () => void;
}

export function CaptureControls(props: CaptureControlsProps): ReactElement {
  const { t } = useTranslation();
  const shutterSize = useIsCompact() ? 66 : 80;
  return (
    <Row gap="xs">
      <Stack flex={1}>
        <IconButton
          icon={ImageIcon}
          label={t('capture.library')}
          color={cameraColors.text}
          backgroundColor={cameraColors.control}
          disabled={!props.canPickPhotos || props.isSubmitting}
          onPress={props.onPickPhotos}
        />
      </Stack>
      <Pressable
        aria-label={t('capture.shutter')}
        disabled={!props.canTakePhoto || props.isSubmitting}
        onPress={props.onTakePhoto}
        style={[styles.shutterRing, { width: shutterSize, height: shutterSize }]}
      >
        <View style={styles.shutterDisc} />
      </Pressable>
      <Stack flex={1} align="flex-end">
        <Button
          label={t('capture.submit')}
          disabled={!props.canSubmit || props.isSubmitting}
          onPress={props.onSubmit}
          style={styles.submit}
        />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  shutterRing: { padding: 4, borderWidth: 5, borderRadius: PILL_RADIUS, borderColor: cameraColors.text },
  shutterDisc: { flex: 1, borderRadius: PILL_RADIUS, backgroundColor: cameraColors.text },
  submit: { width: '100%', maxWidth: 116, minHeight: 54, paddingHorizontal: spacing.xxs },
});
