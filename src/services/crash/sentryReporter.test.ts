import * as Sentry from '@sentry/react-native';

import { createSentryReporter } from './sentryReporter';
import { ApiError } from '../api/ApiError';

const DSN = 'https://key@sentry.test/1';
const PRIVATE_VALUES = [
  'Amy Chan',
  '陳晴晴',
  'parent@example.com',
  '+85251234567',
  'my dog is Biscuit',
  'eyJhbGciOi',
  'data:image/jpeg',
];
const PRIVATE_TEXT = PRIVATE_VALUES.join('\n');

/** The SDK runs unchanged, and its transport's requests end in the mocked `fetch`. */
async function readSentText() {
  await Sentry.flush();
  return fetch.mock.calls
    .map(([, { body }]) => (typeof body === 'string' ? body : new TextDecoder().decode(body)))
    .join('\n');
}

async function readSentEvent() {
  const [, itemHeader, event, ...otherLines] = (await readSentText())
    .split('\n')
    .map((line) => JSON.parse(line));
  expect([itemHeader.type, ...otherLines]).toEqual(['event']);
  return event;
}

beforeAll(() => {
  globalThis.fetch = jest.fn();
});

beforeEach(() => {
  fetch.mockReset().mockImplementation(async () => new Response());
  Sentry.getIsolationScope().clear();
});

afterEach(() => Sentry.close());

test('an error is sent with its type and stack', async () => {
  createSentryReporter(DSN).reportError(new RangeError('index is out of range'));

  const [exception] = (await readSentEvent()).exception.values;
  expect(exception.type).toBe('RangeError');
  expect(exception.stacktrace.frames).not.toHaveLength(0);
});

test('an API error is sent with its code and status', async () => {
  createSentryReporter(DSN).reportError(new ApiError('conflict', 409));

  expect((await readSentEvent()).tags).toEqual({ code: 'conflict', status: '409' });
});

test.each([
  ['a message', new Error(PRIVATE_TEXT)],
  ['a cause', new Error('upload failed', { cause: new Error(PRIVATE_TEXT) })],
  ['API error details', new ApiError('invalid_request', 422, { name: PRIVATE_TEXT })],
  ['a thrown string', PRIVATE_TEXT],
  ['a thrown object', { [PRIVATE_TEXT]: PRIVATE_TEXT, name: 'Amy Chan' }],
])('nothing personal is sent from %s', async (_, error) => {
  createSentryReporter(DSN).reportError(error);

  const eventText = JSON.stringify(await readSentEvent());
  expect(PRIVATE_VALUES.filter((value) => eventText.includes(value))).toEqual([]);
  expect(eventText).not.toContain('example.com');
});

test('nothing personal is sent from the SDK’s scope', async () => {
  const reporter = createSentryReporter(DSN);
  Sentry.getIsolationScope()
    .setUser({ email: PRIVATE_TEXT })
    .setContext('device', { name: PRIVATE_TEXT })
    .setExtra('props', PRIVATE_TEXT)
    .setTag('route', PRIVATE_TEXT)
    .addAttachment({ filename: 'screenshot.jpg', data: PRIVATE_TEXT });

  reporter.reportError(new Error('render failed'));

  expect(JSON.stringify(await readSentEvent())).not.toContain('Amy');
});

test('failed scans are the only breadcrumbs, and only as known codes', async () => {
  const reporter = createSentryReporter(DSN);
  Sentry.addBreadcrumb({ category: 'console', message: PRIVATE_TEXT });
  reporter.recordScanFailure('model_unavailable');
  reporter.recordScanFailure(PRIVATE_TEXT);

  reporter.reportError(new Error('render failed'));

  expect((await readSentEvent()).breadcrumbs.map(({ message }) => message)).toEqual([
    'model_unavailable',
    'unknown',
  ]);
});

test('without a DSN nothing is sent', async () => {
  createSentryReporter(undefined).reportError(new Error('render failed'));

  expect(await readSentText()).toBe('');
});

test('reporting continues after Sentry was unreachable', async () => {
  const reporter = createSentryReporter(DSN);
  fetch.mockRejectedValueOnce(new TypeError('Network request failed'));

  reporter.reportError(new Error('first'));
  reporter.reportError(new RangeError('second'));

  expect(await readSentText()).toContain('RangeError');
});
