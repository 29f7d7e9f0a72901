import { test } from '../support/fixtures';

test('premium home and expiry', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'premium' });
  await captureScreenshots('home-premium');
  await page.getByRole('button', { name: 'How the hours are calculated' }).click();
  await captureScreenshots('home-forecast');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /expired/ }).click();
  await captureScreenshots('expiry');
  await page
    .getByRole('button', { name: /^Replace:/ })
    .first()
    .click();
  await captureScreenshots('expiry-replace');
  await page.getByRole('button', { name: 'Close' }).click();
  await page
    .getByRole('button', { name: /Expires in/ })
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Note' }).scrollIntoViewIfNeeded();
  await captureScreenshots('item-premium');
});

test('premium kits', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'premium' }, '/kits');
  await captureScreenshots('kits-premium');
  await page.getByRole('button', { name: 'Kit check' }).click();
  await captureScreenshots('kit-check');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Home kit/ }).click();
  await captureScreenshots('kit-premium');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Car kit/ }).click();
  await page.getByRole('button', { name: /^Drinking water/ }).click();
  await captureScreenshots('kit-car-why');
});

test('members and pets', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'premium' }, '/household');
  await captureScreenshots('household-premium');
  await page.getByRole('button', { name: /Adult/ }).last().click();
  await captureScreenshots('member');
  await page.getByRole('button', { name: 'Remove person' }).click();
  await captureScreenshots('member-remove');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /Dog/ }).click();
  await captureScreenshots('pet');
});
