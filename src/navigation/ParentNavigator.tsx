import type { ReactElement } from 'react';

import { PinGate } from '@/components/pin/PinGate';
import { parentTheme, ThemeContext } from '@/design-system';

import { FEATURES } from './features';
import { NativeStack, renderStackRoute, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';
import type { StackRoute } from './types';

const PARENT_TABS = FEATURES.flatMap((feature) => feature.parentTabs ?? []);
const PARENT_ROUTES: StackRoute[] = [
  { name: 'ParentTabs', component: ParentTabs },
  ...FEATURES.flatMap((feature) => feature.parentStack ?? []),
];

function ParentTabs(): ReactElement {
  return <TabNavigator tabs={PARENT_TABS} />;
}

/** The gate is the navigator's layout, so it covers every route and the stack outlives a relock. */
export function ParentNavigator(): ReactElement {
  return (
    <ThemeContext value={parentTheme}>
      <NativeStack.Navigator
        screenOptions={STACK_OPTIONS}
        layout={({ children }) => <PinGate>{children}</PinGate>}
      >
        {PARENT_ROUTES.map(renderStackRoute)}
      </NativeStack.Navigator>
    </ThemeContext>
  );
}
