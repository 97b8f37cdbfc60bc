import { takePhoto, test } from '../support/fakeCamera';
import { expectScore, openCapture, submitPages } from '../support/scans';

test.use({ permissions: ['camera'] });

test('a worksheet photographed with the camera is marked', async ({ page, t, openFamily }) => {
  await openFamily('free', 'Amy');
  await openCapture(page, t);

  await takePhoto(page, t);
  await submitPages(page, t);

  await expectScore(page, '8/10');
});
