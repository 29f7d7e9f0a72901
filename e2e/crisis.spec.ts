import guides from '../src/i18n/locales/en/guides.json';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test('each hazard’s first step is 2 taps from Home, with no scrolling at 320 × 568', async ({
  page,
  openPreview,
}) => {
  await openPreview({ sample: 'premium' });
  for (const { title, steps } of Object.values(guides.hazards)) {
    await page.getByRole('button', { name: 'Emergency' }).click();
    const hazardButton = page.getByRole('button', { name: title, exact: true });
    await expect(hazardButton).toBeInViewport({ ratio: 1 });
    await hazardButton.click();
    await expect(page.getByText(steps[0] ?? title)).toBeInViewport({ ratio: 1 });
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Close' }).click();
  }
});
