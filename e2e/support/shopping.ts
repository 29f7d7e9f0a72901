import { expect, type Page } from '@playwright/test';

/** Ticks every line of the open shopping list. */
export async function buyEverything(page: Page) {
  const doneTitle = page.getByText('Nothing left to buy');
  await expect(async () => {
    await page.getByRole('checkbox').first().dispatchEvent('click');
    await expect(doneTitle).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });
}
