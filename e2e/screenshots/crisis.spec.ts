import type { Page } from '@playwright/test';

import { test } from '../support/fixtures';

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

test('guide list and search', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'family' }, '/guides');
  await captureScreenshots('guides');
  await page.getByRole('searchbox').fill('carbon monoxide');
  await captureScreenshots('guides-search');
  await page.getByRole('searchbox').fill('volcano');
  await captureScreenshots('guides-no-results');
});

test('guide pages', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'family' }, '/guide/powerCut');
  await captureScreenshots('guide-hazard');
  await page
    .getByText('Spare batteries')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreenshots('guide-related-items');
  await openPreview({ sample: 'family' }, '/guide/water');
  await captureScreenshots('guide-general');
  await scrollDown(page, 10_000);
  await captureScreenshots('guide-general-end');
});

for (const sample of ['empty', 'family', 'premium', 'large'] as const) {
  test(`Emergency with the ${sample} sample`, async ({ page, openPreview, captureScreenshots }) => {
    await openPreview({ sample }, '/emergency');
    await captureScreenshots(`emergency-${sample}`);
    await scrollDown(page, sample === 'large' ? 1500 : 900);
    await captureScreenshots(`emergency-${sample}-scrolled`);
  });
}

test('crisis screens before onboarding', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({}, '/emergency');
  await page.evaluate(() => {
    previewServices.device.hasDialler = false;
  });
  await page.getByRole('button', { name: 'Call 112' }).click();
  await captureScreenshots('emergency-no-dialler');
  await page.getByRole('button', { name: 'All guides' }).click();
  await captureScreenshots('guide-library');
});
