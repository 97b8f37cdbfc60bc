import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { IconButton, Row, Screen, Text } from '@/design-system';

import { MarkedPage, type MarkedPageContent } from './MarkedPage';
import { MAX_ZOOM, type Size, usePinchZoom } from '../hooks/usePinchZoom';
import { getHeight, getWidth } from '../pageLayout';

const ZOOM_BUTTON_FACTOR = 2;

interface PageViewerProps {
  content: MarkedPageContent;
  onClose: () => void;
}

function ZoomablePage({ content, onClose }: PageViewerProps): ReactElement {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const region = content.layout.fullRegion;
  const scale = Math.min(viewport.width / getWidth(region), viewport.height / getHeight(region));
  const fittedSize = { width: getWidth(region) * scale, height: getHeight(region) * scale };
  const { gesture, contentStyle, multiplyZoom } = usePinchZoom(viewport, fittedSize);

  const footer = (
    <Row gap="xs">
      <IconButton
        icon={ZoomOut}
        label={t('results.photo.zoomOut')}
        onPress={() => multiplyZoom(1 / ZOOM_BUTTON_FACTOR)}
      />
      <Text variant="caption" isSecondary align="center" style={styles.hint}>
        {t('results.photo.zoomHint')}
      </Text>
      <IconButton
        icon={ZoomIn}
        label={t('results.photo.zoomIn')}
        onPress={() => multiplyZoom(ZOOM_BUTTON_FACTOR)}
      />
    </Row>
  );
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={content.label} leftAction="close" onLeftAction={onClose} />}
      footer={footer}
    >
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
          style={styles.viewport}
        >
          {scale > 0 && (
            <Animated.View style={[styles.content, contentStyle]}>
              <MarkedPage {...content} region={region} width={fittedSize.width * MAX_ZOOM} />
            </Animated.View>
          )}
        </View>
      </GestureDetector>
    </Screen>
  );
}

export function PageViewer({
  isVisible,
  content,
  onClose,
}: PageViewerProps & { isVisible: boolean }): ReactElement {
  return (
    <Modal
      visible={isVisible}
      aria-label={content.label}
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        <ZoomablePage content={content} onClose={onClose} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  content: { position: 'absolute' },
  hint: { flex: 1 },
});
