import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { ScanQueue } from './ScanQueue';
import { ScanStorage } from './ScanStorage';
import { createMemoryFileStore } from '../../../test-support/scanFixtures';
import { ApiError } from '../api/ApiError';

let files;
let isOnline;
let uploadScan;

function settle() {
  return jest.advanceTimersByTimeAsync(0);
}

async function startQueue(accountId = 'account-1') {
  const queue = new ScanQueue({
    storage: new ScanStorage(accountId, files),
    uploadScan,
    isOnline: () => isOnline,
    crashReporter: { reportError: jest.fn(), recordScanFailure: jest.fn() },
  });
  await queue.start();
  await settle();
  return queue;
}

async function enqueueScan(queue, id = 'scan-1') {
  await queue.enqueue({ id, childId: 'child-1', subject: 'maths', pageUris: ['first', 'second'] });
  await settle();
}

async function startQueueWithScan() {
  const queue = await startQueue();
  await enqueueScan(queue);
  return queue;
}

function holdNextUpload() {
  const upload = {};
  uploadScan.mockReturnValueOnce(
    new Promise((resolve, reject) => Object.assign(upload, { resolve, reject })),
  );
  return upload;
}

async function resetDevice() {
  jest.useFakeTimers();
  jest.clearAllTimers();
  await AsyncStorage.clear();
  files = createMemoryFileStore();
  isOnline = true;
  uploadScan = jest.fn(async () => {});
}

beforeEach(resetDevice);

describe('sending', () => {
  test('uploads the pages in order', async () => {
    await startQueueWithScan();

    const [, pages] = uploadScan.mock.calls[0];
    expect(await Promise.all(pages.map((page) => page.text()))).toEqual(['first', 'second']);
  });

  test('deletes the pages only after the server has them', async () => {
    const upload = holdNextUpload();
    await startQueueWithScan();
    expect(files.contents.size).toBe(2);

    upload.resolve();
    await settle();

    expect(files.contents.size).toBe(0);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('sends nothing while offline', async () => {
    isOnline = false;
    const queue = await startQueueWithScan();

    expect(queue.scans).toMatchObject([{ status: 'queued' }]);
    expect(uploadScan).not.toHaveBeenCalled();
  });

  test('sends one scan at a time, oldest first', async () => {
    isOnline = false;
    const queue = await startQueueWithScan();
    await enqueueScan(queue, 'scan-2');
    holdNextUpload();

    isOnline = true;
    queue.resume();
    queue.resume();
    await settle();

    expect(uploadScan.mock.calls.map(([{ id }]) => id)).toEqual(['scan-1']);
  });
});

describe('failures', () => {
  test.each(['network', 'internal_error', 'rate_limited'])(
    'retries %s three times with backoff, then fails',
    async (code) => {
      const startTime = Date.now();
      const attemptTimes = [];
      uploadScan.mockImplementation(async () => {
        attemptTimes.push(Date.now() - startTime);
        throw new ApiError(code);
      });
      const queue = await startQueueWithScan();

      await jest.runAllTimersAsync();

      expect(attemptTimes).toEqual([0, 2000, 6000, 14_000]);
      expect(queue.scans).toMatchObject([{ status: 'failed', errorCode: code }]);
    },
  );

  test('resuming sends a failed scan', async () => {
    uploadScan.mockRejectedValue(new ApiError('network'));
    const queue = await startQueueWithScan();
    await jest.runAllTimersAsync();

    uploadScan.mockResolvedValue();
    queue.resume();
    await settle();

    expect(queue.scans).toEqual([]);
  });

  test.each([
    ['image_too_large', 'rejected'],
    ['invalid_image', 'rejected'],
    ['quota_exceeded', 'blocked'],
    ['child_archived', 'blocked'],
  ])('%s leaves the scan %s, with no retry even after a restart', async (errorCode, status) => {
    uploadScan.mockRejectedValue(new ApiError(errorCode));
    await startQueueWithScan();
    await jest.runAllTimersAsync();

    const restartedQueue = await startQueue();

    expect(restartedQueue.scans).toMatchObject([{ status, errorCode }]);
    expect(uploadScan).toHaveBeenCalledTimes(1);
  });

  test('a rejected scan does not delay the next', async () => {
    uploadScan.mockRejectedValueOnce(new ApiError('image_too_large'));
    const queue = await startQueueWithScan();

    await enqueueScan(queue, 'scan-2');

    expect(queue.scans).toMatchObject([{ id: 'scan-1' }]);
  });

  test('going offline during an upload uses no retry', async () => {
    const upload = holdNextUpload();
    const queue = await startQueueWithScan();

    isOnline = false;
    upload.reject(new ApiError('network'));
    await jest.runAllTimersAsync();

    expect(queue.scans).toMatchObject([{ status: 'queued', retryCount: 0 }]);
  });

  test('after any sequence of errors, the pages are on the server or on disk', async () => {
    const errorCodes = fc.array(
      fc.constantFrom('network', 'unauthenticated', 'not_found', 'quota_exceeded', 'image_too_large'),
    );
    const property = fc.asyncProperty(errorCodes, async (codes) => {
      await resetDevice();
      codes.forEach((code) => uploadScan.mockRejectedValueOnce(new ApiError(code)));
      await startQueueWithScan();
      await jest.runAllTimersAsync();

      const isUploaded = uploadScan.mock.calls.length > codes.length;
      expect(files.contents.size).toBe(isUploaded ? 0 : 2);
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

describe('storage', () => {
  test('writes the documented key and paths', async () => {
    isOnline = false;
    await startQueueWithScan();

    expect(await AsyncStorage.getAllKeys()).toEqual(['leklek.account-1.scanQueue.v1.scan-1']);
    expect([...files.contents.keys()]).toEqual([
      'account-1/scans/scan-1/0.jpg',
      'account-1/scans/scan-1/1.jpg',
    ]);
  });

  test('a restart during an upload sends the same scan again', async () => {
    holdNextUpload();
    await startQueueWithScan();

    await startQueue();

    expect(uploadScan.mock.calls.map(([{ id }]) => id)).toEqual(['scan-1', 'scan-1']);
  });

  test('another account does not see the scan', async () => {
    isOnline = false;
    await startQueueWithScan();

    const otherQueue = await startQueue('account-2');

    expect(otherQueue.scans).toEqual([]);
  });

  test('a late response does not restore a record that sign-out erased', async () => {
    const upload = holdNextUpload();
    const queue = await startQueueWithScan();
    queue.stop();
    await AsyncStorage.clear();

    upload.reject(new ApiError('unauthenticated'));
    await jest.runAllTimersAsync();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('a stopped queue drops its pending retry', async () => {
    uploadScan.mockRejectedValue(new ApiError('network'));
    const queue = await startQueueWithScan();

    queue.stop();
    await jest.runAllTimersAsync();

    expect(uploadScan).toHaveBeenCalledTimes(1);
  });

  test('a full disk rejects the scan and leaves no partial copy', async () => {
    files.copyFile = jest
      .fn()
      .mockImplementationOnce(files.copyFile)
      .mockRejectedValue(new Error('disk full'));

    await expect(startQueueWithScan()).rejects.toThrow('disk full');

    expect(files.contents.size).toBe(0);
  });

  test('a scan discarded during its upload is not retried', async () => {
    const upload = holdNextUpload();
    const queue = await startQueueWithScan();

    await queue.removeScan('scan-1');
    upload.reject(new ApiError('network'));
    await jest.runAllTimersAsync();

    expect(uploadScan).toHaveBeenCalledTimes(1);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
