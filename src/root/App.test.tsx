import { act, render, screen } from '@testing-library/react-native';
import { getInitialURL } from 'expo-linking';
import { Linking } from 'react-native';

import { App } from './App';
import { createTestServices } from '../../test-support/render';

const SIGN_IN_URL = 'leklek://sign-in?contact=parent%40example.com&code=012345';

// In a native build, createURL('/') has three slashes and the e-mail's link has two.
jest.mock('expo-linking', () => ({ createURL: () => 'leklek:///', getInitialURL: jest.fn() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('@/services/offline/imageCache');

function launchApp(launchUrl) {
  getInitialURL.mockResolvedValue(launchUrl);
  render(<App services={createTestServices()} />);
}

// The app reads its launch URL once per process, so this test runs first.
test('a sign-in link fills in the code on a cold start', async () => {
  launchApp(SIGN_IN_URL);

  expect(await screen.findByDisplayValue('012345')).toBeOnTheScreen();
});

test('a sign-in link fills in the code while the app is open', async () => {
  launchApp(null);
  await screen.findByText('Continue with phone');
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;

  act(() => handleUrl({ url: SIGN_IN_URL }));

  expect(await screen.findByDisplayValue('012345')).toBeOnTheScreen();
});
