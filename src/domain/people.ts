import { PERSON_CATEGORIES, type PersonCategory } from './enums';
import type { AppData, Member } from './schema';

export type PersonCounts = { adults: number; children: number; babies: number };

export const COUNT_FIELDS = {
  adult: 'adults',
  child: 'children',
  baby: 'babies',
} as const satisfies Record<PersonCategory, keyof PersonCounts>;

export function countPeople({ adults, children, babies }: PersonCounts): number {
  return adults + children + babies;
}

export function getMinimumCount(category: PersonCategory): number {
  return category === 'adult' ? 1 : 0;
}

export function countMembers(members: readonly Member[], category: PersonCategory): number {
  return members.filter((member) => member.category === category).length;
}

export function isLastAdult(members: readonly Member[], memberId: string): boolean {
  const adults = members.filter((member) => member.category === 'adult');
  return adults.length === 1 && adults[0]?.id === memberId;
}

/** `ordinal` is the 1-based position within the category, as in "Adult 2". */
export type NumberedMember = Member & { ordinal: number };

/** Returns `members` ordered by category, each with its ordinal. */
export function numberMembers(members: readonly Member[]): NumberedMember[] {
  return PERSON_CATEGORIES.flatMap((category) =>
    members
      .filter((member) => member.category === category)
      .map((member, index) => ({ ...member, ordinal: index + 1 }))
  );
}

/** Categories whose count was lowered while premium was absent: the user must say who left. */
export function listSurplusCategories({ members, household }: AppData): PersonCategory[] {
  return PERSON_CATEGORIES.filter(
    (category) => countMembers(members, category) > household[COUNT_FIELDS[category]]
  );
}
