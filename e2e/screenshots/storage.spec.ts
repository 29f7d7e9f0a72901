import type { Page } from '@playwright/test';

import { chooseBackupFile, VERSION_1_ARCHIVE } from '../support/backup';
import { expect, test } from '../support/fixtures';

const STORAGE_FAULT_TEXTS = [
  ['readFailure', 'Your data could not be opened'],
  ['newerVersion', 'Update Tideover'],
  ['writeFailure', 'changes are not saved'],
  ['backup', 'the last good copy was loaded'],
  ['corrupt', 'Tideover has started again'],
] as const;

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

/** Makes the third call of the private directory's `method` wait for ever. */
function stallFileOperation(page: Page, method: 'readBytes' | 'write') {
  return page.evaluate((name) => {
    const { privateDirectory } = previewServices.files;
    const operate = privateDirectory[name];
    let callCount = 0;
    Object.assign(privateDirectory, {
      [name]: (path: string, content: Uint8Array) =>
        (callCount += 1) === 3 ? new Promise(() => undefined) : operate(path, content),
    });
  }, method);
}

function failFileWrites(page: Page) {
  return page.evaluate(() => {
    const { privateDirectory, cacheDirectory } = previewServices.files;
    privateDirectory.write = cacheDirectory.append = () => Promise.reject(new Error('ENOSPC'));
  });
}

for (const [storage, text] of STORAGE_FAULT_TEXTS) {
  test(`storage fault ${storage}`, async ({ page, openPreview, captureScreenshots }) => {
    await openPreview({ sample: 'family', storage });
    await expect(page.getByText(text).first()).toBeVisible();
    await captureScreenshots(`storage-${storage}`);
  });
}

test('erase', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'family' }, '/settings');
  await pressButton(page, 'Erase all data');
  await captureScreenshots('storage-erase-confirm');
  await failFileWrites(page);
  await pressButton(page, 'Erase everything');
  await page.getByText('Not everything could be erased').scrollIntoViewIfNeeded();
  await captureScreenshots('storage-erase-failed');
});

test('save a backup', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'premium' }, '/save-backup');
  await captureScreenshots('backup-save');
  await pressButton(page, 'Save or share the file');
  await expect(page.getByText('Check that the file arrived')).toBeVisible();
  await captureScreenshots('backup-save-shared');
  await stallFileOperation(page, 'readBytes');
  await pressButton(page, 'Save or share the file');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreenshots('backup-save-progress');
});

test('a backup that cannot be saved', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'family' }, '/save-backup');
  await failFileWrites(page);
  await pressButton(page, 'Save or share the file');
  await expect(page.getByText('This phone is out of space')).toBeVisible();
  await captureScreenshots('backup-save-failed');
});

test('load a backup', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'family' }, '/load-backup');
  await captureScreenshots('backup-load');
  await chooseBackupFile(page, VERSION_1_ARCHIVE.subarray(0, 1000));
  await expect(page.getByText('damaged or incomplete')).toBeVisible();
  await captureScreenshots('backup-load-refused');
  await chooseBackupFile(page, VERSION_1_ARCHIVE);
  await expect(page.getByText('Backup from')).toBeVisible();
  await captureScreenshots('backup-load-review');
  await pressButton(page, 'Load this backup');
  await captureScreenshots('backup-load-confirm');
  await pressButton(page, 'Replace my data');
  await expect(page.getByText('Backup loaded')).toBeVisible();
  await captureScreenshots('backup-load-done');
});

test('a backup being loaded', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'family' }, '/load-backup');
  await chooseBackupFile(page, VERSION_1_ARCHIVE);
  await pressButton(page, 'Load this backup');
  await stallFileOperation(page, 'write');
  await pressButton(page, 'Replace my data');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreenshots('backup-load-progress');
});

test('diagnostics', async ({ page, openPreview, captureScreenshots }) => {
  await openPreview({ sample: 'family' }, '/diagnostics');
  await captureScreenshots('diagnostics-off');
  await page.getByRole('switch').click();
  await captureScreenshots('diagnostics-empty');
  await failFileWrites(page);
  await page.getByRole('switch').click();
  await page.getByRole('switch').click();
  await expect(page.getByText('storage.diskFull')).toBeVisible();
  await captureScreenshots('diagnostics-log');
});
