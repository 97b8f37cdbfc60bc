import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { cameraColors, MIN_TOUCH_SIZE, palette, PILL_RADIUS, Pressable, Row, Text } from '@/design-system';

import { PagePreviewSheet } from './PagePreviewSheet';
import { MAX_PAGE_COUNT } from '../hooks/useDraftPages';

const DROP_IN = {
  animationName: { from: { opacity: 0, transform: [{ translateY: -90 }, { scale: 2.4 }] } },
  animationDuration: 280,
  animationTimingFunction: 'ease-out',
} as const;

interface PageThumbnailProps {
  uri: string;
  pageNumber: number;
  onPress: () => void;
}

function PageThumbnail({ uri, pageNumber, onPress }: PageThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={!isMotionReduced && DROP_IN}>
      <Pressable
        aria-label={t('capture.page.open', { pageNumber })}
        onPress={onPress}
        style={[styles.slot, styles.filledSlot]}
      >
        <Image source={{ uri }} accessibilityLabel="" cachePolicy="memory" style={StyleSheet.absoluteFill} />
        <View style={styles.pageNumber}>
          <Text variant="caption" weight="bold" align="center" allowFontScaling={false}>
            {pageNumber}
          </Text>
        </View>
      </Pressable>
    </Animated.View>
  );
}

interface PageStripProps {
  pageUris: string[];
  isAdding: boolean;
  onRemove: (pageUri: string) => void;
}

export function PageStrip({ pageUris, isAdding, onRemove }: PageStripProps): ReactElement {
  const { t } = useTranslation();
  const [previewUri, setPreviewUri] = useState<string | null>(null);
  return (
    <Row gap="xs" justify="center">
      {pageUris.map((uri, index) => (
        <PageThumbnail key={uri} uri={uri} pageNumber={index + 1} onPress={() => setPreviewUri(uri)} />
      ))}
      {Array.from({ length: MAX_PAGE_COUNT - pageUris.length }, (_, index) => (
        <View key={index} style={[styles.slot, styles.emptySlot]}>
          {isAdding && index === 0 && (
            <ActivityIndicator aria-label={t('capture.page.adding')} color={cameraColors.text} />
          )}
        </View>
      ))}
      {previewUri !== null && (
        <PagePreviewSheet
          uri={previewUri}
          pageNumber={pageUris.indexOf(previewUri) + 1}
          onClose={() => setPreviewUri(null)}
          onRemove={() => {
            setPreviewUri(null);
            onRemove(previewUri);
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  slot: {
    width: MIN_TOUCH_SIZE,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 10,
  },
  filledSlot: { overflow: 'hidden', borderColor: palette.white },
  emptySlot: { borderStyle: 'dashed', borderColor: cameraColors.emptySlot },
  pageNumber: { width: 20, borderRadius: PILL_RADIUS, backgroundColor: palette.white },
});
