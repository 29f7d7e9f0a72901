import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import type { CalendarDate } from '@/domain/calendar-date';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppState } from '@/hooks/use-stores';
import { describeExpiry } from '@/i18n/item-labels';

/** A badge for an expired or expiring date, and quiet text for a later one. */
export function ExpiryBadge({ expiry }: { expiry: CalendarDate }): ReactNode {
  const today = useAppState((state) => state.overview.today);
  const { text, status } = describeExpiry(expiry, today, useLocalizer());
  if (status === 'good') return <Text variant="secondary">{text}</Text>;
  return (
    <Badge label={text} tone={status === 'expired' ? 'destructive' : 'warning'} className="mt-1" />
  );
}
