import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { PinGate } from '@/components/pin/PinGate';
import { parentTheme, ThemeContext } from '@/design-system';

import { FEATURES } from './features';
import { NativeStack, renderStackRoute, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';
import type { ScreenProps } from './types';

const PARENT_TABS = FEATURES.flatMap((feature) => feature.parentTabs ?? []);
const PARENT_ROUTES = FEATURES.flatMap((feature) => feature.parentStack ?? []);

interface ParentTabsProps extends Pick<ScreenProps<'ParentTabs'>, 'route'> {
  initialTabName?: string;
  onTabChange: (tabName: string) => void;
}

function ParentTabs({ route, initialTabName, onTabChange }: ParentTabsProps): ReactElement {
  const tabName = getFocusedRouteNameFromRoute(route);

  useEffect(() => {
    if (tabName) {
      onTabChange(tabName);
    }
  }, [tabName, onTabChange]);

  return <TabNavigator tabs={PARENT_TABS} initialRouteName={initialTabName} />;
}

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
          {({ route }) => (
            <ParentTabs route={route} initialTabName={lastTabName} onTabChange={setLastTabName} />
          )}
        </NativeStack.Screen>
        {PARENT_ROUTES.map(renderStackRoute)}
      </NativeStack.Navigator>
    </ThemeContext>
  );
}
