import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { cameraColors } from '@/design-system';

export const GUIDE_RADIUS = 22;

const CORNERS: ViewStyle[] = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Brackets in the four corners of the parent view. */
export function EdgeGuide(): ReactElement[] {
  return CORNERS.map((position, index) => <View key={index} style={[styles.corner, position]} />);
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    width: 46,
    height: 46,
    borderTopWidth: 5,
    borderLeftWidth: 5,
    borderTopLeftRadius: GUIDE_RADIUS,
    borderColor: cameraColors.guide,
  },
});
