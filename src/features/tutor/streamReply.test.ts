import { streamReply } from './streamReply';

afterEach(() => jest.useRealTimers());

test('a stream that falls silent fails as a lost connection', async () => {
  jest.useFakeTimers();
  const controller = new AbortController();
  const read = () => new Promise((_resolve, reject) => controller.signal.addEventListener('abort', reject));
  const api = { POST: async () => ({ response: { ok: true }, data: { getReader: () => ({ read }) } }) };

  const outcome = streamReply(api, { controller }).catch((error) => error.code);
  await jest.runAllTimersAsync();

  expect(await outcome).toBe('network');
});
