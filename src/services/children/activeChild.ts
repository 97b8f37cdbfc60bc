import { createContext, use } from 'react';

import { useChildrenQuery } from './queries';
import type { Child, Grade } from '../api/types';
import { usePreferencesStore } from '../storage/preferencesStore';

/** Provided by the navigator around each screen that declares `requiresChild`. */
export const ActiveChildContext = createContext<Child | null>(null);

export function useActiveChild(): Child {
  const child = use(ActiveChildContext);
  if (!child) {
    throw new Error('useActiveChild requires a screen declared with requiresChild');
  }
  return child;
}

export function useSelectedChild(): Child | undefined {
  const activeChildId = usePreferencesStore((preferences) => preferences.activeChildId);
  return useChildrenQuery().data?.find((child) => child.id === activeChildId);
}

export function selectChild(childId: string): void {
  usePreferencesStore.setState({ activeChildId: childId });
}

export function isSecondaryGrade(grade: Grade): boolean {
  return grade.startsWith('S');
}
