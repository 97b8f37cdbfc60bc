import { fireEvent, screen } from '@testing-library/react-native';

import { HistoryScreen } from './HistoryScreen';
import { createErrorResponse } from '../../../../test-support/fakeApi';
import { renderScanScreen } from '../../../../test-support/renderScanScreen';
import { createScanSummary } from '../../../../test-support/scanFixtures';

const FIRST_PAGE = { scans: [createScanSummary()], nextCursor: 'page-2' };
const SECOND_PAGE = { scans: [createScanSummary({ id: 'scan-2', subject: 'english' })], nextCursor: null };

/** The first page has one row, so the end of the list is in view at once. */
function renderHistory(getSecondPage) {
  const listScans = ({ url }) => (url.includes('cursor=page-2') ? getSecondPage() : FIRST_PAGE);
  renderScanScreen(HistoryScreen, { routes: { 'GET /children/child-1/scans': listScans } });
}

test('loads the next page at the end of the list', async () => {
  renderHistory(() => SECOND_PAGE);

  expect(await screen.findByText('English')).toBeOnTheScreen();
});

test('a page that fails loads again only on request', async () => {
  const getSecondPage = jest
    .fn(() => SECOND_PAGE)
    .mockReturnValueOnce(createErrorResponse(500, 'internal_error'));
  renderHistory(getSecondPage);
  const retryButton = await screen.findByText('Try again');
  expect(getSecondPage).toHaveBeenCalledTimes(1);

  fireEvent.press(retryButton);

  expect(await screen.findByText('English')).toBeOnTheScreen();
});
