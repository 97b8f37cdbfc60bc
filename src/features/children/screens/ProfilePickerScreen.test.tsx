import { fireEvent, screen } from '@testing-library/react-native';

import { ProfilePickerScreen } from './ProfilePickerScreen';
import { createErrorResponse } from '../../../../test-support/fakeApi';
import { renderScreen } from '../../../../test-support/render';

const echoChild = async (request) => ({ id: 'child-1', archived: false, ...(await request.json()) });

async function saveFirstChild({ name, grade, createRoute = echoChild }) {
  renderScreen(ProfilePickerScreen, { routes: { 'GET /children': [], 'POST /children': createRoute } });
  fireEvent.changeText(await screen.findByLabelText('Name or nickname'), name);
  if (grade) {
    fireEvent.press(screen.getByRole('radio', { name: grade }));
  }
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('a name of 30 characters outside the Basic Multilingual Plane is saved', async () => {
  await saveFirstChild({ name: '𠮶'.repeat(30), grade: 'K2' });

  expect(await screen.findByTestId('profile-card')).toBeOnTheScreen();
});

test.each([
  [{ name: '　 ', grade: 'P3' }, 'Enter a name or nickname.'],
  [{ name: 'a'.repeat(31), grade: 'P3' }, 'Use 30 characters or fewer.'],
  [{ name: 'Amy' }, /Choose a grade/],
])('the invalid input %j shows %s', async (input, expected) => {
  await saveFirstChild(input);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a failed save keeps the typed name', async () => {
  await saveFirstChild({ name: 'Amy', grade: 'P3', createRoute: createErrorResponse(500, 'internal_error') });
  await screen.findByText(/went wrong on our side/);

  expect(screen.getByLabelText('Name or nickname')).toHaveDisplayValue('Amy');
});
