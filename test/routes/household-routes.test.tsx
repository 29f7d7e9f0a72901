import { screen } from '@testing-library/react-native';

import * as autonomy from '@/domain/autonomy';
import { setPersonCount } from '@/domain/updates/household';

import { createSample } from '../../dev/samples/create-sample';
import { buyPremium } from '../../dev/samples/premium-sample';
import {
  createFreeHousehold,
  createPremiumHousehold,
  NOW,
  openHousehold,
  removePremium,
} from '../builders';
import { enterText, pressButton, pressControl } from '../interactions';
import { renderApp } from '../render-app';

function openHouseholdScreen(data) {
  return renderApp({ data, url: '/household' });
}

describe('free household', () => {
  test('adding a baby recalculates the water at once', async () => {
    await openHouseholdScreen(createFreeHousehold().getData());
    await pressButton('Increase: Babies');
    expect(screen.getByText('36 L')).toBeVisible();
  });

  test('zero adults is refused beside the field', async () => {
    await openHouseholdScreen(createFreeHousehold().getData());
    enterText('Adults', '0');
    expect(screen.getByText('Enter 1 or more.')).toBeVisible();
    expect(screen.getByText('27 L')).toBeVisible();
  });

  test('a treatment adds an item to the home kit and the go bag', async () => {
    const app = await openHouseholdScreen(createFreeHousehold().getData());
    await pressButton('Add treatment');
    enterText('Name', ' Insulin ');
    await pressButton('Save');
    const { items } = await app.readStoredData();
    expect(items.filter((item) => item.templateKey === 'treatment')).toHaveLength(2);
  });

  test('removing a treatment that has stock asks first', async () => {
    await openHouseholdScreen(createSample('family', NOW));
    await pressButton(/^Inhaler/);
    await pressButton('Remove');
    expect(screen.getByText('Remove Inhaler?')).toBeVisible();
  });
});

describe('premium household', () => {
  test('a pet adds its water to the target', async () => {
    await openHouseholdScreen(createPremiumHousehold().getData());
    await pressButton('Add pet');
    enterText('Name', 'Bruno');
    enterText('Weight', '25,0');
    await pressButton('Save');
    expect(screen.getByText('30.75 L')).toBeVisible();
  });

  test('a new member writes the counts back', async () => {
    const app = await openHouseholdScreen(createPremiumHousehold().getData());
    await pressButton('Add person');
    await pressControl('radio', 'Baby');
    await pressButton('Save');
    expect((await app.readStoredData()).household.babies).toBe(1);
  });

  test('the last adult has no Remove button', async () => {
    await openHouseholdScreen(createPremiumHousehold().getData());
    await pressButton(/^Adult 2/);
    await pressButton('Remove person');
    await pressButton('Remove');
    await pressButton(/^Adult 1/);
    expect(screen.queryByRole('button', { name: 'Remove person' })).toBeNull();
  });

  test('Home asks who left when a count fell while premium was absent', async () => {
    const household = openHousehold(removePremium(createPremiumHousehold().getData()));
    household.runUpdate(setPersonCount, { category: 'child', count: 0 });
    buyPremium(household);
    await renderApp({ data: household.getData() });
    expect(screen.getByText('Who has left?')).toBeVisible();
  });
});

describe('links', () => {
  test.each([
    '/item/unknown',
    '/member/unknown',
    '/pet/unknown',
    '/kit/boat',
    '/item/new',
    '/nowhere',
  ])('%s shows the not-found screen', async (url) => {
    await renderApp({ data: createPremiumHousehold().getData(), url });
    expect(screen.getByText('Nothing here')).toBeVisible();
  });

  test('a link to a kit opens onboarding on a fresh install', async () => {
    await renderApp({ url: '/kit/home' });
    expect(screen.getByText('Who is in your home?')).toBeVisible();
  });
});

describe('a screen that throws', () => {
  async function renderFailingHome() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const failure = jest.spyOn(autonomy, 'summarizeAutonomy').mockImplementation(() => {
      throw new Error('Injected render failure');
    });
    await renderApp({ data: createSample('family', NOW) });
    return failure;
  }

  afterEach(() => jest.restoreAllMocks());

  test('still opens the Emergency screen', async () => {
    await renderFailingHome();
    await pressButton('Emergency');
    expect(screen.getByText('What is happening?')).toBeVisible();
  });

  test('recovers on retry with its data', async () => {
    const failure = await renderFailingHome();
    failure.mockRestore();
    await pressButton('Try again');
    expect(screen.getByLabelText('Your supplies last 50 h of 72 h.')).toBeVisible();
  });
});
