import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { toAmount } from '@/domain/amount';
import { useLocalizer } from '@/hooks/use-localizer';
import { useOverview } from '@/hooks/use-stores';
import { describePeople } from '@/i18n/household-labels';
import { joinLabels } from '@/i18n/join-labels';

/** The household in one row, which opens it. */
export function HouseholdCard(): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { household, pets, settings } = useOverview().data;
  return (
    <ListCard>
      <ListRow
        icon={Users}
        title={describePeople(household, pets.length, localizer)}
        description={joinLabels([
          t('units.days', { count: household.durationDays }),
          t('home.waterEach', { amount: format.amount(toAmount(settings.waterLevel), 'volume') }),
        ])}
        onPress={() => router.navigate('/household')}
      />
    </ListCard>
  );
}
