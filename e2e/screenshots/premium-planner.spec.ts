import { chooseBackupFile, VERSION_1_ARCHIVE } from '../support/backup';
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

test('an unneeded kit', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'premium' }, '/kit/work');
  await page.getByRole('button', { name: 'I do not need this kit' }).click();
  await captureScreenshots('kit-empty');
  await page.getByRole('button', { name: /^Hidden items/ }).click();
  await captureScreenshots('kit-hidden-items');
});

test('the item limit', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'large' }, '/item/new?kitType=home');
  await page.getByRole('textbox', { name: 'Name' }).fill('Rope');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreenshots('item-limit');
});

test('just after the purchase', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'family' }, '/expiry');
  await page.getByRole('button', { name: 'Unlock with Premium' }).click();
  await page.getByRole('button', { name: /^Buy/ }).click();
  await page.getByText('No expiry dates yet').waitFor();
  await captureScreenshots('expiry-empty');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Kits' }).click();
  await page.getByRole('button', { name: 'Kit check' }).click();
  await page.getByRole('button', { name: 'Mark as checked' }).click();
  await captureScreenshots('kit-check-done');
});

test('who left', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({}, '/load-backup');
  await chooseBackupFile(page, VERSION_1_ARCHIVE);
  await page.getByRole('button', { name: 'Load this backup' }).click();
  await page.getByRole('button', { name: 'Go to the Home screen' }).click();
  await page.getByRole('button', { name: /^2 adults/ }).click();
  await page.getByRole('button', { name: 'Decrease: Adults' }).click();
  await page.getByRole('button', { name: /^Unlock with Premium/ }).click();
  await page.getByRole('button', { name: /^Buy/ }).click();
  await page.getByRole('button', { name: 'Everyone is still here' }).waitFor();
  await captureScreenshots('household-who-left');
});
