import { fireEvent, screen } from '@testing-library/react-native';

import {
  buyEverything,
  createFreeHousehold,
  createHouseholdWithTenLitres,
  openHousehold,
  requireValue,
} from '../builders';
import { pressButton, pressControl } from '../interactions';
import { renderApp } from '../render-app';

async function renderShoppingList(url = '/shopping') {
  const household = createHouseholdWithTenLitres();
  const app = await renderApp({ data: household.getData(), url });
  const readHeldWater = async () => {
    const { getEntry } = openHousehold(requireValue(await app.readStoredData()));
    return [getEntry('home', 'water').heldAmount, getEntry('go', 'water').heldAmount];
  };
  return { ...app, household, readHeldWater };
}

test('the missing count on Home opens a list with the same count', async () => {
  const { household, getPathname } = await renderShoppingList('/');
  const title = `${household.getOverview().missingCount} items missing`;
  await pressButton(new RegExp(title));
  expect(getPathname()).toBe('/shopping');
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('the water line gives whole packs and what they achieve', async () => {
  await renderShoppingList();
  expect(screen.getByText(/Home kit: 12 × 1.5 L/)).toBeOnTheScreen();
  expect(screen.getByText('Takes your water from 26 h to 72 h.')).toBeOnTheScreen();
});

test('one tap records the line in each kit and removes it', async () => {
  const { readHeldWater } = await renderShoppingList();
  await pressControl('checkbox', 'Mark as bought: Drinking water');
  expect(await readHeldWater()).toEqual([28_000, 27_000]);
  expect(screen.queryByText('Drinking water')).toBeNull();
});

test('Undo reverts the purchase', async () => {
  const { readHeldWater } = await renderShoppingList();
  await pressControl('checkbox', 'Mark as bought: Drinking water');
  await pressButton('Undo');
  expect(await readHeldWater()).toEqual([10_000, 0]);
});

test('a typed amount is recorded for each kit', async () => {
  const { readHeldWater } = await renderShoppingList();
  await pressButton(/^Drinking water/);
  fireEvent.changeText(screen.getByLabelText('Home kit'), '6');
  fireEvent.changeText(screen.getByLabelText('Go bag'), '0');
  expect(screen.getByText('Takes your water from 26 h to 50 h.')).toBeOnTheScreen();
  await pressButton('Mark as bought');
  expect(await readHeldWater()).toEqual([19_000, 0]);
});

test('an invalid amount shows its error and cannot be recorded', async () => {
  await renderShoppingList();
  await pressButton(/^Drinking water/);
  fireEvent.changeText(screen.getByLabelText('Home kit'), '1.5');
  expect(screen.getByText('Enter a whole number, such as 6.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark as bought' })).toBeDisabled();
});

test('a tick item can be bought for one kit only', async () => {
  await renderShoppingList();
  await pressButton(/^Torch/);
  await pressControl('switch', 'Home kit');
  await pressButton('Mark as bought');
  expect(screen.getByRole('button', { name: /^Torch/ })).toHaveTextContent(
    /^Torch\s*1\s*Home kit$/
  );
});

test('the list is shared as plain text', async () => {
  const { services } = await renderShoppingList();
  await pressButton('Share');
  expect(services.shareSheet.sharedTexts).toEqual([
    expect.stringContaining('- Drinking water: 30 × 1.5 L'),
  ]);
});

test('a failed share is reported', async () => {
  const { services } = await renderShoppingList();
  services.shareSheet.isFailing = true;
  await pressButton('Share');
  expect(screen.getByText('The list could not be shared. Try again.')).toBeOnTheScreen();
});

test('buying the last line shows the all-done state, with Undo', async () => {
  const household = buyEverything(createFreeHousehold());
  household.editItem('go', 'whistle', { ticked: false });
  await renderApp({ data: household.getData(), url: '/shopping' });
  await pressControl('checkbox', 'Mark as bought: Whistle');
  expect(screen.getByText('Nothing left to buy')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
