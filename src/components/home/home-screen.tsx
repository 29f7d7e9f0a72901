import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';

import { HouseholdCard } from '@/components/household/household-card';
import { WhoLeftBanner } from '@/components/household/who-left-banner';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { APP_NAME } from '@/constants/brand';
import { isOptionalKit } from '@/domain/enums';
import { findKit, getNextAction } from '@/domain/overview';
import { useLocalizer } from '@/hooks/use-localizer';
import { useOverview } from '@/hooks/use-stores';

import { ActionCard } from './action-card';
import { AutonomyCard } from './autonomy-card';
import { KitRings } from './kit-rings';

export function HomeScreen(): ReactNode {
  const { t } = useLocalizer();
  const overview = useOverview();
  const homeKit = findKit(overview, 'home');
  // After an erase, this screen renders once more before onboarding replaces it.
  if (!homeKit) return null;
  const emergencyButton = (
    <Button
      variant="destructiveSubtle"
      size="small"
      icon={Siren}
      label={t('common.emergency')}
      onPress={() => router.navigate('/emergency')}
    />
  );
  return (
    <Screen kind="tab" title={APP_NAME} headerAction={emergencyButton}>
      <WhoLeftBanner
        action={{
          label: t('target.changeHousehold'),
          onPress: () => router.navigate('/household'),
        }}
      />
      <AutonomyCard homeKit={homeKit} />
      <ActionCard action={getNextAction(overview)} homeKit={homeKit} />
      <KitRings
        kits={overview.kits.filter(
          ({ kit, entries }) => entries.length > 0 || !isOptionalKit(kit.type)
        )}
      />
      {overview.isCheckDue && getNextAction(overview) !== 'checkDue' && (
        <ActionCard action="checkDue" homeKit={homeKit} />
      )}
      <HouseholdCard />
    </Screen>
  );
}
