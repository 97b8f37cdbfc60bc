import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../tokens/layout';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Stack({ gap, align, justify, flex, style, ...viewProps }: StackProps): ReactElement {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify, flex };
  return <View style={[layout, style]} {...viewProps} />;
}

export function Row({
  align = 'center',
  canWrap = false,
  style,
  ...stackProps
}: StackProps & { canWrap?: boolean }): ReactElement {
  return (
    <Stack
      align={align}
      style={[{ flexDirection: 'row', flexWrap: canWrap ? 'wrap' : 'nowrap' }, style]}
      {...stackProps}
    />
  );
}
