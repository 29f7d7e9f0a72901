import BookOpen from 'lucide-react-native/icons/book-open';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { AppMark } from '@/components/ui/app-mark';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { APP_NAME } from '@/constants/brand';
import { useLocalizer } from '@/hooks/use-localizer';
import { useServices } from '@/hooks/use-stores';

const TOPICS = [
  { key: 'privacy', icon: ShieldCheck },
  { key: 'independence', icon: Landmark },
  { key: 'guides', icon: BookOpen },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useLocalizer();
  const { device } = useServices();
  return (
    <Screen title={t('about.title')}>
      <View className="items-center gap-1 py-4">
        <AppMark />
        <Text variant="heading" className="pt-2">
          {APP_NAME}
        </Text>
        <Text variant="secondary">{t('about.version', { version: device.appVersion })}</Text>
      </View>
      <ListCard>
        {TOPICS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            isTitleStrong
            title={t(`about.${key}Title`)}
            description={t(`about.${key}Message`)}
            className="items-start py-3.5"
          />
        ))}
      </ListCard>
    </Screen>
  );
}
