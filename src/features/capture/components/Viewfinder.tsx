import { CameraView } from 'expo-camera';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { cameraColors, spacing, Text, useAnnouncement } from '@/design-system';

import { CameraProblemView } from './CameraProblemView';
import { EdgeGuide, GUIDE_RADIUS } from './EdgeGuide';
import type { Camera } from '../hooks/useCamera';
import { MAX_PAGE_COUNT } from '../hooks/useDraftPages';

interface ViewfinderProps {
  camera: Camera;
  cameraRef: Ref<CameraView>;
  pageCount: number;
}

function getHintName(pageCount: number): 'firstPage' | 'nextPage' | 'full' {
  if (pageCount === 0) {
    return 'firstPage';
  }
  return pageCount < MAX_PAGE_COUNT ? 'nextPage' : 'full';
}

/** The preview fills the guide, not the screen, so that a page inside the guide fills the photo. */
export function Viewfinder({ camera, cameraRef, pageCount }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const hint = t(`capture.hint.${getHintName(pageCount)}`);
  useAnnouncement(camera.isActive ? hint : undefined);
  if (camera.problem) {
    return (
      <View style={styles.frame}>
        <CameraProblemView problem={camera.problem} camera={camera} />
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      {camera.isActive && (
        <CameraView
          ref={cameraRef}
          facing="back"
          enableTorch={camera.isTorchOn}
          onCameraReady={camera.handleReady}
          onMountError={camera.handleMountError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <EdgeGuide />
      <View style={styles.hint}>
        <Text variant="caption" weight="bold" align="center" color={cameraColors.text}>
          {hint}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: GUIDE_RADIUS,
    backgroundColor: cameraColors.viewfinder,
  },
  hint: {
    alignSelf: 'center',
    margin: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: 16,
    backgroundColor: cameraColors.label,
  },
});
