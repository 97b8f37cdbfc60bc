import { fireEvent, screen } from '@testing-library/react-native';

import { PracticeScreen } from './PracticeScreen';
import { createErrorResponse } from '../../../../test-support/fakeApi';
import { renderScanScreen } from '../../../../test-support/renderScanScreen';
import { createScanPlan } from '../../../../test-support/scanFixtures';
import { WORKSHEET } from '../../../../test-support/worksheetFixtures';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const WEAK_TOPIC = {
  topic: { code: 'english.plurals', subject: 'english', nameEn: 'Plural nouns', nameZh: '名詞的眾數' },
  reason: 'weak',
};

/** Presses "Make a worksheet". The server gives `failures` in turn, and then a worksheet. */
async function startGenerating({ remaining = 5, failures = [] } = {}) {
  const bodies = [];
  renderScanScreen(PracticeScreen, {
    routes: {
      'GET /plan': createScanPlan(10, { worksheets: { remaining } }),
      'GET /children/child-1/practice-topics': [WEAK_TOPIC],
      'GET /children/child-1/worksheets': { worksheets: [], nextOffset: null },
      'POST /worksheets': async (request) => {
        bodies.push(await request.json());
        return failures.shift() ?? WORKSHEET;
      },
    },
  });
  await screen.findByText('Plural nouns');
  await screen.findByText(/worksheets left/);
  fireEvent.press(screen.getByText('Make a worksheet'));
  return bodies;
}

test('suggests three topics in the subject of the weakest one', async () => {
  const bodies = await startGenerating();

  fireEvent.press(screen.getByText('Make it'));

  await screen.findByText('Worksheet screen');
  expect(bodies).toMatchObject([{ subject: 'english', topicCount: 3 }]);
});

test('sends the chosen subject and topic count', async () => {
  const bodies = await startGenerating();

  fireEvent.press(screen.getByText('Chinese'));
  fireEvent.press(screen.getByText('1'));
  fireEvent.press(screen.getByText('Make it'));

  await screen.findByText('Worksheet screen');
  expect(bodies).toMatchObject([{ subject: 'chinese', topicCount: 1 }]);
});

test('a retry repeats the worksheet id', async () => {
  const bodies = await startGenerating({ failures: [createErrorResponse(502, 'internal_error')] });

  fireEvent.press(screen.getByText('Make it'));
  fireEvent.press(await screen.findByText('Try again'));

  await screen.findByText('Worksheet screen');
  expect(bodies.map(({ id }) => id)).toEqual([expect.any(String), bodies[0].id]);
});

test('opens the paywall when no worksheet is left', async () => {
  await startGenerating({ remaining: 0 });

  expect(await screen.findByText('Paywall screen')).toBeOnTheScreen();
});

test('opens the paywall when another device used the last worksheet', async () => {
  await startGenerating({ failures: [createErrorResponse(429, 'quota_exceeded')] });

  fireEvent.press(screen.getByText('Make it'));

  expect(await screen.findByText('Paywall screen')).toBeOnTheScreen();
});
