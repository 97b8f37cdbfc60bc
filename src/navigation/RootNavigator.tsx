import type { ReactElement } from 'react';

import { parentTheme, ThemeContext } from '@/design-system';
import { DeletionPendingScreen } from '@/features/settings/screens/DeletionPendingScreen';
import { useSessionStore } from '@/services/session/sessionStore';

import { FEATURES } from './features';
import { ParentNavigator } from './ParentNavigator';
import { NativeStack, renderStackRoute, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';
import type { StackRoute } from './types';

const CHILD_TABS = FEATURES.flatMap((feature) => feature.childTabs ?? []);
const BACKGROUND_TASKS = FEATURES.flatMap((feature) => feature.backgroundTasks ?? []);
const SIGNED_OUT_ROUTES = FEATURES.flatMap((feature) => feature.signedOut ?? []);
const SIGNED_IN_ROUTES: StackRoute[] = [
  ...FEATURES.flatMap((feature) => feature.signedIn ?? []),
  { name: 'ChildTabs', component: ChildTabs, requiresChild: true, options: { gestureEnabled: false } },
  { name: 'ParentArea', component: ParentNavigator, options: { animation: 'slide_from_bottom' } },
];

function ChildTabs(): ReactElement {
  return <TabNavigator tabs={CHILD_TABS} />;
}

function SignedInNavigator(): ReactElement {
  return (
    <>
      {BACKGROUND_TASKS.map((BackgroundTask, index) => (
        <BackgroundTask key={index} />
      ))}
      <NativeStack.Navigator screenOptions={STACK_OPTIONS}>
        {SIGNED_IN_ROUTES.map(renderStackRoute)}
      </NativeStack.Navigator>
    </>
  );
}

export function RootNavigator(): ReactElement {
  const session = useSessionStore((state) => state.session);
  if (session?.isDeletionPending) {
    return (
      <ThemeContext value={parentTheme}>
        <DeletionPendingScreen />
      </ThemeContext>
    );
  }
  if (session) {
    return <SignedInNavigator />;
  }
  return (
    <NativeStack.Navigator screenOptions={STACK_OPTIONS}>
      {SIGNED_OUT_ROUTES.map(renderStackRoute)}
    </NativeStack.Navigator>
  );
}
