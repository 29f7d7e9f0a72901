import { toCalendarDate } from '../calendar-date';
import { KIT_TYPES } from '../enums';
import { isOnboarded } from '../initial-data';
import { createTemplateItem } from '../item-factory';
import { ITEM_TEMPLATES, TEMPLATE_KEYS } from '../item-templates';
import type { Settings } from '../schema';
import type { Update } from './apply-update';
import { syncGeneratedItems } from './generated-items';

export const changeSettings: Update<Partial<Omit<Settings, 'premium' | 'lastCheckAt'>>> = (
  data,
  changes
) => ({ ...data, settings: { ...data.settings, ...changes } });

export const markKitsChecked: Update<void> = (data, _input, { now }) => ({
  ...data,
  settings: { ...data.settings, lastCheckAt: toCalendarDate(now) },
});

/** Creates all four kits at once, so that a later purchase can never exceed the item limit. */
export const completeOnboarding: Update<void> = (data, _input, context) => {
  if (isOnboarded(data)) return data;
  const createdAt = toCalendarDate(context.now);
  const kits = KIT_TYPES.map((type) => ({ id: context.createId(), type, createdAt }));
  const items = kits.flatMap((kit) =>
    TEMPLATE_KEYS.filter((key) => {
      const { kitTypes, sourceType } = ITEM_TEMPLATES[key];
      return sourceType === undefined && kitTypes.includes(kit.type);
    }).map((key) => createTemplateItem(key, { id: context.createId(), kitId: kit.id }))
  );
  return syncGeneratedItems({ ...data, kits, items }, context);
};
