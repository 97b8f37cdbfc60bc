import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { AccessibilityInfo } from 'react-native';

import { createErrorResponse } from '../../../../test-support/fakeApi';
import { HISTORY, renderChat } from '../../../../test-support/tutorFixtures';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  onlineManager.setOnline(true);
});

function getComposer() {
  return screen.getByLabelText('Message to Leklek', { includeHiddenElements: true });
}

async function startReply(openStream, text, buttonName = 'Give me a hint') {
  const stream = await openStream(buttonName);
  await stream.sendStart();
  await stream.sendText(text, true);
  await screen.findByText(text);
  return stream;
}

test('a child’s text is not parsed as Markdown or maths', async () => {
  await renderChat();
  expect(screen.getByText('**why** 1/2?')).toBeOnTheScreen();
});

test('a sent message shows with the typing indicator before the server answers', async () => {
  const openStream = await renderChat();
  fireEvent.changeText(getComposer(), ' is it 13? ');
  await openStream('Send');
  expect(await screen.findByText('is it 13?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Leklek is typing')).toBeOnTheScreen();
  expect(getComposer()).toHaveDisplayValue('');
});

test('only a finished reply is announced', async () => {
  const stream = await startReply(await renderChat(), '想一想。');
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  await stream.finishStream();
  await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('想一想。'));
});

test('a kindergarten child hears a finished reply', async () => {
  const stream = await startReply(await renderChat({ child: { grade: 'K2' } }), '想一想。');
  await stream.finishStream();
  await waitFor(() =>
    expect(Speech.speak).toHaveBeenCalledWith('想一想。', expect.objectContaining({ language: 'zh-HK' })),
  );
});

test('a dropped stream keeps its text until the retry of the same message replaces it', async () => {
  const openStream = await renderChat();
  const stream = await startReply(openStream, 'Good try!');
  await stream.dropStream();
  const retry = await openStream('Try again');
  await retry.sendStart();
  expect(retry.message).toEqual(stream.message);
  expect(screen.getByText('Good try!')).toBeOnTheScreen();

  await retry.sendText('Look again.', true);
  await screen.findByText('Look again.');
  expect(screen.queryByText('Good try!')).toBeNull();
});

test('a message that was not acknowledged returns to the composer and keeps its id', async () => {
  const openStream = await renderChat();
  fireEvent.changeText(getComposer(), '13');
  const stream = await openStream('Send');
  await stream.dropStream();
  await screen.findByText(/Can’t reach Leklek/);
  expect((await openStream('Send')).message).toEqual(stream.message);
});

test('an exhausted quota opens the paywall and keeps the draft', async () => {
  await renderChat({ refusal: createErrorResponse(429, 'quota_exceeded') });
  fireEvent.changeText(getComposer(), 'is it 13?');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText('Paywall for tutorTurns');
  expect(getComposer()).toHaveDisplayValue('is it 13?');
});

test.each([
  [500, '500 / 500', false],
  [501, 'Too long to send: 501 / 500', true],
])('a draft of %i characters shows "%s"', async (length, counter, disabled) => {
  await renderChat();
  fireEvent.changeText(getComposer(), '😀'.repeat(length));
  expect(screen.getByText(counter)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send', disabled })).toBeOnTheScreen();
});

test('offline shows the history with a notice in place of the composer', async () => {
  await renderChat();
  act(() => onlineManager.setOnline(false));
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText('Start with the ones.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message to Leklek')).toBeNull();
});

test('a reply can be reported', async () => {
  const reportReply = jest.fn(() => ({ ...HISTORY[1], isReported: true }));
  await renderChat({ routes: { 'PUT /tutor/question-1/replies/reply-1/report': reportReply } });
  fireEvent.press(screen.getByRole('button', { name: 'Report this reply' }));
  fireEvent.press(screen.getByText('It’s wrong'));
  await screen.findByText('Thanks for telling us');
  expect(await reportReply.mock.calls[0][0].json()).toEqual({ reason: 'incorrect' });
});

test('leaving the screen closes the stream', async () => {
  const stream = await startReply(await renderChat(), 'Good try!');
  screen.unmount();
  expect(stream.signal.aborted).toBe(true);
});
