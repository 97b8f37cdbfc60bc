import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';

import { lockParentSide } from '@/services/parentPin/parentLock';

import { PinGate } from './PinGate';
import { createErrorResponse } from '../../../test-support/fakeApi';
import { pressDigits } from '../../../test-support/pinPad';
import { renderScreen } from '../../../test-support/render';

function GatedScreen() {
  return (
    <PinGate>
      <Text>Parent content</Text>
    </PinGate>
  );
}

async function renderGate(routes) {
  const account = { hasPin: true, authUid: 'parent@example.com' };
  const rendered = renderScreen(GatedScreen, { routes: { 'GET /account': account, ...routes } });
  await screen.findByTestId('pin-keypad');
  return rendered;
}

beforeEach(() => {
  lockParentSide();
  AppState.currentState = 'active';
});

test('a corrected digit is left out of the PIN', async () => {
  const verifyPin = jest.fn(() => ({}));
  await renderGate({ 'POST /parent-pin/verify': verifyPin });

  pressDigits('249');
  fireEvent.press(screen.getByLabelText('Delete last digit'));
  pressDigits('68');

  await screen.findByText('Parent content');
  expect(await verifyPin.mock.calls[0][0].json()).toEqual({ pin: '2468' });
});

test('a verification that finishes in the background does not unlock', async () => {
  const { queryClient } = await renderGate({ 'POST /parent-pin/verify': {} });
  pressDigits('2468');

  AppState.currentState = 'background';

  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(screen.queryByText('Parent content')).toBeNull();
});

test('a PIN that another phone has just set is asked for', async () => {
  const getAccount = jest.fn(() => ({ hasPin: true })).mockReturnValueOnce({ hasPin: false });
  await renderGate({ 'GET /account': getAccount, 'POST /parent-pin': createErrorResponse(409, 'conflict') });

  pressDigits('11111111');

  expect(await screen.findByText('Enter the parent PIN')).toBeOnTheScreen();
});

test('an expired reset offers a new code', async () => {
  await renderGate({
    'POST /parent-pin/reset-code': {},
    'POST /parent-pin/reset-token': { resetToken: 'token' },
    'POST /parent-pin/reset': createErrorResponse(401, 'invalid_code'),
  });
  fireEvent.press(screen.getByText('Forgot PIN?'));
  fireEvent.press(screen.getByText('Send code'));
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
  await screen.findByText('Choose a new PIN');

  pressDigits('13571357');

  expect(await screen.findByText('Send code')).toBeOnTheScreen();
  expect(await screen.findByText(/has expired/)).toBeOnTheScreen();
});
