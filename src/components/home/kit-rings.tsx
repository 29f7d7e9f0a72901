import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Ring } from '@/components/ui/ring';
import { Text } from '@/components/ui/text';
import type { KitSummary } from '@/domain/kit-summary';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLocalizer } from '@/hooks/use-localizer';
import { useLongestWordWidth } from '@/hooks/use-longest-word-width';
import { describeReadyCount } from '@/i18n/kit-labels';
import { mergeClasses } from '@/lib/class-names';

// In points: the screen's padding, the gap, and the padding of two cards.
const WIDTH_OUTSIDE_NAMES = 80;

export function KitRings({ kits }: { kits: readonly KitSummary[] }): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const isLargeText = useIsLargeText();
  const names = kits.map(({ kit }) => t(`kits.names.${kit.type}`));
  const columnWidth = (useWindowDimensions().width - WIDTH_OUTSIDE_NAMES) / 2;
  const hasTwoColumns = useLongestWordWidth(names, 'body') <= columnWidth && !isLargeText;
  // A long name gets a full-width row, with the ring beside it unless the text is enlarged.
  const isRingBeside = !hasTwoColumns && !isLargeText;
  const textClasses = isRingBeside ? undefined : 'max-w-full text-center';
  return (
    <View className="flex-row flex-wrap gap-3">
      {kits.map((summary, index) => {
        const { kit, percent } = summary;
        const readyCount = describeReadyCount(summary, localizer);
        return (
          <Pressable
            key={kit.id}
            role="button"
            aria-label={`${names[index]}, ${format.percent(percent)}, ${readyCount}`}
            onPress={() => router.navigate(`/kit/${kit.type}`)}
            className={mergeClasses(
              'border-border bg-card grow items-center rounded-xl border py-3.5 active:opacity-70',
              hasTwoColumns ? 'w-2/5' : 'w-full',
              isRingBeside ? 'flex-row gap-3 px-3.5' : 'gap-2 px-2'
            )}>
            <Ring percent={percent} size={isRingBeside ? 'small' : 'large'} />
            <View className={isRingBeside ? 'flex-1' : 'w-full items-center'}>
              <Text weight="semibold" className={textClasses}>
                {names[index]}
              </Text>
              <Text variant="secondary" className={textClasses}>
                {readyCount}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
