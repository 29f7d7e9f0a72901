import { removeById, upsertById } from '@/lib/collections';

import { PERSON_CATEGORIES } from '../enums';
import { COUNT_FIELDS, countMembers, isLastAdult, type PersonCounts } from '../people';
import type { AppData, Member } from '../schema';
import type { Draft, Update, UpdateContext } from './apply-update';
import { syncGeneratedItems } from './generated-items';
import { changeHousehold } from './household';

/**
 * Stores `members` and writes the counts back. In a category with surplus members, a removal
 * answers "who left?" and leaves the count as it is.
 */
function replaceMembers(data: AppData, members: Member[], context: UpdateContext): AppData {
  const counts: Partial<PersonCounts> = {};
  for (const category of PERSON_CATEGORIES) {
    const field = COUNT_FIELDS[category];
    const memberCount = countMembers(members, category);
    const addedCount = Math.max(0, memberCount - countMembers(data.members, category));
    counts[field] = Math.min(data.household[field] + addedCount, memberCount);
  }
  return syncGeneratedItems({ ...changeHousehold(data, counts), members }, context);
}

/** Leaves `data` unchanged when the edit would leave no adult. */
export const saveMember: Update<Draft<Member>> = (data, draft, context) => {
  const member = { ...draft, id: draft.id ?? context.createId() };
  if (member.category !== 'adult' && isLastAdult(data.members, member.id)) return data;
  return replaceMembers(data, upsertById(data.members, member), context);
};

/** Leaves `data` unchanged for the last adult. */
export const removeMember: Update<string> = (data, memberId, context) => {
  if (isLastAdult(data.members, memberId)) return data;
  return replaceMembers(data, removeById(data.members, memberId), context);
};

/** Answers "who left?" with "nobody": every stored member counts again. */
export const countAllMembers: Update<void> = (data) =>
  changeHousehold(data, {
    adults: countMembers(data.members, 'adult'),
    children: countMembers(data.members, 'child'),
    babies: countMembers(data.members, 'baby'),
  });

/** Adds an unnamed member for each counted person who has none. No target changes. */
export function addMissingMembers(data: AppData, { createId }: UpdateContext): AppData {
  const addedMembers = PERSON_CATEGORIES.flatMap((category) => {
    const length = data.household[COUNT_FIELDS[category]] - countMembers(data.members, category);
    return Array.from({ length }, (): Member => ({
      id: createId(),
      name: '',
      category,
      specialNeeds: [],
      healthNote: '',
    }));
  });
  return { ...data, members: [...data.members, ...addedMembers] };
}
