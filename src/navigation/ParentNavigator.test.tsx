import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Button, Platform } from 'react-native';

import { lockParentSide, unlockParentSide } from '@/services/parentPin/parentLock';

import { ParentNavigator } from './ParentNavigator';
import { renderScreen } from '../../test-support/render';

jest.mock('./features', () => {
  const { ParentTabHeader } = jest.requireActual('@/components/headers/ParentTabHeader');
  const createRoute = (name) => ({
    name,
    icon: 'Icon',
    component: function TitleScreen() {
      return <ParentTabHeader title={`${name} screen`} />;
    },
  });
  return {
    FEATURES: [
      { parentTabs: ['Reports', 'Plan'].map(createRoute), parentStack: [createRoute('DeleteAccount')] },
    ],
  };
});

async function openParentArea(params) {
  function EntryScreen({ navigation }) {
    return <Button title="Open" onPress={() => navigation.navigate('ParentArea', params)} />;
  }
  lockParentSide();
  renderScreen(EntryScreen, {
    routes: { 'GET /account': { hasPin: true, authUid: 'parent@example.com' } },
    otherScreens: { ParentArea: ParentNavigator },
  });
  fireEvent.press(screen.getByRole('button', { name: /open/i }));
  await screen.findByText('Enter the parent PIN');
}

async function openSecondTab() {
  await openParentArea();
  await act(async () => unlockParentSide('2468'));
  fireEvent.press(screen.getByRole('tab', { name: 'Plan' }));
}

/** Returns a function that presses the button. As on a phone, the newest listener runs first. */
function mockAndroidBackButton() {
  const listeners = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(() => [...listeners].reverse().some((listener) => listener()));
}

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test('a route that is opened directly waits for the PIN', async () => {
  await openParentArea({ screen: 'DeleteAccount' });
  expect(screen.queryByText('DeleteAccount screen', { includeHiddenElements: true })).toBeNull();

  act(() => unlockParentSide('2468'));

  expect(screen.getByText('DeleteAccount screen')).toBeOnTheScreen();
});

test('Done leaves the parent area from any tab', async () => {
  await openSecondTab();

  fireEvent.press(screen.getByText('Done'));

  expect(screen.getByRole('button', { name: /open/i })).toBeOnTheScreen();
});

test('the selected tab outlives a relock', async () => {
  await openSecondTab();
  act(lockParentSide);
  await screen.findByText('Enter the parent PIN');

  await act(async () => unlockParentSide('2468'));

  expect(screen.getByText('Plan screen')).toBeOnTheScreen();
});

test('Android back leaves a locked parent area however deep its stack is', async () => {
  const pressBack = mockAndroidBackButton();
  await openParentArea({ screen: 'DeleteAccount', initial: false });

  pressBack();

  expect(screen.getByRole('button', { name: /open/i })).toBeOnTheScreen();
});

test('Android back returns from the PIN reset to the PIN prompt', async () => {
  const pressBack = mockAndroidBackButton();
  await openParentArea();
  fireEvent.press(screen.getByText('Forgot PIN?'));

  pressBack();

  expect(await screen.findByText('Enter the parent PIN')).toBeOnTheScreen();
});
