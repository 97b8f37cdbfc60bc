import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { ActiveChildLayout } from './ActiveChildLayout';
import type { RouteParams } from './routes';
import type { StackRoute } from './types';

export const NativeStack = createNativeStackNavigator<RouteParams>();

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  animation: 'slide_from_right',
};

export function renderStackRoute({ name, component, options, requiresChild }: StackRoute): ReactElement {
  return (
    <NativeStack.Screen
      key={name}
      name={name}
      // StackRoute has already matched the component's props to its route.
      component={component as ComponentType}
      options={options}
      layout={requiresChild ? ({ children }) => <ActiveChildLayout>{children}</ActiveChildLayout> : undefined}
    />
  );
}
