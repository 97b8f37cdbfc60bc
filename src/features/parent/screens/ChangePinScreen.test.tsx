import { act, renderHook, screen } from '@testing-library/react-native';

import { PinGate } from '@/components/pin/PinGate';
import { unlockParentSide, usePinHeaders } from '@/services/parentPin/parentLock';

import { ChangePinScreen } from './ChangePinScreen';
import { createErrorResponse } from '../../../../test-support/fakeApi';
import { pressDigits } from '../../../../test-support/pinPad';
import { renderScreen } from '../../../../test-support/render';
import { ParentRelock } from '../components/ParentRelock';

function GatedChangePinScreen(props) {
  return (
    <>
      <ParentRelock />
      <PinGate>
        <ChangePinScreen {...props} />
      </PinGate>
    </>
  );
}

async function changePin(serverResponse) {
  renderScreen(GatedChangePinScreen, {
    routes: { 'GET /account': { hasPin: true }, 'PUT /parent-pin': serverResponse },
  });
  await screen.findByText('Enter the parent PIN');
  act(() => unlockParentSide('2468'));
  pressDigits('1357');
  pressDigits('1357');
}

test('the current PIN authorises the new one', async () => {
  const handleRequest = jest.fn(() => ({}));

  await changePin(handleRequest);

  await screen.findByText('PIN changed');
  const [request] = handleRequest.mock.calls[0];
  expect([request.headers.get('X-Parent-Pin'), await request.json()]).toEqual(['2468', { pin: '1357' }]);
});

test('later requests carry the new PIN', async () => {
  await changePin({});

  await screen.findByText('PIN changed');
  expect(renderHook(usePinHeaders).result.current).toEqual({ 'X-Parent-Pin': '1357' });
});

test('a refusal of the entered PIN locks the parent side', async () => {
  await changePin(createErrorResponse(403, 'pin_incorrect'));

  expect(await screen.findByText('Enter the parent PIN')).toBeOnTheScreen();
});
