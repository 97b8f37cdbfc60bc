import { Button, Card, palette, parentTheme, spacing, Text, ThemeContext } from '@/design-system';
import { useIsParentUnlocked } from '@/services/parentPin/parentLock';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { openControls } from './controls';
import { useFakeStore } from './state';

function closeDialog(action?: () => void): void {
  useFakeStore.setState({ dialog: null });
  action?.();
}

/** The fake store's dialog or, on the parent side, the edge tab that opens its controls. */
export function FakeStoreOverlay(): ReactElement | null {
  const dialog = useFakeStore((state) => state.dialog);
  const isParentUnlocked = useIsParentUnlocked();
  if (!dialog) {
    return isParentUnlocked ? (
      <Pressable
        testID="dev-store-tab"
        role="button"
        aria-label="Fake store"
        onPress={openControls}
        style={styles.tab}
      >
        <Store color={palette.white} size={14} />
      </Pressable>
    ) : null;
  }
  return (
    <ThemeContext value={parentTheme}>
      <View testID="dev-store-dialog" style={styles.scrim}>
        <Card style={styles.dialog}>
          <Text variant="subheading">{dialog.title}</Text>
          {Object.entries(dialog.actions).map(([label, action]) => (
            <Button key={label} isSmall variant="tinted" label={label} onPress={() => closeDialog(action)} />
          ))}
          <Button variant="link" label="Cancel" onPress={() => closeDialog(dialog.onCancel)} />
        </Card>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  // Narrower than the screens' padding, so that it covers no control.
  tab: {
    position: 'absolute',
    top: '45%',
    right: 0,
    paddingHorizontal: 2,
    paddingVertical: spacing.lg,
    borderTopLeftRadius: spacing.xs,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: palette.scrim,
  },
  scrim: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: palette.scrim,
  },
  dialog: { gap: spacing.xs },
});
