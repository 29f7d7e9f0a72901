import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Lock from 'lucide-react-native/icons/lock';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { Badge } from '@/components/ui/badge';
import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow, ROW_CLASSES, RowContent } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { KIT_ICONS } from '@/constants/icons';
import { KIT_TYPES, type KitType } from '@/domain/enums';
import type { KitSummary } from '@/domain/kit-summary';
import { findKit } from '@/domain/overview';
import { useLocalizer } from '@/hooks/use-localizer';
import { useOverview } from '@/hooks/use-stores';
import { describeReadyCount } from '@/i18n/kit-labels';
import { openPaywall } from '@/lib/navigation';

/** `summary` is undefined for a locked kit. */
function KitCard({ type, summary }: { type: KitType; summary: KitSummary | undefined }): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  return (
    <Pressable
      role="button"
      onPress={summary ? () => router.navigate(`/kit/${type}`) : openPaywall}
      className="rounded-xl border border-border bg-card px-3.5 py-1 active:opacity-70">
      <View className={ROW_CLASSES}>
        <RowContent
          icon={KIT_ICONS[type]}
          iconTone={summary ? 'primary' : 'muted'}
          title={t(`kits.names.${type}`)}
          description={t(`kits.purposes.${type}`)}
          isTitleStrong>
          {!summary && (
            <Badge tone="muted" icon={Lock} label={t('common.premium')} className="mt-1" />
          )}
        </RowContent>
        <Icon icon={ChevronRight} tone="muted" size={18} />
      </View>
      {summary && (
        <View className="gap-1.5 pb-3">
          <View className="flex-row justify-between gap-3">
            <Text variant="secondary" className="shrink">
              {describeReadyCount(summary, localizer)}
            </Text>
            <Text variant="secondary" tone="default" weight="semibold" className="tabular-nums">
              {format.percent(summary.percent)}
            </Text>
          </View>
          <ProgressBar fraction={summary.percent / 100} />
        </View>
      )}
    </Pressable>
  );
}

export function KitsScreen(): ReactNode {
  const { t } = useLocalizer();
  const overview = useOverview();
  const { missingCount } = overview;
  const isPremium = overview.data.settings.premium;
  return (
    <Screen kind="tab" title={t('tabs.kits')}>
      {KIT_TYPES.map((type) => (
        <KitCard key={type} type={type} summary={findKit(overview, type)} />
      ))}
      <ListCard>
        <ListRow
          icon={ShoppingBasket}
          title={t('shopping.title')}
          description={
            missingCount > 0 ? t('home.missing', { count: missingCount }) : t('kits.completeTitle')
          }
          onPress={() => router.navigate('/shopping')}
        />
        {isPremium && (
          <ListRow
            icon={CalendarClock}
            title={t('expiry.title')}
            onPress={() => router.navigate('/expiry')}
          />
        )}
        {isPremium && (
          <ListRow
            icon={ClipboardCheck}
            title={t('kitCheck.title')}
            onPress={() => router.navigate('/kit-check')}
          />
        )}
      </ListCard>
    </Screen>
  );
}
