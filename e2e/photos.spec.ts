import type { Page } from '@playwright/test';

import { createSampleJpeg } from '../dev/samples/sample-photos';
import { VIEWPORT } from './support/display-options';
import { expect, test } from './support/fixtures';

const TOUCH_Y = 300;
const GESTURE_STEP_COUNT = 12;

/** `getPositions` gives the x position of each finger for a progress from 0 to 1. */
async function performTouchGesture(page: Page, getPositions: (progress: number) => number[]) {
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= GESTURE_STEP_COUNT; stepIndex++) {
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getPositions(stepIndex / GESTURE_STEP_COUNT).map((x) => ({ x, y: TOUCH_Y })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a chosen photo gets a title and opens in the viewer', async ({ page, openPreview }) => {
  await openPreview({ sample: 'premium' }, '/plan');
  await page.getByRole('button', { name: 'Add document photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a photo' }).click();
  const buffer = Buffer.from(createSampleJpeg());
  await (await fileChooser).setFiles({ name: 'card.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('textbox', { name: 'Name' }).fill('Driving licence');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Driving licence' }).click();
  await expect(page.getByRole('img', { name: 'Driving licence' })).toHaveJSProperty(
    'naturalWidth',
    480
  );
});

test.describe('viewer', () => {
  const getImage = (page: Page) => page.getByRole('img', { name: 'Passport' });
  const getImageBox = (page: Page) =>
    getImage(page).evaluate((image) => image.getBoundingClientRect());

  test.beforeEach(async ({ page, openPreview }) => {
    await openPreview({ sample: 'premium' }, '/plan');
    await page.getByRole('button', { name: 'Passport' }).click();
    await expect(getImage(page)).toHaveJSProperty('naturalWidth', 480);
  });

  test('a double tap zooms in, and a pan stops at the edge of the photo', async ({ page }) => {
    await getImage(page).dblclick({ delay: 40 });
    await expect
      .poll(async () => (await getImageBox(page)).width)
      .toBeCloseTo(VIEWPORT.width * 3, 0);

    const panRight = (progress: number) => [40 + progress * (VIEWPORT.width - 50)];
    await performTouchGesture(page, panRight);
    await performTouchGesture(page, panRight);
    await expect.poll(async () => (await getImageBox(page)).x).toBeCloseTo(0, 0);
  });

  test('a pinch zooms in', async ({ page }) => {
    await performTouchGesture(page, (progress) =>
      [-1, 1].map((direction) => VIEWPORT.width / 2 + direction * (20 + progress * 120))
    );
    await expect
      .poll(async () => (await getImageBox(page)).width)
      .toBeGreaterThan(VIEWPORT.width * 2);
  });
});
