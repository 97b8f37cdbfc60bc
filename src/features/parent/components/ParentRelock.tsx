import { NavigationContainerRefContext } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { use, useEffect } from 'react';
import { AppState } from 'react-native';

import type { RootStackParams } from '@/navigation/routes';
import { useAccountQuery } from '@/services/account/queries';
import { type ApiErrorCode, getErrorCode } from '@/services/api/ApiError';
import { lockParentSide } from '@/services/parentPin/parentLock';

const PARENT_ROUTES: string[] = ['ParentArea', 'Paywall'] satisfies (keyof RootStackParams)[];
// Either side opens these, so they belong to the route beneath them.
const SHARED_ROUTES: string[] = ['ChildForm', 'Legal'] satisfies (keyof RootStackParams)[];
// The server refuses the entered PIN once another phone has changed it or caused a lockout.
const PIN_REFUSAL_CODES: ApiErrorCode[] = ['pin_incorrect', 'pin_locked'];

function isOnParentSide(routes: { name: string }[]): boolean {
  const topRoute = routes.filter(({ name }) => !SHARED_ROUTES.includes(name)).at(-1);
  return topRoute !== undefined && PARENT_ROUTES.includes(topRoute.name);
}

/** Locks the parent side on leaving it, backgrounding the app, a refused PIN and signing out. */
export function ParentRelock(): null {
  const navigationRef = use(NavigationContainerRefContext);
  const mutationCache = useQueryClient().getMutationCache();
  // Loaded ahead, so that the PIN prompt opens at once and offline.
  useAccountQuery();

  useEffect(() => {
    const removeNavigationListener = navigationRef?.addListener('state', ({ data }) => {
      if (!isOnParentSide(data.state?.routes ?? [])) {
        lockParentSide();
      }
    });
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') {
        lockParentSide();
      }
    });
    const removeMutationListener = mutationCache.subscribe((event) => {
      if (event.type === 'updated' && PIN_REFUSAL_CODES.includes(getErrorCode(event.mutation.state.error))) {
        lockParentSide();
      }
    });
    return () => {
      removeNavigationListener?.();
      appStateSubscription.remove();
      removeMutationListener();
      lockParentSide();
    };
  }, [navigationRef, mutationCache]);

  return null;
}
