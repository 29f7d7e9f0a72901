import type { Page } from '@playwright/test';

import { createSampleJpeg } from '../../dev/samples/sample-photos';
import { expect, test } from '../support/fixtures';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('plan', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'premium' }, '/plan');
  await captureScreenshots('plan');
  await page.getByText('Passport').scrollIntoViewIfNeeded();
  await captureScreenshots('plan-documents');

  await page.evaluate(() => (previewServices.device.hasDialler = false));
  await pressButton(page, 'Call: Grandma');
  await captureScreenshots('plan-no-dialler');

  await pressButton(page, 'Add contact');
  await page.getByRole('textbox', { name: 'Phone number' }).fill('ask Jo');
  await pressButton(page, 'Save');
  await captureScreenshots('plan-entry-errors');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard changes');

  await page.getByText('Water shutoff').click();
  await captureScreenshots('plan-entry-utility');
  await pressButton(page, 'Delete');
  await captureScreenshots('plan-undo');
});

test('locked and empty plan', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'family' }, '/export');
  await captureScreenshots('export-locked');
  await openPreview({ sample: 'family' }, '/plan');
  await captureScreenshots('plan-locked');
  await page.getByText('Unlock with Premium').click();
  await page.getByRole('button', { name: /^Buy/ }).click();
  await expect(page.getByRole('button', { name: 'Add contact' })).toBeVisible();
  await captureScreenshots('plan-empty');
});

test('adding a photo', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'premium' }, '/plan');
  await pressButton(page, 'Add document photo');
  await captureScreenshots('photo-add');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a photo');
  await captureScreenshots('photo-add-saving');
  const buffer = Buffer.from(createSampleJpeg());
  await (await fileChooser).setFiles({ name: 'card.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('dialog', { name: 'Name this document' })).toBeVisible();
  await captureScreenshots('photo-title');
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await pressButton(page, 'Add document photo');
  for (const [name, status] of [
    ['permission-denied', 'permissionDenied'],
    ['no-camera', 'noCamera'],
    ['cancelled', 'cancelled'],
  ] as const) {
    await page.evaluate(
      (result) => {
        previewServices.photoPicker.pickPhoto = () => Promise.resolve(result);
      },
      { status }
    );
    await pressButton(page, 'Take a photo');
    await captureScreenshots(`photo-add-${name}`);
  }
  for (const [name, message] of [
    ['disk-full', 'ENOSPC'],
    ['failed', 'EIO'],
  ]) {
    await page.evaluate((errorMessage) => {
      previewServices.photoPicker.pickPhoto = () => Promise.reject(new Error(errorMessage));
    }, message);
    await pressButton(page, 'Take a photo');
    await captureScreenshots(`photo-add-${name}`);
  }
});

test('photo viewer', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'premium' }, '/plan');
  await page.getByText('Passport').click();
  await captureScreenshots('photo-viewer');
  await page.getByRole('img', { name: 'Passport' }).dblclick({ delay: 40 });
  await captureScreenshots('photo-viewer-zoomed');
  await pressButton(page, 'Delete');
  await captureScreenshots('photo-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await page.evaluate(() => previewServices.files.privateDirectory.remove('photos'));
  await page.getByText('Insurance').click();
  await expect(page.getByRole('heading', { name: 'Photo missing' })).toBeVisible();
  await captureScreenshots('photo-missing');
});

test('export', async ({ page, openPreview, captureScreenshots }) => {
  await page.clock.install();
  await openPreview({ sample: 'premium' }, '/export');
  await captureScreenshots('export');

  await page.evaluate(() => (previewServices.shareSheet.isFailing = true));
  await pressButton(page, 'Save or share');
  await captureScreenshots('export-open-failed');

  await page.evaluate(() => {
    previewServices.pdfPrinter.renderPdf = () => Promise.reject(new Error('Render failed'));
  });
  await pressButton(page, 'Print');
  await captureScreenshots('export-failed');

  await page.evaluate(() => {
    previewServices.pdfPrinter.renderPdf = () => new Promise(() => undefined);
  });
  await pressButton(page, 'Print');
  await captureScreenshots('export-progress');
  await page.clock.fastForward(60_000);
  await expect(page.getByText('Making the PDF took too long. Try again.')).toBeVisible();
  await captureScreenshots('export-timeout');
});
