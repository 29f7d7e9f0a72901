import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { Formula } from '@/components/ui/formula';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { forecastAutonomyDrop, GAUGE_SUPPLIES, type Autonomy } from '@/domain/autonomy';
import type { KitSummary } from '@/domain/kit-summary';
import { TARGET_MEASURES } from '@/domain/targets';
import { useLocalizer } from '@/hooks/use-localizer';
import { useOverview } from '@/hooks/use-stores';

type AutonomySheetProps = { homeKit: KitSummary; autonomy: Autonomy; onClose: () => void };

export function AutonomySheet({ homeKit, autonomy, onClose }: AutonomySheetProps): ReactNode {
  const { t, format } = useLocalizer();
  const drop = forecastAutonomyDrop(homeKit, useOverview().today);
  const currentHours = autonomy.hours === null ? '—' : format.hours(autonomy.hours);
  const lines = GAUGE_SUPPLIES.map((supply) => {
    const { heldAmount, dailyAmount, hours } = autonomy[supply];
    const measure = TARGET_MEASURES[supply];
    return {
      label: t(`categories.${supply}`),
      product: t('autonomy.formula', {
        held: format.amount(heldAmount, measure),
        daily: format.amount(dailyAmount, measure),
      }),
      value: format.hours(hours),
    };
  });
  return (
    <Sheet title={t('autonomy.title')} onClose={onClose}>
      <Formula lines={lines} result={{ label: t('autonomy.result'), value: currentHours }} />
      {drop && (
        <Banner
          tone="warning"
          icon={CalendarClock}
          title={t('autonomy.forecast', {
            now: currentHours,
            later: format.hours(drop.hours),
            date: format.date(drop.date),
          })}
          message={t('autonomy.forecastMessage')}
        />
      )}
      <Text variant="secondary">
        {t('autonomy.explanation', { hours: format.hours(autonomy.targetHours) })}
      </Text>
      <Text variant="secondary">{t('autonomy.exclusions')}</Text>
    </Sheet>
  );
}
