import { test as baseTest, expect, type Page } from '@playwright/test';

import type { BrowserServices } from '../../dev/browser/browser-services';
import type { PreviewParameters } from '../../dev/preview-parameters';
import { findAccessibilityFaults } from './accessibility-audit';
import { TEXT_LENGTH, TEXT_SCALE, VIEWPORT } from './display-options';
import { findLayoutFaults } from './layout-audit';
import { lengthenText } from './long-text';

declare global {
  /** The preview's stand-ins. Read it inside `page.evaluate` to switch or inspect a fake. */
  var previewServices: BrowserServices;
}

type Fixtures = {
  /** Opens `path` with preview parameters, and resolves once the app shows text. */
  openPreview: (parameters?: PreviewParameters, path?: string) => Promise<void>;
  /** Saves and audits the current state in both themes. The preview must follow the system theme. */
  captureScreenshots: (name: string) => Promise<void>;
  failOnPageErrors: void;
};

/** Longer than the app's 300 ms transitions. */
const ANIMATION_DURATION_MS = 450;
const STARTUP_TIMEOUT_MS = 90_000;
const textScaleSuffix = TEXT_SCALE === 1 ? '' : `-text-${TEXT_SCALE}`;
const textLengthSuffix = TEXT_LENGTH === 1 ? '' : `-length-${TEXT_LENGTH}`;
const SCREENSHOT_DIRECTORY = `screenshots/${VIEWPORT.width}x${VIEWPORT.height}${textScaleSuffix}${textLengthSuffix}`;

async function openPreview(page: Page, parameters: PreviewParameters, path: string) {
  const allParameters = TEXT_SCALE === 1 ? parameters : { textScale: TEXT_SCALE, ...parameters };
  const [pathname, routeQuery] = path.split('?');
  const query = new URLSearchParams(routeQuery);
  for (const [name, value] of Object.entries(allParameters)) query.set(name, String(value));
  await page.goto(`${pathname}?${query.toString()}`, { timeout: STARTUP_TIMEOUT_MS });
  await expect(page.locator('#root')).toHaveText(/\S/, { timeout: STARTUP_TIMEOUT_MS });
}

async function captureScreenshots(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const restoreText = TEXT_LENGTH === 1 ? null : await lengthenText(page, TEXT_LENGTH);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${name}-${colorScheme}.png` });
    expect.soft(await findAccessibilityFaults(page), `${name}, ${colorScheme}`).toEqual([]);
  }
  // Enlarged text may have to break a long word, which still shows every letter.
  const layoutFaults = (await findLayoutFaults(page)).filter(
    (fault) => TEXT_SCALE === 1 || !fault.startsWith('broken word')
  );
  expect.soft(layoutFaults, name).toEqual([]);
  await restoreText?.();
  await page.emulateMedia({ colorScheme: 'light' });
}

export const test = baseTest.extend<Fixtures>({
  openPreview: ({ page }, provide) =>
    provide((parameters = {}, path = '/') => openPreview(page, parameters, path)),

  captureScreenshots: ({ page }, provide) => provide((name) => captureScreenshots(page, name)),

  failOnPageErrors: [
    async ({ page }, provide) => {
      const pageErrors: string[] = [];
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      await provide();
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
