import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, spacing } from '@/design-system';

import type { Message } from '../types';

const RADIUS = 22;
const TAIL_RADIUS = 6;

export function Bubble({ sender, children }: { sender: Message['role']; children: ReactNode }): ReactElement {
  return (
    <View testID={`${sender}-bubble`} style={[styles.bubble, styles[sender]]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { flexShrink: 1, borderRadius: RADIUS, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  child: { maxWidth: '82%', backgroundColor: palette.purple, borderBottomRightRadius: TAIL_RADIUS },
  tutor: { backgroundColor: palette.white, borderBottomLeftRadius: TAIL_RADIUS },
});
