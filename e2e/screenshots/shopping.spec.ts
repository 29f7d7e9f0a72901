import { expect, test } from '../support/fixtures';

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
  const doneTitle = page.getByText('Nothing left to buy');
  await expect(async () => {
    await page.getByRole('checkbox').first().dispatchEvent('click');
    await expect(doneTitle).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await captureScreenshots('shopping-done');
});
