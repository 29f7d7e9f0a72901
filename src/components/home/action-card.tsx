import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Droplet from 'lucide-react-native/icons/droplet';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { getTintClasses, Icon, IconTile, type TileTone } from '@/components/ui/icon';
import { RowContent } from '@/components/ui/list-row';
import type { IconComponent } from '@/constants/icons';
import { findEntry, type KitSummary } from '@/domain/kit-summary';
import type { NextAction, Overview } from '@/domain/overview';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLocalizer } from '@/hooks/use-localizer';
import { useOverview } from '@/hooks/use-stores';
import type { Localizer } from '@/i18n/localizer';
import { mergeClasses } from '@/lib/class-names';

type ActionContent = {
  icon: IconComponent;
  tone: TileTone;
  title: string;
  message: string;
  path: string;
};

function describeMissing(
  overview: Overview,
  homeKit: KitSummary,
  { t, format }: Localizer
): ActionContent {
  const water = findEntry(homeKit, 'water');
  const hasStarted = overview.kits.some(({ entries }) =>
    entries.some((entry) => entry.isSatisfied || entry.heldAmount > 0)
  );
  if (water && !hasStarted) {
    const [title, message] = [t('home.firstStepTitle'), t('home.firstStepMessage')];
    return { icon: Droplet, tone: 'primary', title, message, path: '/kit/home' };
  }
  return {
    icon: ShoppingBasket,
    tone: 'warning',
    title: t('home.missing', { count: overview.missingCount }),
    message:
      water && !water.isSatisfied
        ? t('home.startWithWater', { amount: format.shortfall(water.missingAmount, 'volume') })
        : t('home.openShopping'),
    path: '/shopping',
  };
}

function describeAction(
  action: NextAction,
  overview: Overview,
  homeKit: KitSummary,
  localizer: Localizer
): ActionContent {
  const { t } = localizer;
  switch (action) {
    case 'expired':
    case 'expiring':
      return {
        icon: action === 'expired' ? CalendarX : CalendarClock,
        tone: action === 'expired' ? 'destructive' : 'warning',
        title: t(`home.${action}`, { count: overview.expiryReport[action].length }),
        message: t('home.openExpiry'),
        path: '/expiry',
      };
    case 'missing':
      return describeMissing(overview, homeKit, localizer);
    case 'checkDue':
      return {
        icon: ClipboardCheck,
        tone: 'warning',
        title: t('home.checkDue'),
        message: t('home.checkDueMessage'),
        path: '/kit-check',
      };
    case 'allReady':
      return {
        icon: CircleCheck,
        tone: 'primary',
        title: t('home.allReady'),
        message: t('home.allReadyMessage'),
        path: '/kits',
      };
  }
}

type ActionCardProps = { action: NextAction; homeKit: KitSummary };

export function ActionCard({ action, homeKit }: ActionCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  const content = describeAction(action, useOverview(), homeKit, useLocalizer());
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(content.path)}
      className={mergeClasses(
        'flex-row items-center gap-3 rounded-xl p-3.5 active:opacity-70',
        getTintClasses({ tone: content.tone })
      )}>
      {!isLargeText && <IconTile icon={content.icon} tone={content.tone} className="bg-card" />}
      <RowContent title={content.title} description={content.message} isTitleStrong />
      <Icon icon={ChevronRight} tone="muted" size={18} />
    </Pressable>
  );
}
