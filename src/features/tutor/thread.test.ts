import { keepReceivedText } from './thread';

const CACHED_THREAD = { messages: [{ id: 'reply-1', text: 'Good try!', isComplete: false }] };

test('an incomplete reply keeps the text that the server lost', () => {
  expect(keepReceivedText({ id: 'reply-1', text: '', isComplete: false }, CACHED_THREAD).text).toBe(
    'Good try!',
  );
});

test('a complete reply replaces the cached text', () => {
  expect(keepReceivedText({ id: 'reply-1', text: 'Why?', isComplete: true }, CACHED_THREAD).text).toBe(
    'Why?',
  );
});
