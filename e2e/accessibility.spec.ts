import type { Page } from '@playwright/test';

import { findAccessibilityFaults } from './support/accessibility-audit';
import { expect, test } from './support/fixtures';
import { findLayoutFaults } from './support/layout-audit';
import { visitMainScreens } from './support/main-screens';

async function auditMainScreens(page: Page, findFaults: (page: Page) => Promise<string[]>) {
  const faults: string[] = [];
  await visitMainScreens(page, 'en', async (name) => {
    faults.push(...(await findFaults(page)).map((fault) => `${name}: ${fault}`));
  });
  return faults;
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const theme of ['light', 'dark'] as const) {
  test(`controls are named and text has AA contrast in the ${theme} theme`, async ({
    page,
    openPreview,
  }) => {
    await openPreview({ sample: 'premium', theme });
    expect(await auditMainScreens(page, findAccessibilityFaults)).toEqual([]);
  });
}

test('the main screens fit 320 pt at 200% text', async ({ page, openPreview }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview({ sample: 'premium', textScale: 2 });
  expect(await auditMainScreens(page, findLayoutFaults)).toEqual([]);
});
