import { expect } from './fixtures';

export const LESSON_URL = /\/topics\/[\w.]+\/lesson/;
export const VIDEO_URL = /\.mp4\?token=/;

export function clickLessonButton(page, t, key) {
  return page.getByRole('button', { name: t(`lessons.${key}`), exact: true }).click();
}

/** Polls a property of the video element, such as `currentTime`. */
export function expectVideoProperty(page, property) {
  return expect.poll(() => page.locator('video').evaluate((video, name) => video[name], property));
}

/** Taps the seek bar at `share` of its width, from 0 to 1. */
export async function tapSeekBar(page, share) {
  const seekBar = page.getByRole('slider');
  const { width, height } = await seekBar.boundingBox();
  await seekBar.click({ position: { x: share * width, y: height / 2 } });
}
