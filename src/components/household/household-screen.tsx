import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';

import { LockedCard } from '@/components/layout/locked-card';
import { Screen } from '@/components/layout/screen';
import { ListCard } from '@/components/ui/card';
import { Stepper } from '@/components/ui/stepper';
import { MAX_DURATION_DAYS } from '@/domain/limits';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActions, useOverview } from '@/hooks/use-stores';

import { MemberSection } from './member-section';
import { NeedsCard } from './needs-card';
import { PersonSteppers } from './person-steppers';
import { PetSection } from './pet-section';
import { TreatmentSection } from './treatment-section';

export function HouseholdScreen(): ReactNode {
  const { t } = useLocalizer();
  const { settings, household } = useOverview().data;
  const { setDuration } = useActions();
  return (
    <Screen title={t('household.title')}>
      <NeedsCard />
      {settings.premium ? (
        <>
          <ListCard>
            <Stepper
              icon={CalendarDays}
              title={t('household.duration')}
              min={1}
              max={MAX_DURATION_DAYS}
              value={household.durationDays}
              onChange={setDuration}
            />
          </ListCard>
          <MemberSection />
          <PetSection />
        </>
      ) : (
        <PersonSteppers />
      )}
      <TreatmentSection />
      {!settings.premium && <LockedCard description={t('locked.household')} />}
    </Screen>
  );
}
