import { API_URL } from '../support/addresses';
import { setAirplaneMode } from '../support/airplaneMode';
import { expect, test } from '../support/fixtures';
import { BLANK_WALL_PHOTO, MARKING_TIMEOUT_MS, submitPhotos, WORKSHEET_PHOTO } from '../support/scans';

const UPLOAD_URL = `${API_URL}/scans`;

function refuseUploads(page, status, code) {
  return page.route(UPLOAD_URL, (route) =>
    route.fulfill({ status, json: { code, message: code, details: {} } }),
  );
}

async function expectStage(page, t, stage) {
  const heading = page.getByRole('heading', { name: t(`capture.stage.${stage}.title`), exact: true });
  await expect(heading).toBeVisible({ timeout: MARKING_TIMEOUT_MS });
  await expect(page.getByRole('img', { name: t('capture.photo') }).last()).toHaveJSProperty('complete', true);
}

test('a scan from the queue to failed marking', async ({ page, t, openFamily, captureScreen }) => {
  let markingStatus = 'processing';
  let releaseUpload;
  const release = new Promise((resolve) => (releaseUpload = resolve));
  await page.route(UPLOAD_URL, (route) => release.then(() => route.continue()));
  await page.route(`${UPLOAD_URL}/*`, async (route) => {
    const scan = await (await route.fetch()).json();
    await route.fulfill({ json: { ...scan, status: markingStatus } });
  });
  await openFamily('basic', 'Amy');
  await setAirplaneMode(page, true);
  await submitPhotos(page, t, [WORKSHEET_PHOTO]);
  await expectStage(page, t, 'queued');
  await captureScreen('processing/queued');

  await setAirplaneMode(page, false);
  await expectStage(page, t, 'sending');
  await captureScreen('processing/sending');

  releaseUpload();
  await expectStage(page, t, 'marking');
  await captureScreen('processing/marking');

  markingStatus = 'failed';
  await expectStage(page, t, 'markingFailed');
  await captureScreen('processing/marking-failed');
});

test('an unreadable page', async ({ page, t, openFamily, captureScreen }) => {
  await openFamily('basic', 'Amy');
  await submitPhotos(page, t, [BLANK_WALL_PHOTO]);
  await expectStage(page, t, 'unreadable');
  await captureScreen('processing/unreadable');
});

test('refused uploads', async ({ page, t, openFamily, captureScreen }) => {
  await openFamily('free', 'Amy');
  await refuseUploads(page, 503, 'service_unavailable');
  await submitPhotos(page, t, [WORKSHEET_PHOTO]);
  await expectStage(page, t, 'uploadFailed');
  await captureScreen('processing/upload-failed');

  await refuseUploads(page, 413, 'image_too_large');
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expectStage(page, t, 'tooLarge');
  await captureScreen('processing/too-large');
});

test('an upload that the quota blocks', async ({ page, t, openFamily, captureScreen }) => {
  // Without a plan, the app cannot know that the quota is used up.
  await page.route('**/plan', (route) => route.abort());
  await openFamily('limit', 'Amy');
  await submitPhotos(page, t, [WORKSHEET_PHOTO]);
  await expect(page.getByText(t('capture.stage.quotaUsedUp.message'))).toBeAttached();
  // The paywall opens on top.
  await expect(page.getByText(t('capture.stage.quotaUsedUp.message'))).toBeHidden();
  await page.getByRole('button', { name: t('common.close'), exact: true }).click();
  await expectStage(page, t, 'quotaUsedUp');
  await captureScreen('processing/quota-blocked');
});

for (const { status, code, stage, screenName } of [
  { status: 403, code: 'child_archived', stage: 'childArchived', screenName: 'child-archived' },
  { status: 422, code: 'invalid_image', stage: 'invalidPhoto', screenName: 'invalid-photo' },
]) {
  test(`an upload refused with ${code}`, async ({ page, t, openFamily, captureScreen }) => {
    // The real plan would contradict the refusal and cause a retry.
    await page.route('**/plan', (route) => route.abort());
    await refuseUploads(page, status, code);
    await openFamily('free', 'Amy');
    await submitPhotos(page, t, [WORKSHEET_PHOTO]);
    await expectStage(page, t, stage);
    await captureScreen(`processing/${screenName}`);
  });
}
