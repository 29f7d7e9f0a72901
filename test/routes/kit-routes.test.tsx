import { act, fireEvent, screen } from '@testing-library/react-native';

import { setHidden } from '@/domain/updates/items';

import { createSample } from '../../dev/samples/create-sample';
import { buyEverything, createFreeHousehold, createPremiumHousehold, NOW } from '../builders';
import { enterText, pressButton, pressControl } from '../interactions';
import { flushAsyncWork, renderApp } from '../render-app';

const BOTTLES = 'Drinking water: 1.5 L bottles';

function openHomeKit(household = createFreeHousehold()) {
  return renderApp({ data: household.getData(), url: '/kit/home' });
}

function createHouseholdWithWater(changes, household = createFreeHousehold()) {
  household.editItem('home', 'water', changes);
  return household;
}

describe('kit detail', () => {
  test('"Why this number?" shows the formula and the packs to buy', async () => {
    await openHomeKit(createHouseholdWithWater({ heldCount: 6 }));
    await pressButton(/^Drinking water/);
    expect(screen.getByText('Why 27 L?')).toBeVisible();
    expect(screen.getByText('To buy: 12 × 1.5 L.')).toBeVisible();
  });

  test('an invalid count keeps the typed text, names the cause and stores nothing', async () => {
    const app = await openHomeKit();
    enterText(BOTTLES, '1.5');
    expect(screen.getByLabelText(BOTTLES)).toHaveDisplayValue('1.5');
    expect(screen.getByText('Enter a whole number, such as 6.')).toBeVisible();
    expect((await app.readStoredData()).items[0].heldCount).toBe(0);
  });

  test('a count that is still being typed is stored when the screen closes', async () => {
    const app = await openHomeKit();
    fireEvent.changeText(screen.getByLabelText(BOTTLES), '12');
    await pressButton('Back');
    expect((await app.readStoredData()).items[0].heldCount).toBe(12);
  });

  test('a count that is still being typed reaches the editor', async () => {
    await openHomeKit();
    fireEvent.changeText(screen.getByLabelText(BOTTLES), '12');
    await pressButton(/^1.5 L bottles/);
    expect(screen.getByLabelText('How many you have')).toHaveDisplayValue('12');
  });

  test('an unneeded car kit leaves the missing count and Home', async () => {
    const household = createHouseholdWithWater({ heldCount: 6 }, createPremiumHousehold());
    const expectedCount =
      household.getOverview().missingCount - household.getKit('car').entries.length;
    await renderApp({ data: household.getData(), url: '/kit/car' });
    await pressButton('I do not need this kit');
    await pressButton('Back');
    expect(screen.queryByRole('button', { name: /^Car kit/ })).toBeNull();
    expect(screen.getByText(`${expectedCount} items missing`)).toBeVisible();
  });

  test('a tick plays one haptic', async () => {
    const { services } = await openHomeKit();
    await pressControl('checkbox', 'Water canister');
    expect(services.device.hapticCount).toBe(1);
  });

  test('emptying a count can be undone', async () => {
    await openHomeKit(createHouseholdWithWater({ heldCount: 6 }));
    enterText(BOTTLES, '0');
    await pressButton('Undo');
    expect(screen.getByText('9 of 27 L')).toBeVisible();
  });

  test('an item ticked out of the filtered list returns on Undo', async () => {
    await openHomeKit();
    await pressControl('switch', 'Missing only');
    await pressControl('checkbox', 'Water canister');
    await pressButton('Undo');
    expect(screen.getByRole('checkbox', { name: 'Water canister' })).not.toBeChecked();
  });

  test('the Undo offer ends after a few seconds', async () => {
    await openHomeKit(createHouseholdWithWater({ heldCount: 1 }));
    await pressButton(`Decrease: ${BOTTLES}`);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();
    await flushAsyncWork(10_000);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('a kit with no visible item asks for the first one', async () => {
    const household = createFreeHousehold();
    for (const { item } of household.getKit('home').entries) {
      household.runUpdate(setHidden, { itemIds: [item.id], hidden: true });
    }
    await openHomeKit(household);
    expect(screen.getByText('Add your first item')).toBeVisible();
    expect(screen.getByText('0%')).toBeVisible();
  });

  test('a complete kit says that nothing is missing', async () => {
    await openHomeKit(buyEverything(createFreeHousehold()));
    expect(screen.getByText('Nothing is missing')).toBeVisible();
  });

  test('a hidden item can be shown again', async () => {
    await openHomeKit();
    await pressButton(/^Water canister/);
    await pressButton('Hide from this kit');
    await pressButton('Hidden items (1)');
    await pressButton('Show again: Water canister');
    expect(screen.getByRole('checkbox', { name: 'Water canister' })).toBeVisible();
  });
});

describe('item editor', () => {
  async function addSize(size: string) {
    await pressButton('Add another size: Drinking water');
    enterText('Size of one container', size);
  }

  test('a double tap on Save adds one item', async () => {
    await openHomeKit();
    await addSize('5');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await flushAsyncWork();
    expect(screen.getByText('5 of 27 L')).toBeVisible();
  });

  test('a size typed in millilitres is converted after a question', async () => {
    await openHomeKit();
    await addSize('500');
    await pressButton('Save');
    await pressButton('Use 0.5 L');
    expect(screen.getByText('0.5 of 27 L')).toBeVisible();
  });

  test('a food preset counts towards the food target', async () => {
    await openHomeKit();
    await pressButton('Add food: No-cook food');
    await pressControl('radio', 'Nuts');
    await pressButton('Save');
    expect(screen.getByText('1,214 of 16,500 kcal')).toBeVisible();
  });

  test('going back asks before it discards an edit', async () => {
    await openHomeKit();
    await addSize('5');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Size of one container')).toHaveDisplayValue('5');
  });

  test('the item limit refuses a new item, names the limit and keeps the form', async () => {
    await renderApp({ data: createSample('large', NOW), url: '/item/new?kitType=home' });
    enterText('Name', 'Rope');
    await pressButton('Save');
    expect(screen.getByText(/up to 600 items/)).toBeVisible();
    await pressButton('Close');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rope');
  });
});

describe('expiry', () => {
  const createExpiredWater = () =>
    createHouseholdWithWater({ heldCount: 18, expiry: '2027-01-09' }, createPremiumHousehold());

  test('expired water is shown and not counted', async () => {
    await openHomeKit(createExpiredWater());
    expect(screen.getByText('27 L expired')).toBeVisible();
    expect(screen.getByText('0 of 27 L')).toBeVisible();
  });

  test('raising an expired count offers Replace, which gives the new stock its own date', async () => {
    const app = await openHomeKit(createExpiredWater());
    await pressButton(`Increase: ${BOTTLES}`);
    await pressButton('1 year');
    await pressButton('Replace');
    expect((await app.readStoredData()).items[0]).toMatchObject({
      heldCount: 1,
      expiry: '2028-01-10',
    });
  });

  test('expired stock can be removed without recording new stock', async () => {
    await renderApp({ data: createExpiredWater().getData(), url: '/expiry' });
    await pressButton(`Replace: ${BOTTLES}`);
    await pressButton('Only remove the old supplies');
    expect(screen.getByText('No expiry dates yet')).toBeVisible();
  });

  test('stock expires at midnight while the screen is open', async () => {
    const household = createHouseholdWithWater(
      { heldCount: 18, expiry: '2027-01-10' },
      createPremiumHousehold()
    );
    const app = await openHomeKit(household);
    expect(screen.getByText('27 of 27 L')).toBeVisible();
    app.services.setCurrentTime(new Date(2027, 0, 11, 0, 0));
    await flushAsyncWork(30_000);
    expect(screen.getByText('0 of 27 L')).toBeVisible();
  });

  test('Home leads to the expired stock', async () => {
    await renderApp({ data: createExpiredWater().getData() });
    await pressButton(/^1 item has expired/);
    expect(screen.getByRole('button', { name: `Replace: ${BOTTLES}` })).toBeVisible();
  });

  test('an overdue kit check stays on Home until it is marked as checked', async () => {
    await renderApp({ data: createPremiumHousehold().getData(), now: new Date(2027, 8, 10, 12) });
    await pressButton(/^Time for a kit check/);
    await pressButton('Mark as checked');
    await pressButton('Done');
    expect(screen.queryByText('Time for a kit check')).toBeNull();
  });
});

describe('rendering', () => {
  const ROW_NAMES = ['TargetRow', 'StockRow', 'AddStockRow', 'TickRow'];

  // A row's child gets a new props object exactly when the row renders.
  function listRowOutputs() {
    const rows = screen.UNSAFE_root.findAll((node) => ROW_NAMES.includes(node.type.name));
    return rows.map((row) => ({ name: row.type.name, output: row.children[0].props }));
  }

  async function listRenderedRows(role: string, name: string) {
    await renderApp({ data: createSample('premium', NOW), url: '/kit/home' });
    const previousOutputs = new Set(listRowOutputs().map(({ output }) => output));
    await pressControl(role, name);
    return listRowOutputs()
      .filter(({ output }) => !previousOutputs.has(output))
      .map((row) => row.name);
  }

  test('a step renders its row and its parent only', async () => {
    expect(await listRenderedRows('button', `Increase: ${BOTTLES}`)).toEqual([
      'TargetRow',
      'StockRow',
    ]);
  });

  test('a tick renders its row only', async () => {
    expect(await listRenderedRows('checkbox', 'Water canister')).toEqual(['TickRow']);
  });
});
