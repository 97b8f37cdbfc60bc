import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Returns the API's address: Metro's host, which a phone on the same network also reaches. */
export function getDevApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT ?? '8000';
  if (Platform.OS === 'web') {
    // End-to-end tests store the address of their own server.
    return localStorage.getItem('dev.apiUrl') ?? `http://${location.hostname}:${port}`;
  }
  return `http://${new URL(`http://${Constants.expoConfig?.hostUri}`).hostname}:${port}`;
}
