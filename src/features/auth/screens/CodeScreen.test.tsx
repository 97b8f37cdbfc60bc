import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/services/session/sessionStore';

import { CodeScreen } from './CodeScreen';
import { createErrorResponse } from '../../../../test-support/fakeApi';
import { renderScreen } from '../../../../test-support/render';

const ROUTES = {
  'POST /auth/verify': async (request) =>
    (await request.json()).code === '123456'
      ? { token: 'token-1', account: { id: 'account-1' } }
      : createErrorResponse(401, 'invalid_code'),
};

function renderCodeScreen(routes = ROUTES) {
  return renderScreen(CodeScreen, { routes, session: null, params: { contact: '+85251234567' } });
}

function enterCode(text) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
}

afterEach(() => jest.useRealTimers());

test.each(['123456', '１２３ ４５６'])('the code %s signs in without a tap', async (text) => {
  renderCodeScreen();

  enterCode(text);

  await waitFor(() =>
    expect(useSessionStore.getState().session).toMatchObject({ token: 'token-1', accountId: 'account-1' }),
  );
});

test('a wrong code says "Try again"', async () => {
  renderCodeScreen();

  enterCode('000000');

  expect(await screen.findByText('That code is wrong or has expired. Try again.')).toBeOnTheScreen();
});

test('an unreachable server stores no session', async () => {
  const { services } = renderCodeScreen({});

  enterCode('123456');
  await screen.findByText(/Can’t reach Leklek/);

  expect(await services.secureStorage.getItem('leklek.session')).toBeNull();
});

test.each([
  [29, 'New code in 1 s'],
  [30, 'Send a new code'],
])('after %i seconds the resend control reads "%s"', (elapsedSeconds, expected) => {
  jest.useFakeTimers();
  renderCodeScreen();

  act(() => jest.advanceTimersByTime(elapsedSeconds * 1000));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
