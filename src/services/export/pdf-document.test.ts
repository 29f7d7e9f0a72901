import { savePlanEntry } from '@/domain/updates/plan';
import { createLocalizer } from '@/i18n/localizer';

import { createPremiumHousehold } from '../../../test/builders';
import { renderPdfDocument } from './pdf-document';

function renderMarkup(household, unit = 'L') {
  return renderPdfDocument(household.getOverview(), [], createLocalizer('en', unit));
}

function renderText(household, unit) {
  return renderMarkup(household, unit)
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
}

function addMeetingPoint(household, fields) {
  const entry = {
    id: null,
    kind: 'meeting',
    utilityKind: null,
    label: 'Gate',
    value: '',
    detail: '',
  };
  household.runUpdate(savePlanEntry, { ...entry, ...fields });
}

test('shows a target with its held amount and its formula', () => {
  const household = createPremiumHousehold();
  household.editItem('home', 'water', { heldCount: 6, location: 'Cellar' });
  expect(renderText(household)).toContain(
    'Drinking water 27 L 9 L People 3 · Each, per day × 3 L · Days × 3 1.5 L bottles 6 × 1.5 L Cellar'
  );
});

test('shows volumes in the chosen unit', () => {
  expect(renderText(createPremiumHousehold(), 'gal')).toContain('Drinking water 7.1 gal');
});

test('marks expired stock and does not count it as held', () => {
  const household = createPremiumHousehold();
  household.editItem('home', 'water', { heldCount: 18, expiry: '2027-01-09' });
  const text = renderText(household);
  expect(text).toContain('18 × 1.5 L Expired on 9 January 2027');
  expect(text).not.toContain('27 L 27 L');
});

test('lists a hidden item apart, after the visible items of its kit', () => {
  const household = createPremiumHousehold();
  household.editItem('home', 'torch', { hidden: true });
  expect(renderText(household)).toMatch(/Hidden items \(1\) · Home kit [\w ]+ Torch Go bag/);
});

test('says what to take first in the go bag only', () => {
  const text = renderText(createPremiumHousehold());
  expect(text).toMatch(/Go bag .*9 L of water and 5,500 kcal of food.* Car kit/);
  expect(text.match(/Take one day’s supplies first/g)).toHaveLength(1);
});

test('escapes user text', () => {
  const household = createPremiumHousehold();
  addMeetingPoint(household, { label: '<b>Tom & "Jo"</b>' });
  const markup = renderMarkup(household);
  expect(markup).toContain('&lt;b&gt;Tom &amp; &quot;Jo&quot;&lt;/b&gt;');
  expect(markup).not.toContain('<b>');
});

test('keeps the line breaks of user text', () => {
  const household = createPremiumHousehold();
  addMeetingPoint(household, { detail: 'Wait an hour.\nThen go on.' });
  expect(renderMarkup(household)).toContain('Wait an hour.<br>Then go on.');
});

test('shows the count of a tick item only once it is ticked', () => {
  const household = createPremiumHousehold();
  household.addItem('home', { name: 'Rope', heldCount: 2, location: 'Shed', ticked: false });
  household.addItem('home', { name: 'Tarp', heldCount: 3, location: 'Loft', ticked: true });
  expect(renderText(household)).toContain('Rope Shed Tarp 3 Loft');
});
