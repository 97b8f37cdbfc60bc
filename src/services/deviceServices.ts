import { openSettings } from 'expo-linking';

import { deviceFileStore } from './files/deviceFileStore';
import { deviceSecureStorage } from './storage/deviceSecureStorage';
import type { Services } from './types';

export type DeviceServices = Pick<Services, 'secureStorage' | 'files' | 'openSystemSettings'>;

export const deviceServices: DeviceServices = {
  secureStorage: deviceSecureStorage,
  files: deviceFileStore,
  openSystemSettings: openSettings,
};
