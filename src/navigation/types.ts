import type { NativeStackNavigationOptions, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

import type {
  ChildTabParams,
  ParentStackParams,
  ParentTabParams,
  RootStackParams,
  RouteParams,
} from './routes';

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export type StackRoute<Names extends keyof RouteParams = keyof RouteParams> = {
  [Name in Names]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
    /** The screen renders only while a child is selected, and may call `useActiveChild`. */
    requiresChild?: boolean;
  };
}[Names];

export interface TabRoute<Name = keyof ChildTabParams | keyof ParentTabParams> {
  name: Name;
  component: ComponentType;
  icon: LucideIcon;
}

/** The routes of one feature, by the navigator that mounts them. */
export interface FeatureRoutes {
  signedOut?: StackRoute<keyof RootStackParams>[];
  signedIn?: StackRoute<keyof RootStackParams>[];
  parentStack?: StackRoute<keyof ParentStackParams>[];
  childTabs?: TabRoute<keyof ChildTabParams>[];
  parentTabs?: TabRoute<keyof ParentTabParams>[];
  /** Components without UI that stay mounted while signed in, such as the upload queue's runner. */
  backgroundTasks?: ComponentType[];
}
