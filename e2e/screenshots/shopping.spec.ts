import { test } from '../support/fixtures';
import { buyEverything } from '../support/shopping';

test('shopping list and its sheets', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'family' }, '/shopping');
  await captureScreenshots('shopping');
  await page.getByRole('button', { name: /^Drinking water/ }).click();
  await captureScreenshots('shopping-amounts');
  await page.getByRole('textbox', { name: 'Home kit' }).fill('1.5');
  await captureScreenshots('shopping-amounts-error');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('checkbox', { name: 'Drinking water' }).click();
  await captureScreenshots('shopping-undo');
  await page.getByRole('button', { name: /^Charged power bank/ }).click();
  await captureScreenshots('shopping-kits');
});

test('shopping list with four kits', async ({ openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'premium' }, '/shopping');
  await captureScreenshots('shopping-premium');
});

test('shopping list when everything is bought', async ({
  page,
  openPreview,
  captureScreenshots,
}) => {
  await openPreview({ sample: 'family' }, '/shopping');
  await buyEverything(page);
  await captureScreenshots('shopping-done');
});
