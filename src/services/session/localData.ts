// What an account leaves on the phone. docs/privacy.md lists it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import type { FileStore } from '../files/types';
import { getSavedPagesPath } from '../offline/savedPages';
import { clearLocalPin } from '../parentPin/localPin';
import { deleteStoredCache } from '../query/persistence';
import { usePreferencesStore } from '../storage/preferencesStore';
import type { Services } from '../types';

// Files that were downloaded only for a share sheet or a print dialog.
const SHARED_FILE_DIRECTORIES = ['exports', 'worksheets'];

/** Reports a failed deletion instead of rejecting, so that it cannot hold up the others. */
async function settleDeletions({ crashReporter }: Services, deletions: Promise<unknown>[]): Promise<void> {
  await Promise.all(deletions.map((deletion) => deletion.catch(crashReporter.reportError)));
}

async function deleteStorageKeys(accountId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(`leklek.${accountId}.`)));
}

/** Call it only while no capture, share or print is in progress. */
export async function deleteTemporaryFiles(files: FileStore, accountId: string): Promise<void> {
  await Promise.all([
    files.deleteTemporaryPhotos(),
    ...SHARED_FILE_DIRECTORIES.map((name) => files.deleteDirectory(`${accountId}/${name}`)),
  ]);
}

/** Erases everything except the account's unsent scans, which exist nowhere else. */
export function eraseCachedData(services: Services, accountId: string): Promise<void> {
  usePreferencesStore.setState({ activeChildId: null });
  return settleDeletions(services, [
    deleteStoredCache(accountId),
    clearLocalPin(services.secureStorage, accountId),
    services.files.deleteDirectory(getSavedPagesPath(accountId)),
    deleteTemporaryFiles(services.files, accountId),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}

export function eraseAllData(services: Services, accountId: string): Promise<void> {
  return settleDeletions(services, [
    eraseCachedData(services, accountId),
    deleteStorageKeys(accountId),
    services.files.deleteDirectory(accountId),
  ]);
}
