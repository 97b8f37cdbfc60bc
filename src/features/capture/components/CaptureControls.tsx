import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  cameraColors,
  IconButton,
  PILL_RADIUS,
  Pressable,
  Row,
  spacing,
  Stack,
  useIsCompact,
} from '@/design-system';

interface CaptureControlsProps {
  /** Without a camera, a labelled library button takes the shutter's place. */
  hasCamera: boolean;
  canPickPhotos: boolean;
  canTakePhoto: boolean;
  canSubmit: boolean;
  onPickPhotos: () => void;
  onTakePhoto: () => void;
  onSubmit: () => void;
}

function ShutterButton({ disabled, onPress }: { disabled: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const size = useIsCompact() ? 66 : 80;
  return (
    <Pressable
      aria-label={t('capture.shutter')}
      disabled={disabled}
      onPress={onPress}
      style={[styles.shutterRing, { width: size, height: size }]}
    >
      <View style={styles.shutterDisc} />
    </Pressable>
  );
}

export function CaptureControls(props: CaptureControlsProps): ReactElement {
  const { t } = useTranslation();
  const libraryProps = {
    icon: ImageIcon,
    label: t('capture.library'),
    disabled: !props.canPickPhotos,
    onPress: props.onPickPhotos,
  };
  const submitButton = (
    <Stack flex={1} align="flex-end">
      <Button
        label={t('capture.submit')}
        disabled={!props.canSubmit}
        onPress={props.onSubmit}
        style={styles.submit}
      />
    </Stack>
  );
  if (!props.hasCamera) {
    return (
      <Row gap="xs">
        <Stack flex={2}>
          <Button {...libraryProps} variant="secondary" style={styles.library} />
        </Stack>
        {submitButton}
      </Row>
    );
  }
  return (
    <Row gap="xs">
      <Stack flex={1}>
        <IconButton {...libraryProps} color={cameraColors.text} backgroundColor={cameraColors.control} />
      </Stack>
      <ShutterButton disabled={!props.canTakePhoto} onPress={props.onTakePhoto} />
      {submitButton}
    </Row>
  );
}

const styles = StyleSheet.create({
  shutterRing: { padding: 4, borderWidth: 5, borderRadius: PILL_RADIUS, borderColor: cameraColors.text },
  shutterDisc: { flex: 1, borderRadius: PILL_RADIUS, backgroundColor: cameraColors.text },
  library: { minHeight: 54, paddingHorizontal: spacing.xxs },
  submit: { width: '100%', maxWidth: 116, minHeight: 54, paddingHorizontal: spacing.xxs },
});
