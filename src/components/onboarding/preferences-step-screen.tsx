import type { ReactNode } from 'react';

import { NeedsCard } from '@/components/household/needs-card';
import { TreatmentSection } from '@/components/household/treatment-section';
import { Screen } from '@/components/layout/screen';
import { WaterSettings } from '@/components/settings/water-settings';
import { Button } from '@/components/ui/button';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActions } from '@/hooks/use-stores';

import { StepHeading } from './step-heading';

/** Completing it lifts the root navigator's guard, which replaces the history with Home. */
export function PreferencesStepScreen(): ReactNode {
  const { t } = useLocalizer();
  const { completeOnboarding } = useActions();
  return (
    <Screen footer={<Button label={t('onboarding.finish')} onPress={() => completeOnboarding()} />}>
      <StepHeading
        step={2}
        title={t('onboarding.preferencesTitle')}
        message={t('onboarding.preferencesMessage')}
      />
      <WaterSettings />
      <NeedsCard />
      <TreatmentSection />
    </Screen>
  );
}
