import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { NeedsCard } from '@/components/household/needs-card';
import { PersonSteppers } from '@/components/household/person-steppers';
import { Screen } from '@/components/layout/screen';
import { AppMark } from '@/components/ui/app-mark';
import { Button } from '@/components/ui/button';
import { LANGUAGE_NAMES } from '@/domain/languages';
import { useLocalizer } from '@/hooks/use-localizer';

import { StepHeading } from './step-heading';

function openNextStep(): void {
  // Ends the typing in a stepper, which applies its number.
  Keyboard.dismiss();
  router.navigate('/onboarding/preferences');
}

export function HouseholdStepScreen(): ReactNode {
  const { t, language } = useLocalizer();
  const footer = (
    <>
      <Button label={t('common.continue')} onPress={openNextStep} />
      <Button
        variant="ghost"
        size="small"
        label={t('onboarding.helpNow')}
        onPress={() => router.navigate('/emergency')}
      />
    </>
  );
  return (
    <Screen kind="root" footer={footer}>
      <View className="pt-4">
        <StepHeading
          step={1}
          title={t('onboarding.householdTitle')}
          message={t('onboarding.householdMessage')}>
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <AppMark />
            <Button
              variant="outline"
              size="small"
              icon={Languages}
              label={LANGUAGE_NAMES[language]}
              accessibilityLabel={`${t('settings.language')}: ${LANGUAGE_NAMES[language]}`}
              onPress={() => router.navigate('/language')}
            />
          </View>
        </StepHeading>
      </View>
      <PersonSteppers />
      <NeedsCard />
      <Button
        variant="link"
        size="small"
        label={t('onboarding.loadBackup')}
        onPress={() => router.navigate('/load-backup')}
      />
    </Screen>
  );
}
