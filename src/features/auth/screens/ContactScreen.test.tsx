import { fireEvent, screen } from '@testing-library/react-native';

import { ContactScreen } from './ContactScreen';
import { renderScreen } from '../../../../test-support/render';

function enterPhone(text) {
  const view = renderScreen(ContactScreen, { session: null, params: { method: 'phone' } });
  fireEvent.changeText(screen.getByLabelText('Mobile number'), text);
  return view;
}

test('no code is requested before the parent agrees to the AI notice', async () => {
  const { services } = enterPhone('5123 4567');

  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByText('Tick the box to continue.');

  expect(services.fetch).not.toHaveBeenCalled();
});

test('an unreachable server keeps the typed number', async () => {
  enterPhone('5123 4567');

  fireEvent.press(screen.getByRole('checkbox'));
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByText(/Can’t reach Leklek/);

  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('5123 4567');
});

test('a number with its own country code hides +852', () => {
  enterPhone('+44 7400');

  expect(screen.queryByText('+852')).toBeNull();
});
