import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Speech from 'expo-speech';

import { ReadAloudButton } from './ReadAloudButton';
import { renderScreen } from '../../test-support/render';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

async function startReading(text) {
  jest.clearAllMocks();
  renderScreen(() => <ReadAloudButton text={text} />);
  fireEvent.press(screen.getByRole('button', { name: 'Read aloud' }));
  await waitFor(() => expect(Speech.speak).toHaveBeenCalled());
}

test('reads each line with the voice of its language', async () => {
  await startReading('填上過去式。\nShe _ home.');
  expect(Speech.speak.mock.calls.map(([text, { language }]) => [text, language])).toEqual([
    ['填上過去式。', 'zh-HK'],
    ['She blank home.', 'en-GB'],
  ]);
});

test('offers to read again when the speech ends', async () => {
  await startReading('6 + 7');
  act(() => Speech.speak.mock.lastCall[1].onDone());
  expect(screen.getByRole('button', { name: 'Read aloud' })).toBeOnTheScreen();
});

test('stops when the screen is left', async () => {
  await startReading('6 + 7');
  Speech.stop.mockClear();
  screen.unmount();
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});
