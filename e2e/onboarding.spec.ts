import { expect, test } from './support/fixtures';

test('a new household records its water and finds it after a reload', async ({
  page,
  openPreview,
}) => {
  const tapButton = (name: string | RegExp) => page.getByRole('button', { name }).tap();
  await openPreview();

  await test.step('onboard 2 adults and 1 child in 4 taps', async () => {
    await tapButton('Increase: Adults');
    await tapButton('Increase: Children');
    await expect(page.getByText('27 L')).toBeVisible();
    await tapButton('Continue');
    await tapButton('Start my kit');
  });

  await test.step('record 6 × 1.5 L in 3 taps and 1 key', async () => {
    await tapButton(/^Start with water/);
    const bottleCountInput = page.getByRole('textbox', { name: /1\.5\sL bottles/ });
    await bottleCountInput.tap();
    // The preview selects the field's text one tick after focus.
    await expect(bottleCountInput).toHaveJSProperty('selectionStart', 0);
    await expect(bottleCountInput).toHaveJSProperty('selectionEnd', 1);
    await page.keyboard.press('6');
    // The third tap, on the keyboard's Done key.
    await page.keyboard.press('Enter');
    await expect(page.getByText('9 of 27 L', { exact: true })).toBeVisible();
  });

  await test.step('record 2 × 5 L', async () => {
    await tapButton('Add another size: Drinking water');
    await page.getByRole('textbox', { name: 'Size of one container' }).fill('5');
    await page.getByRole('textbox', { name: 'How many you have' }).fill('2');
    await tapButton('Save');
    await expect(page.getByText('19 of 27 L')).toBeVisible();
  });

  await page.reload();

  await expect(page.getByText('19 of 27 L')).toBeVisible();
});
