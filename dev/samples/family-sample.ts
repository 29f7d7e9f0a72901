import type { KitType } from '@/domain/enums';
import type { TemplateKey } from '@/domain/item-templates';
import { saveTreatment, setPersonCount } from '@/domain/updates/household';
import { completeOnboarding } from '@/domain/updates/settings';

import { createBottlePack, createPresetPack, type DataEditor } from './data-editor';

/** Completes onboarding with 2 adults and 1 child. */
export function onboardHousehold(editor: DataEditor): void {
  editor.runUpdate(setPersonCount, { category: 'adult', count: 2 });
  editor.runUpdate(setPersonCount, { category: 'child', count: 1 });
  editor.runUpdate(completeOnboarding, undefined);
}

export function tickItems(
  editor: DataEditor,
  kitType: KitType,
  location: string,
  templateKeys: readonly TemplateKey[]
): void {
  for (const key of templateKeys) editor.editItem(kitType, key, { ticked: true, location });
}

function stockHomeKit(editor: DataEditor): void {
  editor.editItem('home', 'water', { heldCount: 6, location: 'Cellar shelf' });
  editor.addItem('home', { ...createBottlePack(5), heldCount: 2, location: 'Under the sink' });

  const location = 'Cellar shelf';
  editor.editItem('home', 'food', { ...createPresetPack('bakedBeans'), heldCount: 12, location });
  editor.addItem('home', { ...createPresetPack('crispbread'), heldCount: 6, location });
  editor.addItem('home', { ...createPresetPack('peanutButter'), heldCount: 2, location });
  editor.addItem('home', { ...createPresetPack('nuts'), heldCount: 2, location });

  editor.editItem('home', 'treatment', { heldCount: 7, location: 'Bathroom cabinet' });
  editor.editItem('home', 'blankets', { heldCount: 3, location: 'Bedroom wardrobe' });
  tickItems(editor, 'home', location, ['tinOpener']);
  tickItems(editor, 'home', 'Hall drawer', ['torch', 'batteries', 'matches', 'documents', 'cash']);
  tickItems(editor, 'home', 'Bathroom cabinet', ['firstAidKit', 'medicines', 'toiletries']);
  tickItems(editor, 'home', 'Under the sink', ['binBags']);
  tickItems(editor, 'home', '', ['games']);
}

function stockGoBag(editor: DataEditor): void {
  const location = 'Rucksack by the door';
  editor.editItem('go', 'water', { heldCount: 4, location });
  editor.addItem('go', { ...createPresetPack('cerealBar'), heldCount: 18, location });
  editor.editItem('go', 'treatment', { heldCount: 3, location });
  tickItems(editor, 'go', location, ['torch', 'whistle', 'firstAidKit', 'documents', 'keys']);
}

/** A free household with 19 of 27 L, enough food and one treatment. */
export function stockFamily(editor: DataEditor): void {
  editor.runUpdate(saveTreatment, { id: null, name: 'Inhaler' });
  stockHomeKit(editor);
  stockGoBag(editor);
}
