import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { setHidden, setTicked } from '@/domain/updates/items';

import { createSample } from '../../dev/samples/create-sample';
import { createPresetPack } from '../../dev/samples/data-editor';
import { createFreeHousehold, NOW } from '../builders';
import { enterText, pressButton, pressControl } from '../interactions';
import { renderApp } from '../render-app';

function renderHomeKit() {
  return renderApp({ data: createFreeHousehold().getData(), url: '/kit/home' });
}

function enterBottleCount(bottleCount: string) {
  enterText(/^(?!Increase|Decrease).*1\.5\sL bottles/, bottleCount);
}

test('check 1: onboarding 2 adults and 1 child at 3 L sets targets of 27 L and 16,500 kcal', async () => {
  await renderApp();

  await pressButton('Increase: Adults');
  await pressButton('Increase: Children');
  await pressButton('Continue');
  expect(screen.getByRole('radio', { name: /^3\sL/ })).toBeChecked();
  await pressButton('Start my kit');
  await pressButton(/^Home kit/);

  expect(screen.getByText('0 of 27 L')).toBeVisible();
  expect(screen.getByText('0 of 16,500 kcal')).toBeVisible();
});

test('check 2: switching the unit to gallons shows the water target as 7.1 gal', async () => {
  await renderApp({ data: createFreeHousehold().getData(), url: '/settings' });

  await pressControl('radio', 'US gallons');
  await pressControl(Platform.OS === 'ios' ? 'button' : 'tab', 'Home');
  await pressButton(/^Home kit/);

  expect(screen.getByText('0 of 7.1 gal')).toBeVisible();
});

test('check 3: 6 bottles of 1.5 L hold 9 L, and water stays missing', async () => {
  await renderHomeKit();

  enterBottleCount('6');

  expect(screen.getByText('9 of 27 L')).toBeVisible();
  expect(screen.getByText('18 L missing')).toBeVisible();
});

test('check 4: 4 satisfied of 10 visible items shows a ring of 40%', async () => {
  const household = createFreeHousehold();
  const { entries } = household.getKit('home');
  const tickEntries = entries.filter(({ target }) => target === null);
  for (const { item } of tickEntries.slice(0, 4)) {
    household.runUpdate(setTicked, { itemId: item.id, ticked: true });
  }
  for (const { item } of tickEntries.slice(10 - entries.length)) {
    household.runUpdate(setHidden, { itemIds: [item.id], hidden: true });
  }

  await renderApp({ data: household.getData() });

  expect(screen.getByRole('button', { name: 'Home kit, 40%, 4 of 10 ready' })).toBeVisible();
  expect(screen.getByText('40%')).toBeVisible();
});

test('check 5: 9 L held against 9 L a day, with enough food, shows 24 h on the gauge', async () => {
  const household = createFreeHousehold();
  household.editItem('home', 'water', { heldCount: 6 });
  household.addItem(
    'home',
    { ...createPresetPack('nuts'), category: 'food', heldCount: 50 },
    'food'
  );

  await renderApp({ data: household.getData() });

  expect(screen.getByRole('img', { name: 'Your supplies last 24 h of 72 h.' })).toBeVisible();
});

test('check 11: with "Missing only" on, an item disappears once it is ticked', async () => {
  await renderHomeKit();
  await pressControl('switch', 'Missing only');

  await pressControl('checkbox', 'Torch');

  expect(screen.queryByRole('checkbox', { name: 'Torch' })).toBeNull();
  expect(screen.getByRole('checkbox', { name: 'Battery radio' })).toBeVisible();
});

test('check 12: erasing all data returns to onboarding and leaves no record', async () => {
  const app = await renderApp({ data: createSample('premium', NOW), url: '/settings' });

  await pressButton('Erase all data');
  await pressButton('Erase everything');

  expect(screen.getByText('Who is in your home?')).toBeVisible();
  expect(await app.readStoredData()).toBeNull();
  expect([...app.services.files.contents.keys()]).toEqual([]);
  await app.relaunch();
  expect(screen.getByText('Who is in your home?')).toBeVisible();
});

test('recorded supplies are there after a relaunch', async () => {
  const app = await renderHomeKit();
  enterBottleCount('6');

  await app.relaunch('/kit/home');

  expect(screen.getByText('9 of 27 L')).toBeVisible();
});
