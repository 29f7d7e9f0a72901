import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { listSurplusCategories } from '@/domain/people';
import { useLocalizer } from '@/hooks/use-localizer';
import { useOverview } from '@/hooks/use-stores';
import { describePeople } from '@/i18n/household-labels';

/** Asks who left when the counts were lowered while premium was absent. */
export function WhoLeftBanner({
  action,
}: {
  action: { label: string; onPress: () => void };
}): ReactNode {
  const localizer = useLocalizer();
  const { data } = useOverview();
  if (listSurplusCategories(data).length === 0) return null;
  const { t } = localizer;
  return (
    <Banner
      tone="warning"
      icon={Users}
      title={t('household.whoLeftTitle')}
      message={t('household.whoLeftMessage', {
        people: describePeople(data.household, 0, localizer),
      })}
      action={action}
    />
  );
}
