import { screen } from '@testing-library/react-native';

import { loadGuides } from '@/i18n/locale-loaders';
import { createLocalizer } from '@/i18n/localizer';

import { createFakeDevice } from '../../dev/fakes/fake-device';
import { createSample } from '../../dev/samples/create-sample';
import { NOW } from '../builders';
import { enterText, pressButton, pressControl } from '../interactions';
import { renderApp } from '../render-app';
import { createTestServices } from '../test-services';

const { t: german } = createLocalizer('de', 'L');

async function switchToGerman(services = createTestServices()) {
  await renderApp({ data: createSample('premium', NOW), services, url: '/language' });
  enterText('Search languages', 'deut');
  await pressControl('radio', 'Deutsch');
}

test('the first launch takes the first supported language of the device', async () => {
  const device = createFakeDevice(['ja-JP', 'gsw-CH', 'en-GB']);
  await renderApp({ services: { device } });
  expect(screen.getByText(german('onboarding.householdTitle'))).toBeVisible();
});

test('switching translates the screens at once and leaves typed text alone', async () => {
  await switchToGerman();
  await pressButton(german('common.emergency'));
  expect(screen.getByText(loadGuides('de').hazards.powerCut.title)).toBeVisible();
  expect(screen.getByText('Asthma. Allergic to penicillin.')).toBeVisible();
});

test('switching reschedules the reminders in the new language', async () => {
  const services = createTestServices();
  services.notifications.system.permission = { granted: true, canAskAgain: true };
  await switchToGerman(services);
  const titles = [...services.notifications.system.scheduled.values()].map(({ title }) => title);
  expect(titles).toContain(
    german('reminders.expiryTitle', { name: german('templates.batteries') })
  );
});
