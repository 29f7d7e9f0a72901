import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

function readLocaleFile(language: string, fileName: string) {
  return JSON.parse(readFileSync(`src/i18n/locales/${language}/${fileName}.json`, 'utf8'));
}

/** Opens each main screen of the `premium` sample from Home, and calls `visit` on it. */
export async function visitMainScreens(
  page: Page,
  language: string,
  visit: (name: string) => Promise<void>
) {
  const messages = readLocaleFile(language, 'app');
  const { hazards } = readLocaleFile(language, 'guides');
  const pressButton = (name: string, exact = false) =>
    page.getByRole('button', { name, exact }).first().click();
  const goBack = () => pressButton(messages.common.back, true);

  async function visitScreen(name: string, path: RegExp) {
    await expect(page).toHaveURL(path);
    await visit(name);
  }

  async function visitTab(name: string) {
    await page.getByRole('tab', { name: messages.tabs[name], exact: true }).click();
    await visitScreen(name, new RegExp(`/${name}`));
  }

  await visit('home');
  await pressButton(messages.common.emergency, true);
  await visitScreen('emergency', /emergency/);
  await pressButton(hazards.chemical.title);
  await visitScreen('guide', /guide\/chemical/);
  await goBack();
  await pressButton(messages.common.close, true);
  await pressButton(messages.people.petCount_one.replace('{{count}}', '1'));
  await visitScreen('household', /household/);
  await goBack();

  await visitTab('kits');
  await pressButton(messages.kits.names.home);
  await visitScreen('kit', /kit\/home/);
  await pressButton('Cellar shelf');
  await visitScreen('item', /item\//);
  await goBack();
  await goBack();
  await pressButton(messages.shopping.title);
  await visitScreen('shopping', /shopping/);
  await goBack();
  await pressButton(messages.expiry.title);
  await visitScreen('expiry', /expiry/);
  await goBack();

  for (const name of ['guides', 'plan', 'settings']) await visitTab(name);
}
