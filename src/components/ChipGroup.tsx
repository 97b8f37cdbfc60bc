import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Row, SCREEN_PADDING } from '@/design-system';

interface ChipGroupProps {
  label: string;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** One line of selectable chips, which scrolls to the screen's edges when it is too long. */
export function ChipGroup({ label, scrollViewRef, children }: ChipGroupProps): ReactElement {
  return (
    <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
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
