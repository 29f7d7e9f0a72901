import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

const UNAVAILABLE_MESSAGE = 'Store unavailable, try again later';

async function revealText(page: Page, text: string | RegExp) {
  await page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('Paywall outcomes', async ({ page, openPreview, captureScreenshots }) => {
  const buyButton = page.getByRole('button', { name: /^Buy/ });
  await openPreview({ sample: 'family', billing: 'cancel' }, '/kit/car');
  await page.getByRole('button', { name: 'Unlock with Premium' }).click();
  await expect(buyButton).toHaveText('Buy for €4.99');
  await captureScreenshots('paywall');

  await buyButton.click();
  await captureScreenshots('paywall-cancelled');

  await page.getByRole('button', { name: 'Restore purchase' }).click();
  await revealText(page, 'No purchase found');
  await captureScreenshots('paywall-nothing-to-restore');

  await page.evaluate(() => previewServices.billing.setMode('refuse'));
  await buyButton.click();
  await revealText(page, UNAVAILABLE_MESSAGE);
  await captureScreenshots('paywall-refused');

  await page.evaluate(() => previewServices.billing.setMode('pending'));
  await buyButton.click();
  await revealText(page, 'Waiting for approval');
  await captureScreenshots('paywall-pending');

  await page.evaluate(() => previewServices.billing.completePayment());
  await expect(page.getByText('Drinking water')).toBeVisible();
  await captureScreenshots('paywall-success');
});

test('Paywall with a slow store', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'family', billing: 'slow' }, '/paywall');
  await revealText(page, 'Waiting for the store…');
  await captureScreenshots('paywall-loading-price');
  await page.getByRole('button', { name: 'Buy for €4.99' }).click();
  await captureScreenshots('paywall-slow');
});

test('Paywall without a store', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'family', billing: 'unavailable' }, '/paywall');
  await revealText(page, UNAVAILABLE_MESSAGE);
  await captureScreenshots('paywall-unavailable');
  await page.evaluate(() => previewServices.networkStatus.setOffline(true));
  await revealText(page, /You are offline/);
  await captureScreenshots('paywall-offline');
});

test('Paywall with a full disk', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'family', storage: 'writeFailure' }, '/paywall');
  await page.getByRole('button', { name: /^Buy/ }).click();
  await revealText(page, /The purchase could not start/);
  await captureScreenshots('paywall-save-failed');
});

test('reminder settings without premium', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'family' }, '/settings');
  await revealText(page, 'Unlock with Premium');
  await captureScreenshots('reminders-locked');
});

test('reminder settings with premium', async ({ page, openPreview, captureScreenshots }) => {
  const toggle = page.getByRole('switch', { name: /Remind me/ });
  await openPreview({ sample: 'premium' }, '/settings');
  await revealText(page, 'Allow notifications');
  await captureScreenshots('reminders-not-asked');

  await page.evaluate(() => (previewServices.notifications.system.promptAnswer = 'deny'));
  await page.getByRole('button', { name: /Allow notifications/ }).click();
  await revealText(page, 'Notifications are off for Tideover');
  await captureScreenshots('reminders-denied');

  await toggle.click();
  await captureScreenshots('reminders-off');

  await page.evaluate(() => (previewServices.notifications.system.permission.granted = true));
  await toggle.click();
  await expect(page.getByText('Notifications are off for Tideover')).toBeHidden();
  await captureScreenshots('reminders-on');
});
