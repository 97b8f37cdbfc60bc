import fc from 'fast-check';

import { getStateFromPath } from './linking';

jest.mock('expo-linking', () => ({ createURL: () => 'leklek://' }));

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
