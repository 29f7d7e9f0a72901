import { removeById, upsertById } from '@/lib/collections';

import type { PersonCategory } from '../enums';
import { COUNT_FIELDS } from '../people';
import type { AppData, Pet, Treatment } from '../schema';
import type { Draft, Update } from './apply-update';
import { syncGeneratedItems } from './generated-items';

export function changeHousehold(data: AppData, changes: Partial<AppData['household']>): AppData {
  return { ...data, household: { ...data.household, ...changes } };
}

/** Free plan only: with premium, the counts follow the members. */
export const setPersonCount: Update<{ category: PersonCategory; count: number }> = (
  data,
  { category, count }
) => changeHousehold(data, { [COUNT_FIELDS[category]]: count });

export const setDuration: Update<number> = (data, durationDays) =>
  changeHousehold(data, { durationDays });

export const saveTreatment: Update<Draft<Treatment>> = (data, draft, context) => {
  const treatment = { ...draft, id: draft.id ?? context.createId() };
  const treatments = upsertById(data.household.treatments, treatment);
  return syncGeneratedItems(changeHousehold(data, { treatments }), context);
};

export const removeTreatment: Update<string> = (data, treatmentId, context) => {
  const treatments = removeById(data.household.treatments, treatmentId);
  return syncGeneratedItems(changeHousehold(data, { treatments }), context);
};

export const savePet: Update<Draft<Pet>> = (data, draft, context) => {
  const pets = upsertById(data.pets, { ...draft, id: draft.id ?? context.createId() });
  return syncGeneratedItems({ ...data, pets }, context);
};

export const removePet: Update<string> = (data, petId, context) =>
  syncGeneratedItems({ ...data, pets: removeById(data.pets, petId) }, context);
