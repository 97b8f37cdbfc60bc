import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { palette } from '../tokens/colors';
import { PILL_RADIUS } from '../tokens/layout';

interface SelectionMarkProps {
  isSelected: boolean;
  shape: 'radio' | 'checkbox';
}

/** The indicator alone; the enclosing Pressable carries the role and the checked state. */
export function SelectionMark({ isSelected, shape }: SelectionMarkProps): ReactElement {
  const { colors } = useTheme();
  const outline = { borderRadius: shape === 'radio' ? PILL_RADIUS : 8, borderColor: colors.placeholder };
  return (
    <View style={[styles.mark, outline, isSelected && styles.selected]}>
      {isSelected && <Check color={palette.white} size={16} strokeWidth={3.2} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 26,
    height: 26,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.white,
  },
  selected: { backgroundColor: palette.purple, borderColor: palette.purple },
});
