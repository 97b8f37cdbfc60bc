import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mascot, Stack } from '@/design-system';

const MIN_MASCOT_SIZE = 72;
const MAX_MASCOT_SIZE = 160;

/** Takes up spare height, which moves the keypad within reach of a thumb, and shows the mascot if it fits. */
export function MascotSpacer(): ReactElement {
  const [height, setHeight] = useState(0);
  return (
    <Stack
      flex={1}
      align="center"
      justify="center"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {height >= MIN_MASCOT_SIZE && (
        <View style={styles.mascot}>
          <Mascot expression="think" size={Math.min(height, MAX_MASCOT_SIZE)} isAnimated />
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ mascot: { position: 'absolute' } });
