import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon, IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useLongestWordWidth } from '@/hooks/use-longest-word-width';
import { mergeClasses } from '@/lib/class-names';

import { openGuide, useGuides } from './use-guides';

// In points.
const WIDTH_OUTSIDE_TILES = 40;
const TILE_PADDING_WIDTH = 22;
const ICON_TILE_WIDTH = 50;

type GridLayout = 'iconBeside' | 'iconAbove' | 'singleColumn';

/** The most compact layout in which no word of `titles` breaks, in any language or text size. */
function useGridLayout(titles: readonly string[]): GridLayout {
  const { width } = useWindowDimensions();
  const wordWidth = useLongestWordWidth(titles, 'secondary');
  const contentWidth = (width - WIDTH_OUTSIDE_TILES) / 2 - TILE_PADDING_WIDTH;
  if (wordWidth + ICON_TILE_WIDTH <= contentWidth) return 'iconBeside';
  return wordWidth <= contentWidth ? 'iconAbove' : 'singleColumn';
}

export function HazardGrid(): ReactNode {
  const { hazardGuides } = useGuides();
  const layout = useGridLayout(hazardGuides.map(({ title }) => title));
  const isIconAbove = layout === 'iconAbove';
  return (
    <View className="flex-row flex-wrap gap-2">
      {hazardGuides.map((guide) => (
        <Pressable
          key={guide.id}
          role="button"
          onPress={() => openGuide(guide)}
          className={mergeClasses(
            'border-border bg-card min-h-15 grow items-center rounded-xl border p-2.5 active:opacity-60',
            layout === 'singleColumn' ? 'basis-full' : 'basis-2/5',
            isIconAbove ? 'justify-center gap-1' : 'flex-row gap-2.5'
          )}>
          {isIconAbove ? (
            <Icon icon={guide.icon} tone={guide.tone} size={22} />
          ) : (
            <IconTile icon={guide.icon} tone={guide.tone} />
          )}
          <Text
            variant="secondary"
            tone="default"
            weight="semibold"
            className={isIconAbove ? 'text-center' : 'flex-1'}>
            {guide.title}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
