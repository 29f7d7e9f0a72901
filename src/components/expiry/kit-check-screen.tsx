import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HouseholdCard } from '@/components/household/household-card';
import { PremiumGate } from '@/components/layout/premium-gate';
import { Screen } from '@/components/layout/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { addCalendarDays } from '@/domain/calendar-date';
import { KIT_CHECK_INTERVAL_DAYS, listStockExpiringBy } from '@/domain/expiry';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActions, useOverview } from '@/hooks/use-stores';
import { goBack } from '@/lib/navigation';

import { DatedStockList } from './dated-stock-list';

function KitCheck(): ReactNode {
  const { t, format } = useLocalizer();
  const { data, kits, today, missingCount } = useOverview();
  const { markKitsChecked } = useActions();
  const { lastCheckAt } = data.settings;
  const nextCheckDate = addCalendarDays(today, KIT_CHECK_INTERVAL_DAYS);
  const expiringStock = listStockExpiringBy(kits, nextCheckDate);

  const isCheckedToday = lastCheckAt === today;
  const date = format.date(nextCheckDate);

  const header = (
    <View className="gap-3">
      <View>
        <Text tone="muted">{t('kitCheck.introduction')}</Text>
        {lastCheckAt !== null && !isCheckedToday && (
          <Text tone="muted">{t('kitCheck.lastChecked', { date: format.date(lastCheckAt) })}</Text>
        )}
      </View>
      <Section title={t('kitCheck.household')}>
        <HouseholdCard />
      </Section>
    </View>
  );
  const footer = (
    <View className="gap-3 pt-3">
      {expiringStock.length === 0 && (
        <Section title={t('kitCheck.expiring')}>
          <ListCard>
            <ListRow icon={CircleCheck} title={t('kitCheck.nothingExpires', { date })} />
          </ListCard>
        </Section>
      )}
      <Section title={t('kitCheck.missing')}>
        <ListCard>
          {missingCount === 0 ? (
            <ListRow icon={CircleCheck} title={t('kits.completeTitle')} />
          ) : (
            <ListRow
              icon={ShoppingBasket}
              iconTone="warning"
              title={t('home.missing', { count: missingCount })}
              description={t('home.openShopping')}
              onPress={() => router.navigate('/shopping')}
            />
          )}
        </ListCard>
      </Section>
      {!isCheckedToday && <Text variant="secondary">{t('kitCheck.nextCheck', { date })}</Text>}
    </View>
  );

  const action = isCheckedToday ? (
    <>
      <Banner
        isAlert
        tone="primary"
        icon={CircleCheck}
        title={t('kitCheck.checked')}
        message={t('kitCheck.checkedMessage', { date })}
      />
      <Button label={t('common.done')} onPress={goBack} />
    </>
  ) : (
    <Button label={t('kitCheck.markChecked')} onPress={() => markKitsChecked()} />
  );

  return (
    <Screen title={t('kitCheck.title')} isScrollable={false} footer={action}>
      <DatedStockList
        sections={[{ title: t('kitCheck.expiring'), records: expiringStock }]}
        header={header}
        footer={footer}
      />
    </Screen>
  );
}

export function KitCheckScreen(): ReactNode {
  const { t } = useLocalizer();
  return (
    <PremiumGate title={t('kitCheck.title')} description={t('locked.expiry')}>
      <KitCheck />
    </PremiumGate>
  );
}
