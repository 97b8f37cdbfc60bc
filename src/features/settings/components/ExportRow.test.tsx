import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ExportRow } from './ExportRow';
import { createMemoryFileStore } from '../../../../test-support/memoryFileStore';
import { renderScreen } from '../../../../test-support/render';

/** Leaves a partial file, until the test settles `download`. */
async function startExport() {
  const files = createMemoryFileStore();
  const download = {};
  files.writeStream = async (path) => {
    await files.writeFile(path, 'partial');
    await new Promise((resolve, reject) => Object.assign(download, { resolve, reject }));
  };
  renderScreen(ExportRow, { routes: { 'GET /account/export': new Response('zip') }, services: { files } });
  fireEvent.press(screen.getByRole('button', { name: 'Export my data' }));
  fireEvent.press(screen.getByRole('button', { name: 'Download and share' }));
  await waitFor(() => expect(download.resolve).toBeDefined());
  return { files, download };
}

async function interruptExport() {
  const { files, download } = await startExport();
  download.reject(new Error('connection was reset'));
  return { files, message: await screen.findByText(/The download didn’t finish/) };
}

test('an interrupted download is explained', async () => {
  expect((await interruptExport()).message).toBeOnTheScreen();
});

test('an interrupted download leaves no partial archive', async () => {
  expect((await interruptExport()).files.listPaths()).toEqual([]);
});

test('a cancelled export opens no share sheet', async () => {
  const { files, download } = await startExport();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  download.resolve();

  await waitFor(() => expect(files.listPaths()).toEqual([]));
  expect(files.shareFile).not.toHaveBeenCalled();
});
