import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

import { test as appTest, expect } from './fixtures';
import { WORKSHEET_PHOTO } from './scans';

/** Runs in a browser whose camera shows the sample worksheet. */
export const test = appTest.extend({
  launchOptions: [
    async ({ launchOptions }, provide, { project, workerIndex }) => {
      // Chromium chooses the format by extension, and a JPEG is a one-frame MJPEG stream.
      const videoPath = path.join(project.outputDir, `camera-${workerIndex}.mjpeg`);
      await mkdir(project.outputDir, { recursive: true });
      await copyFile(WORKSHEET_PHOTO, videoPath);
      const args = [...launchOptions.args, `--use-file-for-fake-video-capture=${videoPath}`];
      await provide({ ...launchOptions, args });
    },
    { scope: 'worker' },
  ],

  /** The fake camera has no direction, and the preview of such a camera is mirrored. */
  page: async ({ page }, provide) => {
    await page.addInitScript(() => {
      const { getSettings } = MediaStreamTrack.prototype;
      MediaStreamTrack.prototype.getSettings = function () {
        return { ...getSettings.call(this), facingMode: 'environment' };
      };
    });
    await provide(page);
  },
});

export async function takePhoto(page, t) {
  // In a browser, expo-camera reports ready before the first frame. 4 is HAVE_ENOUGH_DATA.
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await page.getByRole('button', { name: t('capture.shutter') }).click();
}
