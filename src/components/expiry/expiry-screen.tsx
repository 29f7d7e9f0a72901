import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';

import { PremiumGate } from '@/components/layout/premium-gate';
import { Screen } from '@/components/layout/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { LAST_CALENDAR_DATE } from '@/domain/calendar-date';
import { listStockExpiringBy } from '@/domain/expiry';
import { useLocalizer } from '@/hooks/use-localizer';
import { useOverview } from '@/hooks/use-stores';

import { DatedStockList } from './dated-stock-list';

export function ExpiryScreen(): ReactNode {
  const { t } = useLocalizer();
  const { kits, expiryReport } = useOverview();
  const { expired, expiring } = expiryReport;
  const datedStock = listStockExpiringBy(kits, LAST_CALENDAR_DATE);
  // All three lists are in date order, so the later stock is what follows the other two.
  const later = datedStock.slice(expired.length + expiring.length);
  return (
    <PremiumGate title={t('expiry.title')} description={t('locked.expiry')}>
      <Screen title={t('expiry.title')} isScrollable={false}>
        <DatedStockList
          sections={[
            { title: t('expiry.expired'), records: expired },
            { title: t('expiry.expiring'), records: expiring },
            { title: t('expiry.later'), records: later },
          ]}
          header={
            <>
              {datedStock.length === 0 && (
                <EmptyState
                  icon={CalendarClock}
                  title={t('expiry.emptyTitle')}
                  message={t('expiry.emptyMessage')}
                />
              )}
            </>
          }
        />
      </Screen>
    </PremiumGate>
  );
}
