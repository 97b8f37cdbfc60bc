import { type ReactElement, useState } from 'react';

import { PinGate } from '@/components/pin/PinGate';
import { parentTheme, ThemeContext } from '@/design-system';

import { FEATURES } from './features';
import { NativeStack, renderStackRoute, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';

const PARENT_TABS = FEATURES.flatMap((feature) => feature.parentTabs ?? []);
const PARENT_ROUTES = FEATURES.flatMap((feature) => feature.parentStack ?? []);

/** The gate is the navigator's layout, so it covers every route and the stack outlives a relock. */
export function ParentNavigator(): ReactElement {
  // A relock unmounts the tab navigator, which clears its state.
  const [lastTabName, setLastTabName] = useState<string>();
  return (
    <ThemeContext value={parentTheme}>
      <NativeStack.Navigator
        screenOptions={STACK_OPTIONS}
        layout={({ children }) => <PinGate>{children}</PinGate>}
      >
        <NativeStack.Screen name="ParentTabs">
          {() => (
            <TabNavigator tabs={PARENT_TABS} initialRouteName={lastTabName} onTabFocus={setLastTabName} />
          )}
        </NativeStack.Screen>
        {PARENT_ROUTES.map(renderStackRoute)}
      </NativeStack.Navigator>
    </ThemeContext>
  );
}
