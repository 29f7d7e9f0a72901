import { fireEvent, screen, within } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';

import { createOverview } from '@/domain/overview';
import { getEntryName } from '@/i18n/item-labels';
import { createLocalizer } from '@/i18n/localizer';
import { getThumbnailPath } from '@/services/photos/photo-paths';

import { createSample } from '../../dev/samples/create-sample';
import { createPremiumHousehold, NOW, removePremium, TODAY } from '../builders';
import { flushAsyncWork, renderApp } from '../render-app';
import { createTestServices } from '../test-services';

const premiumData = createSample('premium', NOW);
const emptyPlanData = createPremiumHousehold().getData();

async function pressLastButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await flushAsyncWork();
}

function changeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function listFiles({ files }, extension) {
  return [...files.contents.keys()].filter((uri) => uri.endsWith(extension));
}

describe('plan', () => {
  test('check 9: the whole plan is readable in airplane mode', async () => {
    const services = createTestServices();
    services.networkStatus.setOffline(true);
    await renderApp({ data: premiumData, services, url: '/plan' });
    const texts = [
      ...premiumData.planEntries.flatMap(({ label, value, detail }) => [label, value, detail]),
      ...premiumData.docPhotos.map(({ title }) => title),
    ];
    for (const text of texts.filter(Boolean)) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('a new contact keeps its number as typed and dials with one tap', async () => {
    const app = await renderApp({ data: emptyPlanData, url: '/plan' });
    await pressLastButton('Add contact');
    changeText('Name', 'Jo');
    changeText('Phone number', '+44 (20) 7946-0958');
    await pressLastButton('Save');
    await pressLastButton('Call: Jo');
    expect(app.services.device.dialledNumbers).toEqual(['+44 (20) 7946-0958']);
  });

  test('an invalid phone number is refused beside its field, and the text stays', async () => {
    const app = await renderApp({ data: emptyPlanData, url: '/plan-entry/new?kind=number' });
    changeText('Name', 'Doctor');
    changeText('Phone number', 'ask Jo');
    await pressLastButton('Save');
    expect(screen.getByText(/^Enter a phone number/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('ask Jo')).toBeOnTheScreen();
    expect((await app.readStoredData()).planEntries).toEqual([]);
  });

  test('a device without a dialler shows the number to dial', async () => {
    const app = await renderApp({ data: premiumData, url: '/plan' });
    app.services.device.hasDialler = false;
    await pressLastButton('Call: Grandma');
    expect(screen.getByText(/Dial \+44 7700 900123 on another phone/)).toBeOnTheScreen();
  });

  test('an edited shutoff shows its new location', async () => {
    await renderApp({ data: premiumData, url: '/plan' });
    await pressLastButton(/Water shutoff/);
    changeText('Where it is', 'Under the sink');
    await pressLastButton('Save');
    const row = screen.getByRole('button', { name: /Water shutoff/ });
    expect(within(row).getByText('Under the sink')).toBeOnTheScreen();
  });

  test('Undo restores a deleted entry at its index', async () => {
    const app = await renderApp({ data: premiumData, url: '/plan' });
    await pressLastButton(/Near home/);
    await pressLastButton('Delete');
    expect(screen.queryByText('Near home')).toBeNull();
    await pressLastButton('Undo');
    expect((await app.readStoredData()).planEntries).toEqual(premiumData.planEntries);
  });

  test('a free user sees the explanations and the way to unlock, and no stored entry', async () => {
    const app = await renderApp({ data: removePremium(premiumData), url: '/plan' });
    expect(screen.getByText(/^Where to shut off water/)).toBeOnTheScreen();
    expect(screen.queryByText('Grandma')).toBeNull();
    await pressLastButton(/Unlock with Premium/);
    expect(app.getPathname()).toBe('/paywall');
  });

  test.each(['/export', '/plan-entry/new?kind=contact', `/photo/${premiumData.docPhotos[0].id}`])(
    '%s is locked without premium',
    async (url) => {
      await renderApp({ data: removePremium(premiumData), url });
      expect(screen.getByRole('button', { name: 'Unlock with Premium' })).toBeOnTheScreen();
    }
  );

  test.each(['/plan-entry/unknown', '/plan-entry/new?kind=unknown', '/photo/unknown'])(
    '%s shows the not-found state',
    async (url) => {
      await renderApp({ data: premiumData, url });
      expect(screen.getByText('Nothing here')).toBeOnTheScreen();
    }
  );
});

describe('photos', () => {
  test('a photo is saved first and named afterwards', async () => {
    const app = await renderApp({ data: emptyPlanData, url: '/plan' });
    await pressLastButton('Add document photo');
    await pressLastButton('Take a photo');
    expect((await app.readStoredData()).docPhotos).toMatchObject([{ title: '' }]);
    changeText('Name', 'Passport');
    await pressLastButton('Save');
    expect((await app.readStoredData()).docPhotos).toMatchObject([{ title: 'Passport' }]);
  });

  test('a denied camera permission offers the system settings', async () => {
    const { services } = await renderApp({ data: emptyPlanData, url: '/plan' });
    services.photoPicker.setOutcome('permissionDenied');
    await pressLastButton('Add document photo');
    await pressLastButton('Take a photo');
    await pressLastButton('Open phone settings');
    expect(services.device.settingsOpenCount).toBe(1);
  });

  test('a photo is deleted only after confirmation', async () => {
    const app = await renderApp({ data: premiumData, url: '/plan' });
    await pressLastButton('Passport');
    await pressLastButton('Delete');
    expect(listFiles(app.services, '.jpg')).toHaveLength(6);
    await pressLastButton('Delete');
    expect(listFiles(app.services, '.jpg')).toHaveLength(4);
    expect(app.getPathname()).toBe('/plan');
  });

  test('a deletion that cannot be saved says so and keeps the photo', async () => {
    const { services } = await renderApp({ data: premiumData, url: '/plan' });
    await pressLastButton('Passport');
    services.faults.fillDisk();
    await pressLastButton('Delete');
    await pressLastButton('Delete');
    expect(screen.getByText(/^The photo could not be deleted/)).toBeOnTheScreen();
    expect(listFiles(services, '.jpg')).toHaveLength(6);
  });
});

describe('export', () => {
  test('check 10: the PDF lists every kit, item and location and includes the thumbnail', async () => {
    const { services } = await renderApp({ data: premiumData, url: '/plan' });
    await pressLastButton('Export');
    await pressLastButton('Save or share');

    const { cacheDirectory, privateDirectory } = services.files;
    const [{ uri }] = services.shareSheet.sharedFiles;
    const document = strFromU8(
      await cacheDirectory.readBytes(uri.replace(cacheDirectory.getUri(''), ''))
    );
    const localizer = createLocalizer('en', 'L');
    const kitSections = document
      .split(/<h2>(?:Home kit|Go bag|Car kit|Workplace kit)<\/h2>/)
      .slice(1);
    expect(kitSections).toHaveLength(4);
    createOverview(premiumData, TODAY).kits.forEach(({ entries }, index) => {
      for (const entry of entries) {
        expect(kitSections[index]).toContain(getEntryName(entry, localizer));
        for (const { location } of entry.stock) expect(kitSections[index]).toContain(location);
      }
    });
    const thumbnail = await privateDirectory.readBase64(
      getThumbnailPath(premiumData.docPhotos[0].id)
    );
    expect(document).toContain(`src="data:image/jpeg;base64,${thumbnail}"`);
  });

  test('Erase leaves no photo, cached picture or PDF', async () => {
    const { services } = await renderApp({ data: premiumData, url: '/plan' });
    await pressLastButton('Export');
    await pressLastButton('Print');
    await pressLastButton('Back');
    await services.photoPicker.addPendingPhoto();
    expect(listFiles(services, '.pdf')).toHaveLength(1);
    expect(listFiles(services, '.jpg')).toHaveLength(7);

    fireEvent.press(screen.getByText('Settings'));
    await flushAsyncWork();
    await pressLastButton(/Erase all data/);
    await pressLastButton(/^Erase/);
    expect([...services.files.contents.keys()]).toEqual([]);
  });
});
