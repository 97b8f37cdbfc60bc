import fc from 'fast-check';

import { useSessionStore } from '@/services/session/sessionStore';

import { getStateFromPath, signInLinking } from './linking';

jest.mock('expo-linking', () => ({
  createURL: () => 'leklek://',
  getInitialURL: async () => 'leklek://sign-in?contact=a%40example.com&code=012345',
}));

test('a sign-in link carries any e-mail address to the code screen', () => {
  fc.assert(
    fc.property(fc.emailAddress(), (contact) => {
      const state = getStateFromPath(`sign-in?contact=${encodeURIComponent(contact)}&code=012345`);

      expect(state.routes.at(-1)).toEqual({ name: 'Code', params: { contact, code: '012345' } });
    }),
    { seed: 1 },
  );
});

test.each([
  '',
  'sign-in',
  'Paywall?reason=upgrade',
  'ParentArea/DeleteAccount',
  'ParentArea?contact=a&code=1',
])('the link %j opens no screen', (path) => {
  expect(getStateFromPath(path)).toBeUndefined();
});

test('a link that launched a signed-in app does not open after signing out', async () => {
  useSessionStore.setState({ session: { token: 'token', accountId: 'account-1' } });

  useSessionStore.setState({ session: null });

  expect(await signInLinking.getInitialURL()).toBeNull();
});
