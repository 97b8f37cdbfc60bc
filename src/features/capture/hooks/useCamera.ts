import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

export type CameraProblem = 'undetermined' | 'denied' | 'failed';

export interface Camera {
  /** Why there is no preview. */
  problem: CameraProblem | null;
  /** True while the preview is to be mounted. */
  isActive: boolean;
  isReady: boolean;
  isTorchOn: boolean;
  toggleTorch: () => void;
  requestPermission: () => void;
  restart: () => void;
  handleReady: () => void;
  handleMountError: () => void;
}

export function useCamera(): Camera {
  const isFocused = useIsFocused();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const [previewStatus, setPreviewStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);

  // The permission may have changed in the system settings.
  useEffect(
    () => focusManager.subscribe((isInForeground) => isInForeground && void refreshPermission()),
    [refreshPermission],
  );

  function getProblem(): CameraProblem | null {
    switch (permission?.status) {
      case PermissionStatus.UNDETERMINED:
        return 'undetermined';
      case PermissionStatus.DENIED:
        // Android reports an expired "Only this time" as denied, and can show its prompt again.
        return Platform.OS === 'android' && permission.canAskAgain ? 'undetermined' : 'denied';
      default:
        return previewStatus === 'failed' ? 'failed' : null;
    }
  }

  const problem = getProblem();
  const isActive = isFocused && permission !== null && problem === null;
  return {
    problem,
    isActive,
    isReady: isActive && previewStatus === 'ready',
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    requestPermission,
    restart: () => setPreviewStatus('starting'),
    handleReady: () => setPreviewStatus((status) => (status === 'starting' ? 'ready' : status)),
    handleMountError: () => setPreviewStatus('failed'),
  };
}
