import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

export const VERSION_1_ARCHIVE = readFileSync('test/fixtures/backup-v1.zip');

/** Picks `buffer` on the Load a backup screen, under a name that is not the original one. */
export async function chooseBackupFile(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  const file = { name: 'copy (1).bin', mimeType: 'application/octet-stream', buffer };
  await (await fileChooser).setFiles(file);
}
