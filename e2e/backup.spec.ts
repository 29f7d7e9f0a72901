import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { chooseBackupFile, VERSION_1_ARCHIVE } from './support/backup';
import { expect, test } from './support/fixtures';

async function loadBackupFromOnboarding(page: Page, archive: Buffer) {
  await page.getByRole('button', { name: 'I have a backup file' }).click();
  await chooseBackupFile(page, archive);
  await page.getByRole('button', { name: 'Load this backup' }).click();
  await page.getByRole('button', { name: 'Go to the Home screen' }).click();
}

async function saveBackup(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Save a backup' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save or share the file' }).click();
  const archive = readFileSync(await (await download).path());
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  return archive;
}

function unpackArchive(archive: Buffer) {
  const { 'tideover-backup.json': manifest = new Uint8Array(), ...photos } = unzipSync(archive);
  return { data: JSON.parse(strFromU8(manifest)).data, photos };
}

test('save, erase and load give back the same data and photos', async ({ page, openPreview }) => {
  await openPreview({ sample: 'premium' });
  const archive = await saveBackup(page);
  await page.getByRole('button', { name: 'Erase all data' }).click();
  await page.getByRole('button', { name: 'Erase everything' }).click();
  await loadBackupFromOnboarding(page, archive);

  const expectedContents = unpackArchive(archive);
  expect(Object.keys(expectedContents.photos)).not.toEqual([]);
  expect(unpackArchive(await saveBackup(page))).toEqual(expectedContents);
});

test('a loaded backup survives a reload', async ({ page, openPreview }) => {
  await openPreview();
  await loadBackupFromOnboarding(page, VERSION_1_ARCHIVE);
  await openPreview();
  expect(unpackArchive(await saveBackup(page)).photos).toEqual(
    unpackArchive(VERSION_1_ARCHIVE).photos
  );
});
