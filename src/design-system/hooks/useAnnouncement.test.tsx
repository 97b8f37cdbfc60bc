import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Button } from 'react-native';
import { create } from 'zustand';

import { renderScreen } from '../../../test-support/render';
import { Notice } from '../components/Notice';

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('announces each message once', () => {
  render(<Notice message="Saving" />);

  screen.rerender(<Notice message="Saving" />);
  screen.rerender(<Notice message="Saved" />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Saving'], ['Saved']]);
});

test('announces nothing from a screen under another one', () => {
  const useMessageStore = create(() => ({ message: '' }));
  function CoveredScreen({ navigation }) {
    const button = <Button title="Open" onPress={() => navigation.navigate('Other')} />;
    return <Notice message={useMessageStore().message} action={button} />;
  }
  renderScreen(CoveredScreen, { otherScreens: { Other: () => null } });
  fireEvent.press(screen.getByText('Open'));

  act(() => useMessageStore.setState({ message: 'Offline' }));

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
