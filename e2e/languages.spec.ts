import { LANGUAGES } from '../src/domain/languages';
import { expect, test } from './support/fixtures';
import { findLayoutFaults } from './support/layout-audit';
import { visitMainScreens } from './support/main-screens';

const RAW_KEY = /^[a-z][A-Za-z]+(\.\w+)+$|\{\{\w*/gm;

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

for (const language of LANGUAGES) {
  test(`the main screens fit 320 pt in ${language}`, async ({ page, openPreview }) => {
    const faults: string[] = [];
    async function auditScreen(name: string) {
      const rawKeys = (await page.locator('#root').innerText()).match(RAW_KEY) ?? [];
      const screenFaults = [...(await findLayoutFaults(page)), ...rawKeys];
      faults.push(...screenFaults.map((fault) => `${language} ${name}: ${fault}`));
    }

    await openPreview({ language });
    await auditScreen('onboarding');
    await openPreview({ language, sample: 'premium' });
    await visitMainScreens(page, language, auditScreen);

    expect(faults).toEqual([]);
  });
}
