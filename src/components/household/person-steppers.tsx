import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/card';
import { Stepper } from '@/components/ui/stepper';
import { PERSON_ICONS } from '@/constants/icons';
import { PERSON_CATEGORIES, type PersonCategory } from '@/domain/enums';
import { RECORD_LIMITS } from '@/domain/limits';
import { COUNT_FIELDS, getMinimumCount } from '@/domain/people';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActions, useOverview } from '@/hooks/use-stores';

export function PersonSteppers(): ReactNode {
  const { t } = useLocalizer();
  const { household } = useOverview().data;
  const { setPersonCount } = useActions();
  const getTitle = (category: PersonCategory): string => t(`people.${COUNT_FIELDS[category]}`);

  return (
    <ListCard>
      {PERSON_CATEGORIES.map((category) => (
        <Stepper
          key={category}
          icon={PERSON_ICONS[category]}
          groupTitles={PERSON_CATEGORIES.map(getTitle)}
          title={getTitle(category)}
          min={getMinimumCount(category)}
          max={RECORD_LIMITS.peoplePerCategory}
          value={household[COUNT_FIELDS[category]]}
          onChange={(count) => setPersonCount({ category, count })}
        />
      ))}
    </ListCard>
  );
}
