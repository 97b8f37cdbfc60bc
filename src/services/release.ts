import Constants from 'expo-constants';
import { Platform } from 'react-native';

export const APP_VERSION = String(Constants.expoConfig?.version);

export const BUILD_NUMBER = String(
  Platform.OS === 'ios' ? Constants.expoConfig?.ios?.buildNumber : Constants.expoConfig?.android?.versionCode,
);
