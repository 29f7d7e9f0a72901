import { test } from '../support/fixtures';
import { visitMainScreens } from '../support/main-screens';

// The longest words, and each script other than Latin.
for (const language of ['de', 'fi', 'el', 'uk', 'hy', 'ka'] as const) {
  test(`main screens in ${language}`, async ({ page, openPreview, captureScreenshots }) => {
    test.slow();
    await openPreview({ language });
    await captureScreenshots(`${language}-onboarding`);
    await openPreview({ language, sample: 'premium' });
    await visitMainScreens(page, language, (name) => captureScreenshots(`${language}-${name}`));
  });
}
