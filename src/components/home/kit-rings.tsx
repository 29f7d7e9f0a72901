import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Ring } from '@/components/ui/ring';
import { Text } from '@/components/ui/text';
import type { KitSummary } from '@/domain/kit-summary';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLocalizer } from '@/hooks/use-localizer';
import { mergeClasses } from '@/lib/class-names';

export function KitRings({ kits }: { kits: readonly KitSummary[] }): ReactNode {
  const { t, format } = useLocalizer();
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row flex-wrap gap-3">
      {kits.map(({ kit, percent, satisfiedCount, entries }) => {
        const name = t(`kits.names.${kit.type}`);
        const readyCount = t('kits.readyCount', { ready: satisfiedCount, total: entries.length });
        return (
          <Pressable
            key={kit.id}
            role="button"
            aria-label={`${name}, ${format.percent(percent)}, ${readyCount}`}
            onPress={() => router.navigate(`/kit/${kit.type}`)}
            className={mergeClasses(
              'border-border bg-card grow items-center rounded-xl border px-2 py-3.5 active:opacity-70',
              isLargeText ? 'w-full' : 'w-2/5'
            )}>
            <Ring percent={percent} size="large" />
            <Text weight="semibold" className="max-w-full pt-2 text-center">
              {name}
            </Text>
            <Text variant="secondary" className="max-w-full text-center">
              {readyCount}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
