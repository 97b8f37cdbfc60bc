import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { WorksheetScreen } from './WorksheetScreen';
import { createErrorResponse } from '../../../../test-support/fakeApi';
import { renderScanScreen } from '../../../../test-support/renderScanScreen';
import { AMY } from '../../../../test-support/scanFixtures';
import { WORKSHEET } from '../../../../test-support/worksheetFixtures';

const PDF_PATH = 'account-1/worksheets/worksheet-1/Maths worksheet.pdf';

function renderWorksheet({ child = AMY, pdfResponse = new Response('%PDF') } = {}) {
  const files = { writeFile: jest.fn(), printPdf: jest.fn(), shareFile: jest.fn() };
  renderScanScreen(WorksheetScreen, {
    child,
    params: { worksheetId: WORKSHEET.id },
    services: { files },
    routes: { 'GET /worksheets/worksheet-1': WORKSHEET, 'GET /worksheets/worksheet-1/pdf': pdfResponse },
  });
  return files;
}

test('prints the downloaded PDF', async () => {
  const files = renderWorksheet();

  fireEvent.press(await screen.findByText('Print'));

  await waitFor(() => expect(files.printPdf).toHaveBeenCalledWith(PDF_PATH));
  expect(String.fromCharCode(...files.writeFile.mock.calls[0][1])).toBe('%PDF');
});

test('shares the PDF under a readable name', async () => {
  const files = renderWorksheet();

  fireEvent.press(await screen.findByText('Share'));

  await waitFor(() => expect(files.shareFile).toHaveBeenCalledWith(PDF_PATH, 'application/pdf'));
});

test('shows a failed download', async () => {
  renderWorksheet({ pdfResponse: createErrorResponse(503, 'service_unavailable') });

  fireEvent.press(await screen.findByText('Print'));

  expect(await screen.findByText(/Leklek is busy/)).toBeOnTheScreen();
});

test('an archived child cannot snap answers', async () => {
  renderWorksheet({ child: { ...AMY, archived: true } });

  await screen.findByText('Weight');

  expect(screen.queryByText('Snap my answers')).toBeNull();
});
