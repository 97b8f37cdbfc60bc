import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { lockParentSide, unlockParentSide } from '@/services/parentPin/parentLock';

import { ParentNavigator } from './ParentNavigator';
import { renderScreen } from '../../test-support/render';

jest.mock('./features', () => {
  const { ParentTabHeader } = jest.requireActual('@/components/ParentTabHeader');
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
    routes: { 'GET /account': { hasPin: true } },
    otherScreens: { ParentArea: ParentNavigator },
  });
  fireEvent.press(screen.getByText('Open'));
  await screen.findByText('Enter the parent PIN');
}

async function openSecondTab() {
  await openParentArea();
  await act(async () => unlockParentSide('2468'));
  fireEvent.press(screen.getByRole('tab', { name: 'Plan' }));
}

test('a route that is opened directly waits for the PIN', async () => {
  await openParentArea({ screen: 'DeleteAccount' });
  expect(screen.queryByText('DeleteAccount screen', { includeHiddenElements: true })).toBeNull();

  act(() => unlockParentSide('2468'));

  expect(screen.getByText('DeleteAccount screen')).toBeOnTheScreen();
});

test('Done leaves the parent area from any tab', async () => {
  await openSecondTab();

  fireEvent.press(screen.getByText('Done'));

  expect(screen.getByText('Open')).toBeOnTheScreen();
});

test('the selected tab outlives a relock', async () => {
  await openSecondTab();
  act(lockParentSide);
  await screen.findByText('Enter the parent PIN');

  await act(async () => unlockParentSide('2468'));

  expect(screen.getByText('Plan screen')).toBeOnTheScreen();
});
