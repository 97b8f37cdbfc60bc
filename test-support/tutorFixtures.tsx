import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { TutorScreen } from '@/features/tutor/screens/TutorScreen';
import { useDraftStore } from '@/features/tutor/stores';
import { ActiveChildContext } from '@/services/children/activeChild';

import { createFakeFetch } from './fakeApi';
import { createQuestion } from './questionFixtures';
import { renderScreen } from './render';

function createMessage(id, role, text, isComplete = true) {
  return { id, role, text, isComplete, isReported: false, createdAt: '2027-01-08T10:00:00Z' };
}

export const HISTORY = [
  createMessage('message-1', 'child', '**why** 1/2?'),
  createMessage('reply-1', 'tutor', 'Start with the ones.'),
];

/** A response whose events the test sends one by one, each cut into single bytes. */
function createEventStream(message, signal) {
  let controller;
  const body = new ReadableStream({ start: (streamController) => void (controller = streamController) });
  signal.addEventListener('abort', () => controller.error(new Error('aborted')));

  async function sendEvent(event) {
    const bytes = new TextEncoder().encode(`data: ${JSON.stringify(event)}\r\n\r\n`);
    await act(async () => bytes.forEach((byte) => controller.enqueue(Uint8Array.of(byte))));
  }

  return {
    message,
    signal,
    response: { ok: true, status: 200, headers: new Headers(), body },
    sendStart: () =>
      sendEvent({
        type: 'start',
        message: createMessage(message.id, 'child', message.text),
        reply: createMessage(`reply-to-${message.id}`, 'tutor', '', false),
      }),
    sendText: (text, isFirst = false) => sendEvent({ type: 'text', text, isFirst }),
    finishStream: async () => {
      await sendEvent({ type: 'done', suggestions: ['Show me the answer'] });
      await act(async () => controller.close());
    },
    dropStream: () => act(async () => controller.error(new TypeError('connection lost'))),
  };
}

/** Renders the chat on HISTORY. A message gets `refusal` if given, and otherwise a stream. */
export async function renderChat({ child, refusal, routes } = {}) {
  const streams = [];
  const fetchRoute = createFakeFetch({
    'GET /scans/scan-1': { id: 'scan-1', status: 'marked', questions: [createQuestion()] },
    'GET /tutor/question-1': { messages: HISTORY, suggestions: ['Give me a hint'] },
    'GET /plan': { tutorTurns: { used: 8, limit: 20, remaining: 12 } },
    'POST /tutor/question-1': refusal,
    ...routes,
  });

  async function fetch(request, { signal }) {
    if (request.method !== 'POST' || refusal) {
      return fetchRoute(request);
    }
    streams.push(createEventStream(await request.json(), signal));
    return streams.at(-1).response;
  }

  useDraftStore.setState({}, true);
  renderScreen(
    (props) => (
      <ActiveChildContext value={{ id: 'child-1', grade: 'P3', archived: false, ...child }}>
        <TutorScreen {...props} />
      </ActiveChildContext>
    ),
    {
      params: { scanId: 'scan-1', questionId: 'question-1' },
      services: { fetch },
      otherScreens: { Paywall: ({ route }) => <Text>Paywall for {route.params.reason}</Text> },
    },
  );
  await screen.findByText('Start with the ones.');
  await screen.findByText('12 left');

  /** Presses the button `name` and returns the stream that it opens. */
  return async function openStream(name) {
    const streamCount = streams.length;
    fireEvent.press(await screen.findByRole('button', { name }));
    await waitFor(() => expect(streams).toHaveLength(streamCount + 1));
    return streams.at(-1);
  };
}
