import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { useVideoPlayer } from 'expo-video';
import { AppState } from 'react-native';

import { PLAN_QUERY_KEY } from '@/services/plan/queries';

import { LessonScreen } from './LessonScreen';
import { createTierPlan } from '../../../../test-support/billing';
import { createErrorResponse } from '../../../../test-support/fakeApi';
import { createFakeVideoPlayer } from '../../../../test-support/fakeVideoPlayer';
import { renderScreen } from '../../../../test-support/render';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const LESSON_ROUTE = 'GET /topics/maths.making_ten/lesson';
const LESSON = {
  title: 'Make ten first',
  posterUrl: '/poster.png',
  durationSeconds: 60,
  captions: [
    { section: 'idea', startSeconds: 1.5, text: 'A full frame holds ten.' },
    { section: 'example', startSeconds: 20, text: 'Try 8 + 5.' },
  ],
};

function renderLesson(routes = {}) {
  jest.clearAllMocks();
  const player = createFakeVideoPlayer();
  useVideoPlayer.mockReturnValue(player);
  let requestCount = 0;
  const { queryClient } = renderScreen(LessonScreen, {
    params: { topicCode: 'maths.making_ten' },
    routes: {
      'GET /plan': createTierPlan('basic'),
      [LESSON_ROUTE]: () => ({ ...LESSON, videoUrl: `/video.mp4?token=${++requestCount}` }),
      ...routes,
    },
  });
  return { player, queryClient };
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

afterEach(() => act(() => onlineManager.setOnline(true)));

test('the poster stays until the video is played', async () => {
  renderLesson();
  await screen.findByLabelText(LESSON.title);

  await pressButton('Play');

  expect(screen.queryByLabelText(LESSON.title)).toBeNull();
});

test('pauses when the app leaves the foreground', async () => {
  const { player } = renderLesson();
  await pressButton('Play');

  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));

  expect(player.playing).toBe(false);
});

test.each(['Watch again', 'Play'])('"%s" replays a video that has ended', async (buttonName) => {
  const { player } = renderLesson();
  await pressButton('Next step');
  player.emitEvent('playToEnd');

  await pressButton(buttonName);

  expect(player).toMatchObject({ currentTime: 0, playing: true });
});

test.each([
  ['increment', 10, 15],
  ['decrement', 10, 5],
  ['decrement', 2, 0],
  ['increment', 58, 60],
])('a screen reader’s %s at %d seconds seeks to %d', async (actionName, currentTime, expected) => {
  const { player } = renderLesson();
  const seekBar = await screen.findByRole('adjustable');
  player.emitEvent('timeUpdate', { currentTime });

  fireEvent(seekBar, 'accessibilityAction', { nativeEvent: { actionName } });

  expect(player.currentTime).toBe(expected);
});

test('a line of the transcript seeks to its caption', async () => {
  const { player } = renderLesson();

  await pressButton('Try 8 + 5.');

  expect(player.currentTime).toBe(20);
});

test('the voice speaks each caption once, as it appears', async () => {
  const { player } = renderLesson();
  await pressButton('Turn the voice on');
  await pressButton('Play');

  player.emitEvent('timeUpdate', { currentTime: 20 });
  await waitFor(() => expect(Speech.speak).toHaveBeenCalled());
  await act(async () => player.emitEvent('timeUpdate', { currentTime: 21 }));

  expect(Speech.speak.mock.calls.map(([text]) => text)).toEqual(['Try 8 plus 5.']);
});

test('a retry after a playback error uses a new signed URL', async () => {
  const { player } = renderLesson();
  await pressButton('Play');
  player.emitEvent('statusChange', { status: 'error' });

  await pressButton('Try again');

  expect(await screen.findByRole('adjustable')).toBeOnTheScreen();
  expect(useVideoPlayer.mock.lastCall[0]).toBe('http://api.test/video.mp4?token=2');
});

test('refreshing the app’s data does not restart the video', async () => {
  const { queryClient } = renderLesson();
  await pressButton('Play');

  await act(() => queryClient.invalidateQueries());

  expect(queryClient.getQueriesData({ queryKey: ['lesson'] })[0][1].videoUrl).toBe('/video.mp4?token=1');
});

test('a lesson opened offline loads on reconnection', async () => {
  onlineManager.setOnline(false);
  renderLesson();
  await screen.findByText('You’re offline');

  act(() => onlineManager.setOnline(true));

  expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('the server’s refusal locks the lesson whatever the cached plan says', async () => {
  renderLesson({ [LESSON_ROUTE]: createErrorResponse(429, 'quota_exceeded', { quota: 'lessons' }) });

  expect(await screen.findByText('This lesson is locked')).toBeOnTheScreen();
});

test('an upgrade unlocks the lesson', async () => {
  const { queryClient } = renderLesson({ 'GET /plan': createTierPlan('free') });
  await screen.findByText('This lesson is locked');

  act(() => void queryClient.setQueryData(PLAN_QUERY_KEY, createTierPlan('basic')));

  expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
});
