import type { LinkingOptions } from '@react-navigation/native';
import { createURL, getInitialURL } from 'expo-linking';

import { useSessionStore } from '@/services/session/sessionStore';

import type { RouteParams } from './routes';

type LinkState = ReturnType<NonNullable<LinkingOptions<RouteParams>['getStateFromPath']>>;

/** The e-mail's sign-in link is the only deep link, so no link reaches a signed-in screen. */
export function getStateFromPath(path: string): LinkState {
  const [pathname = '', query] = path.split('?');
  const parameters = new URLSearchParams(query);
  const contact = parameters.get('contact');
  const code = parameters.get('code');
  if (pathname.replaceAll('/', '') !== 'sign-in' || !contact || !code) {
    return undefined;
  }
  return { index: 1, routes: [{ name: 'Welcome' }, { name: 'Code', params: { contact, code } }] };
}

let isLaunchUrlConsumed = false;

// Linking is off while signed in, so a restored session would leave the launch URL for the next sign-out.
useSessionStore.subscribe(({ session }) => {
  if (session) {
    isLaunchUrlConsumed = true;
  }
});

/** The navigator remounts on sign-out, and must not reopen the link that launched the app. */
async function consumeLaunchUrl(): Promise<string | null> {
  const url = isLaunchUrlConsumed ? null : await getInitialURL();
  isLaunchUrlConsumed = true;
  return url;
}

export const signInLinking: LinkingOptions<RouteParams> = {
  prefixes: [createURL('/')],
  getInitialURL: consumeLaunchUrl,
  getStateFromPath,
  // No screen has an address of its own.
  getPathFromState: () => '/',
};
