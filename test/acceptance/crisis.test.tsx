import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import guides from '@/i18n/locales/en/guides.json';

import { createSample } from '../../dev/samples/create-sample';
import { NOW, openHousehold, removePremium } from '../builders';
import { pressButton } from '../interactions';
import { renderApp } from '../render-app';
import { createTestServices } from '../test-services';

const CALL_LABEL = 'Life in danger? Call 112';
const HAZARD_TITLES = Object.values(guides.hazards).map(({ title }) => title);

const listHeadings = () => screen.getAllByRole('heading').map(({ props }) => props.children);

/** The visible text, in the order in which a screen reader meets it. */
const listTexts = () =>
  screen.getAllByText(/./).map(({ props }) => String(props.children).replaceAll('\u00a0', ' '));

function listStrings(value: unknown): string[] {
  return typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(listStrings);
}

afterEach(() => jest.restoreAllMocks());

describe('guides', () => {
  test('check 9: with every network call failing, all 17 guides are readable in full', async () => {
    const fetchMock = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
    const services = createTestServices();
    services.networkStatus.setOffline(true);
    await renderApp({ data: createSample('family', NOW), services, url: '/guides' });
    const allGuides = [...Object.values(guides.hazards), ...Object.values(guides.general)];
    expect(allGuides).toHaveLength(17);

    for (const { summary: _summary, ...content } of allGuides) {
      await pressButton(content.title);
      const texts = listTexts();
      expect(texts).toEqual(expect.arrayContaining([...listStrings(content), 'From your kit']));
      expect(texts.slice(-2)).toEqual([expect.stringContaining('local instructions'), CALL_LABEL]);
      act(() => router.back());
    }
    expect(fetchMock).not.toHaveBeenCalled();
  });

  test('a hazard guide reads its numbered steps first, then warnings', async () => {
    await renderApp({ data: createSample('family', NOW), url: '/guide/flood' });
    expect(listTexts().slice(0, 4)).toEqual([
      'Flood',
      'Do this now',
      '1',
      guides.hazards.flood.steps[0],
    ]);
    expect(listHeadings()).toEqual([
      'Flood',
      'Do this now',
      'Warnings',
      'From your kit',
      'How to prepare',
      'Afterwards',
    ]);
  });

  test('a related item that is held shows its location', async () => {
    await renderApp({ data: createSample('family', NOW), url: '/guide/powerCut' });
    expect(screen.getByRole('button', { name: 'Torch' })).toHaveTextContent(/Hall drawer/);
  });

  test('a related item that is not held shows that it is missing', async () => {
    await renderApp({ data: createSample('family', NOW), url: '/guide/powerCut' });
    expect(screen.getByRole('button', { name: 'Battery radio' })).toHaveTextContent(/Missing/);
  });

  test('a related item opens its editor', async () => {
    const data = createSample('family', NOW);
    const { getPathname } = await renderApp({ data, url: '/guide/powerCut' });
    await pressButton('Torch');
    expect(getPathname()).toBe(`/item/${openHousehold(data).getItem('home', 'torch').id}`);
  });

  test('search finds a word in the text of a guide', async () => {
    await renderApp({ url: '/guide-library' });
    fireEvent.changeText(screen.getByLabelText('Search guides'), 'TOURNIQUÉT');
    expect(screen.getByText('1 guide found')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Attack/ })).toBeOnTheScreen();
  });

  test('a search without results says so', async () => {
    await renderApp({ url: '/guide-library' });
    fireEvent.changeText(screen.getByLabelText('Search guides'), 'volcano');
    expect(screen.getByText('No guide found')).toBeOnTheScreen();
  });

  test('an unknown guide id shows the not-found screen', async () => {
    await renderApp({ url: '/guide/constructor' });
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});

describe('the Emergency screen', () => {
  test('reads 112, then the hazards, then the household’s own information', async () => {
    await renderApp({ data: createSample('premium', NOW), url: '/emergency' });
    expect(listTexts().slice(0, 11)).toEqual([
      'Emergency',
      CALL_LABEL,
      'What is happening?',
      ...HAZARD_TITLES,
    ]);
    expect(listHeadings().slice(2)).toEqual([
      'Meeting points',
      'Contacts',
      'Utility shutoffs',
      'Important numbers',
      'Health notes',
      'Where things are',
      'More advice',
    ]);
  });

  test('without premium it shows locations, and neither premium data nor a purchase prompt', async () => {
    await renderApp({ data: removePremium(createSample('premium', NOW)), url: '/emergency' });
    expect(screen.getByText('Hall drawer')).toBeOnTheScreen();
    expect(screen.queryByText(/Premium|Meeting points|Health notes/)).toBeNull();
  });

  test('opens from onboarding and leads to a hazard guide', async () => {
    await renderApp();
    await pressButton('I need help right now');
    await pressButton('Flood');
    expect(screen.getByText('Do this now')).toBeOnTheScreen();
  });

  test('opens when the stored data cannot be read', async () => {
    const services = createTestServices();
    services.faults.failReads();
    await renderApp({ services });
    await pressButton('Emergency');
    await pressButton('Storm');
    expect(screen.getByText('Do this now')).toBeOnTheScreen();
  });

  test('the call button opens the dialler with 112', async () => {
    const { services } = await renderApp({ url: '/emergency' });
    await pressButton(CALL_LABEL);
    expect(services.device.dialledNumbers).toEqual(['112']);
  });

  test('without a dialler it says to use another phone', async () => {
    const { services } = await renderApp({ url: '/emergency' });
    services.device.hasDialler = false;
    await pressButton(CALL_LABEL);
    expect(screen.getByText(/Call 112 from another phone/)).toBeOnTheScreen();
  });
});
