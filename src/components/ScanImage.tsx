import { Image, type ImageProps } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Stack, useTheme } from '@/design-system';
import { useIsOnline } from '@/services/network/network';
import { useSavedImage } from '@/services/offline/useSavedImage';
import { useImageSource } from '@/services/scans/useImageSource';

interface ScanImageProps extends Pick<ImageProps, 'onLoad'> {
  path: string;
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A page or crop from the server. If it fails, it shows the saved copy or an icon until reconnection. */
export function ScanImage({ path, label, style, onLoad }: ScanImageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const source = useImageSource(path);
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState<{ path: string; wasOnline: boolean }>();
  const hasFailed = failure?.path === path && failure.wasOnline === isOnline;
  const savedUri = useSavedImage(path, { enabled: hasFailed });
  return (
    <Stack align="center" justify="center" style={[{ backgroundColor: colors.track }, style]}>
      {hasFailed && savedUri === null ? (
        <Stack accessible role="img" aria-label={t('results.photo.unavailable')}>
          <ImageOff color={colors.placeholder} size={24} />
        </Stack>
      ) : (
        <Image
          accessible
          accessibilityLabel={label}
          source={hasFailed ? savedUri : source}
          recyclingKey={path}
          onError={() => setFailure({ path, wasOnline: isOnline })}
          style={StyleSheet.absoluteFill}
          onLoad={onLoad}
        />
      )}
    </Stack>
  );
}
