import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { deleteTemporaryFiles, eraseCachedData } from './localData';
import { sendPendingRevocations } from './revocation';
import { useSessionStore } from './sessionStore';
import type { Services } from '../types';

function usePendingRevocations(services: Services): void {
  useEffect(() => {
    const sendRevocations = (): void =>
      void sendPendingRevocations(services).catch(services.crashReporter.reportError);
    sendRevocations();
    return onlineManager.subscribe((isOnline) => isOnline && sendRevocations());
  }, [services]);
}

/** The server may have ended the session because another phone asked to delete the account. */
function useExpiredSessionErasure(services: Services): void {
  useEffect(
    () =>
      useSessionStore.subscribe(({ session, hasExpired }, previousState) => {
        if (hasExpired && !session && previousState.session) {
          void eraseCachedData(services, previousState.session.accountId);
        }
      }),
    [services],
  );
}

function useTemporaryFileCleanup({ files, crashReporter }: Services): void {
  const accountId = useSessionStore(({ session }) => session?.accountId);
  useEffect(() => {
    if (accountId) {
      deleteTemporaryFiles(files, accountId).catch(crashReporter.reportError);
    }
  }, [accountId, files, crashReporter]);
}

/** Clears what earlier sessions and earlier launches left behind. */
export function useSessionCleanup(services: Services): void {
  usePendingRevocations(services);
  useExpiredSessionErasure(services);
  useTemporaryFileCleanup(services);
}
