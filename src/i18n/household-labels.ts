import { toAmount } from '@/domain/amount';
import type { Coverage } from '@/domain/coverage';
import { countPeople, type NumberedMember, type PersonCounts } from '@/domain/people';
import type { Pet } from '@/domain/schema';

import { joinLabels } from './join-labels';
import type { Localizer } from './localizer';

export function getMemberName(member: NumberedMember, { t }: Localizer): string {
  return member.name || t(`people.numbered.${member.category}`, { number: member.ordinal });
}

/** "Cat · 4 kg" */
export function describePet({ species, weightKg }: Pet, { t, format }: Localizer): string {
  return joinLabels([t(`household.speciesNames.${species}`), format.kilograms(toAmount(weightKg))]);
}

/** "2 adults, 1 child, 1 pet" */
export function describePeople(counts: PersonCounts, petCount: number, { t }: Localizer): string {
  const countsByKey = [
    ['people.adultCount', counts.adults],
    ['people.childCount', counts.children],
    ['people.babyCount', counts.babies],
    ['people.petCount', petCount],
  ] as const;
  return countsByKey
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(key, { count }))
    .join(', ');
}

/** "3 people · 1 pet · 3 days" */
export function describeCoverage(coverage: Coverage, { t }: Localizer): string {
  const petCount = coverage.pets.length;
  return joinLabels([
    t('people.personCount', { count: countPeople(coverage) }),
    petCount > 0 ? t('people.petCount', { count: petCount }) : null,
    t('units.days', { count: coverage.days }),
  ]);
}
