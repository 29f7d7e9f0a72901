import { fireEvent, screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { SCHEMA_VERSION } from '@/domain/schema';
import { APP_DATA_KEY } from '@/services/storage/storage-keys';

import { createSample } from '../../dev/samples/create-sample';
import { seedStorage } from '../../dev/seed-storage';
import { NOW, requireValue } from '../builders';
import { pressButton } from '../interactions';
import { flushAsyncWork, renderApp } from '../render-app';
import { createTestServices } from '../test-services';

const familyData = createSample('family', NOW);
const premiumData = createSample('premium', NOW);

async function renderWithFault(fault: Parameters<typeof seedStorage>[2]) {
  const services = createTestServices();
  await seedStorage(services, familyData, fault);
  return renderApp({ services });
}

/** Saves a backup of the premium sample, then opens Load a backup on a phone that holds `data`. */
async function pickPremiumBackup(data?: typeof familyData) {
  const source = await renderApp({ data: premiumData, url: '/save-backup' });
  await pressButton('Save or share the file');
  const { uri } = requireValue(source.services.shareSheet.sharedFiles[0]);
  const archive = requireValue(source.services.files.contents.get(uri));
  screen.unmount();

  const app = await renderApp({ data, url: data ? '/settings' : '/' });
  app.services.documentPicker.selectFile(archive);
  await pressButton(data ? 'Load a backup' : 'I have a backup file');
  await pressButton('Choose a file');
  return app;
}

describe('storage problems', () => {
  test('a read failure offers a retry that opens Home', async () => {
    const app = await renderWithFault('readFailure');
    expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
    app.services.faults.reset();
    await pressButton('Try again');
    expect(app.getPathname()).toBe('/');
  });

  test('newer data is kept, and Emergency still opens', async () => {
    const app = await renderWithFault('newerVersion');
    await pressButton('Emergency');
    expect(app.getPathname()).toBe('/emergency');
    expect((await app.readStoredData())?.schemaVersion).toBe(SCHEMA_VERSION + 1);
  });

  test('the notice that the backup copy was used can be closed', async () => {
    await renderWithFault('backup');
    expect(screen.getByText(/the last good copy was loaded/)).toBeOnTheScreen();
    await pressButton('Close');
    expect(screen.queryByText(/the last good copy was loaded/)).toBeNull();
  });

  test('lost data is reported on onboarding', async () => {
    await renderWithFault('corrupt');
    expect(screen.getByText(/Tideover has started again/)).toBeOnTheScreen();
  });

  test('a failed save shows a banner until a retry succeeds', async () => {
    const app = await renderWithFault('writeFailure');
    expect(screen.getByText(/changes are not saved/)).toBeOnTheScreen();
    app.services.faults.reset();
    await pressButton('Try again');
    expect(screen.queryByText(/changes are not saved/)).toBeNull();
  });

  test('a failed erase says so, and a retry finishes it', async () => {
    const { services } = await renderApp({ data: familyData, url: '/settings' });
    await pressButton('Erase all data');
    const removeItem = jest.spyOn(services.keyValueStorage, 'removeItem');
    removeItem.mockRejectedValue(new Error('EIO'));
    await pressButton('Erase everything');
    expect(screen.getByText(/Not everything could be erased/)).toBeOnTheScreen();
    removeItem.mockRestore();
    await pressButton('Try again');
    expect(services.keyValueStorage.values.has(APP_DATA_KEY)).toBe(false);
  });
});

describe('backup', () => {
  test('onboarding loads a backup and leads to Home', async () => {
    const app = await pickPremiumBackup();
    await pressButton('Load this backup');
    await pressButton('Go to the Home screen');
    expect(app.getPathname()).toBe('/');
    expect((await app.readStoredData())?.items).toEqual(premiumData.items);
  });

  test('the review gives the date and says that premium data waits', async () => {
    await pickPremiumBackup(familyData);
    expect(screen.getByText('Backup from 10 January 2027')).toBeOnTheScreen();
    expect(screen.getByText(/includes Premium data/)).toBeOnTheScreen();
  });

  test('existing data is replaced only after a confirmation', async () => {
    const app = await pickPremiumBackup(familyData);
    await pressButton('Load this backup');
    expect(await app.readStoredData()).toEqual(familyData);
    await pressButton('Replace my data');
    await pressButton('Go to the Home screen');
    expect(app.getPathname()).toBe('/');
    expect((await app.readStoredData())?.items).toEqual(premiumData.items);
  });

  test('a foreign file is refused with the cause', async () => {
    const app = await renderApp({ data: familyData, url: '/load-backup' });
    app.services.documentPicker.selectFile(strToU8('%PDF-1.7'));
    await pressButton('Choose a file');
    expect(screen.getByText(/This is not a Tideover backup/)).toBeOnTheScreen();
    expect(await app.readStoredData()).toEqual(familyData);
  });
});

test('diagnostics lists an error once it is turned on', async () => {
  const { services } = await renderApp({ data: familyData, url: '/diagnostics' });
  services.faults.fillDisk();
  fireEvent.press(screen.getByRole('switch'));
  await flushAsyncWork();
  expect(screen.getByText('storage.diskFull')).toBeOnTheScreen();
});
