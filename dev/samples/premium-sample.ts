import { addCalendarDays, type CalendarDate } from '@/domain/calendar-date';
import type { Member, PlanEntry } from '@/domain/schema';
import { savePet } from '@/domain/updates/household';
import { saveMember } from '@/domain/updates/members';
import { addPhoto, renamePhoto } from '@/domain/updates/photos';
import { savePlanEntry } from '@/domain/updates/plan';
import { grantPremium } from '@/domain/updates/purchase';
import { getPhotoPath } from '@/services/photos/photo-paths';

import { createPresetPack, type DataEditor } from './data-editor';
import { tickItems } from './family-sample';

const MEMBER_DETAILS: Partial<Member>[] = [
  { name: 'Anna', specialNeeds: ['Spare glasses'] },
  { name: 'Tomas' },
  { name: 'Mila', healthNote: 'Asthma. Allergic to penicillin.' },
];

const PLAN_ENTRIES: (Pick<PlanEntry, 'kind' | 'value'> & Partial<PlanEntry>)[] = [
  { kind: 'meeting', label: 'Near home', value: 'The school gate, Linden Street' },
  { kind: 'meeting', label: 'Out of town', value: 'Grandma’s house, 4 Mill Lane' },
  { kind: 'contact', label: 'Grandma', value: '+44 7700 900123', detail: 'Lives out of town' },
  { kind: 'contact', label: 'Jonas next door', value: '+44 7700 900456', detail: 'Has our key' },
  {
    kind: 'utility',
    utilityKind: 'water',
    value: 'Cellar, left of the stairs',
    detail: 'Turn the blue handle clockwise.',
  },
  { kind: 'utility', utilityKind: 'electricity', value: 'Fuse box in the hall' },
  { kind: 'number', label: 'Family doctor', value: '+44 20 7946 0321' },
];

const PHOTO_TITLES = ['Passport', 'Insurance', 'Prescription'];

export function buyPremium(editor: DataEditor): void {
  editor.runUpdate(grantPremium, {
    productId: 'premium',
    transactionId: 'sample',
    restoredAt: null,
  });
}

function addDatesAndNotes(editor: DataEditor, today: CalendarDate): void {
  const getExpiry = (dayCount: number): CalendarDate => addCalendarDays(today, dayCount);
  editor.editItem('home', 'water', { expiry: getExpiry(420), note: 'Still water, in the crate.' });
  editor.editItem('home', 'food', { expiry: getExpiry(540) });
  editor.editItem('home', 'batteries', { expiry: getExpiry(12), note: 'AA for the torch.' });
  editor.editItem('home', 'treatment', { expiry: getExpiry(25) });
  editor.editItem('go', 'firstAidKit', { expiry: getExpiry(200) });
  editor.addItem('home', {
    ...createPresetPack('tunaInOil'),
    heldCount: 4,
    location: 'Cellar shelf',
    expiry: getExpiry(-6),
  });
}

/** Adds every kind of premium data to the family sample. */
export function addPremiumData(editor: DataEditor, today: CalendarDate): void {
  buyPremium(editor);
  editor.getData().members.forEach((member, index) => {
    editor.runUpdate(saveMember, { ...member, ...MEMBER_DETAILS[index] });
  });
  editor.runUpdate(savePet, { id: null, name: 'Bruno', species: 'dog', weightKg: 25 });
  editor.editItem('home', 'petFood', { heldCount: 1, location: 'Cellar shelf' });
  editor.editItem('car', 'water', { heldCount: 4, location: 'Car boot' });
  tickItems(editor, 'car', 'Car boot', ['firstAidKit', 'jumpLeads', 'safetyVest', 'torch']);
  tickItems(editor, 'work', 'Desk drawer', ['powerBank', 'walkingShoes']);
  addDatesAndNotes(editor, today);
  for (const entry of PLAN_ENTRIES) {
    editor.runUpdate(savePlanEntry, {
      utilityKind: null,
      label: '',
      detail: '',
      ...entry,
      id: null,
    });
  }
  PHOTO_TITLES.forEach((title, index) => {
    const id = `sample-photo-${index + 1}`;
    editor.runUpdate(addPhoto, { id, fileUri: getPhotoPath(id) });
    editor.runUpdate(renamePhoto, { id, title });
  });
}
