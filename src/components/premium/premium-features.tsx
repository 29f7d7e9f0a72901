import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Printer from 'lucide-react-native/icons/printer';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowContent } from '@/components/ui/list-row';
import { useLocalizer } from '@/hooks/use-localizer';

const FEATURES = [
  { key: 'kits', icon: Car },
  { key: 'duration', icon: CalendarRange },
  { key: 'members', icon: PawPrint },
  { key: 'reminders', icon: CalendarClock },
  { key: 'plan', icon: ClipboardList },
  { key: 'photos', icon: Camera },
  { key: 'notes', icon: StickyNote },
  { key: 'pdf', icon: Printer },
] as const;

export function PremiumFeatures(): ReactNode {
  const { t } = useLocalizer();
  return (
    <View className="gap-3">
      {FEATURES.map(({ key, icon }) => (
        <View key={key} accessible className="flex-row items-center gap-3">
          <RowContent
            icon={icon}
            title={t(`paywall.features.${key}.title`)}
            description={t(`paywall.features.${key}.description`)}
            isTitleStrong
          />
        </View>
      ))}
    </View>
  );
}
