import { Image } from 'expo-image';
import { Platform } from 'react-native';

// Android's fixed limit. iOS has none by default.
const MAX_DISK_BYTES = 250 * 1024 * 1024;
// About five decoded pages.
const MAX_MEMORY_BYTES = 64 * 1024 * 1024;

export function limitImageCache(): void {
  if (Platform.OS === 'ios') {
    Image.configureCache({ maxDiskSize: MAX_DISK_BYTES, maxMemoryCost: MAX_MEMORY_BYTES });
  }
}
