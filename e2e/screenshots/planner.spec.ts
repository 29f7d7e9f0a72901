import { test } from '../support/fixtures';
import { buyEverything } from '../support/shopping';

test('onboarding', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview();
  await page.getByRole('button', { name: 'Increase: Adults' }).click();
  await page.getByRole('button', { name: 'Increase: Children' }).click();
  await captureScreenshots('onboarding-household');
  await page.getByRole('button', { name: 'Language: English' }).click();
  await captureScreenshots('language');
  await page.getByRole('searchbox').fill('klingon');
  await captureScreenshots('language-no-results');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreenshots('onboarding-preferences');
  await page.getByRole('button', { name: 'Start my kit' }).click();
  await captureScreenshots('home-first');
});

test('home and tabs', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'family' });
  await captureScreenshots('home');
  await page.getByRole('button', { name: 'How the hours are calculated' }).click();
  await captureScreenshots('home-explanation');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Kits' }).click();
  await captureScreenshots('kits');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreenshots('settings');
  await page.getByRole('button', { name: /^About/ }).click();
  await captureScreenshots('about');
});

test('household', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'family' }, '/household');
  await captureScreenshots('household');
  await page.getByRole('textbox', { name: 'Adults' }).fill('21');
  await page.keyboard.press('Enter');
  await captureScreenshots('household-error');
  await page.getByRole('button', { name: 'Add treatment' }).click();
  await captureScreenshots('household-treatment');
});

test('kit', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'family' }, '/kit/home');
  await captureScreenshots('kit');
  await page.getByRole('button', { name: /^Drinking water/ }).click();
  await captureScreenshots('kit-why');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /ready/ }).first().click();
  await captureScreenshots('kit-readiness');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('switch', { name: 'Missing only' }).click();
  await page.getByRole('checkbox').first().click();
  await captureScreenshots('kit-missing-only-undo');
});

test('go bag', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'family' }, '/kit/go');
  await captureScreenshots('kit-go-bag');
  await page.getByRole('button', { name: /^No-cook food/ }).click();
  await captureScreenshots('kit-why-food');
});

test('item editor', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'family' }, '/kit/home');
  await page.getByRole('button', { name: /^1.5 L bottles/ }).click();
  await captureScreenshots('item-water');
  await page.getByRole('textbox', { name: 'Size of one container' }).fill('1500');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreenshots('item-millilitres');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreenshots('item-discard');
  await page.getByRole('button', { name: 'Discard changes' }).click();
  await page.getByRole('button', { name: 'Add item' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreenshots('item-new-error');
  await page.getByRole('button', { name: /^Category/ }).click();
  await captureScreenshots('item-category');
  await page.getByRole('radio', { name: 'Food' }).click();
  await page.getByRole('radio', { name: 'Baked beans' }).click();
  await captureScreenshots('item-food');
});

test('locked and unknown routes', async ({ openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'family' }, '/kit/car');
  await captureScreenshots('kit-locked');
  await openPreview({ sample: 'family' }, '/item/unknown');
  await captureScreenshots('not-found');
});

test('everything ready', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'family' }, '/shopping');
  await buyEverything(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Undo' }).waitFor({ state: 'hidden' });
  await captureScreenshots('home-ready');
  await page.getByRole('button', { name: /^Home kit/ }).click();
  await captureScreenshots('kit-ready');
  await page.getByRole('switch', { name: 'Missing only' }).click();
  await captureScreenshots('kit-nothing-missing');
});

test('a screen that throws', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'family' });
  await page.evaluate(() => {
    Object.defineProperty(previewServices.device, 'appVersion', {
      get: () => {
        throw new Error('Injected render failure');
      },
    });
  });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreenshots('error');
});
