import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Row, SCREEN_PADDING } from '@/design-system';

/** One line of selectable chips, which scrolls to the screen's edges when it is too long. */
export function ChipGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <Row role="radiogroup" aria-label={label} gap="xs" style={styles.chips}>
        {children}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  chips: { paddingHorizontal: SCREEN_PADDING },
});
