import { Image } from 'expo-image';
import { VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { palette, PILL_RADIUS, spacing, useTheme } from '@/design-system';

import { EndCard } from './EndCard';
import type { Playback } from '../hooks/usePlayback';

interface VideoFrameProps {
  playback: Playback;
  posterUrl: string;
  title: string;
}

export function VideoFrame({ playback, posterUrl, title }: VideoFrameProps): ReactElement {
  const { t } = useTranslation();
  const { card, colors } = useTheme();
  return (
    <View style={[styles.frame, { borderRadius: card.rowRadius, backgroundColor: colors.track }]}>
      <VideoView
        player={playback.player}
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        playsInline
        // Android's default surface ignores the frame's rounded corners.
        surfaceType="textureView"
        style={styles.layer}
      />
      {playback.phase === 'poster' && (
        <Image source={posterUrl} accessibilityLabel={title} style={styles.layer} />
      )}
      {/* A shortcut for the play button, which screen readers already have. */}
      <Pressable aria-hidden tabIndex={-1} onPress={playback.togglePlayback} style={styles.layer} />
      {playback.phase === 'ended' && <EndCard onReplay={playback.replayVideo} />}
      {playback.isLoading && (
        <View style={styles.spinner}>
          <ActivityIndicator aria-label={t('common.loading')} size="large" color={palette.white} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', width: '100%', height: '100%' },
  spinner: { padding: spacing.md, borderRadius: PILL_RADIUS, backgroundColor: palette.scrim },
});
