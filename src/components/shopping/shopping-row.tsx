import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Checkbox } from '@/components/ui/checkbox';
import { Icon } from '@/components/ui/icon';
import { ROW_CLASSES } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { ShoppingLine } from '@/domain/shopping-list';
import { useLocalizer } from '@/hooks/use-localizer';
import { joinLabels } from '@/i18n/household-labels';
import { getEntryName } from '@/i18n/item-labels';
import { mergeClasses } from '@/lib/class-names';

import {
  describeFoodPack,
  describeOutcome,
  describeShares,
  describeTotal,
} from './shopping-labels';

type ShoppingRowProps = {
  line: ShoppingLine;
  onMarkBought: (line: ShoppingLine) => void;
  onOpen: (line: ShoppingLine) => void;
};

export function ShoppingRow({ line, onMarkBought, onOpen }: ShoppingRowProps): ReactNode {
  const localizer = useLocalizer();
  const name = getEntryName(line.entry, localizer);
  const shares = describeShares(line, localizer);
  const details = [
    describeFoodPack(line, localizer),
    ...(line.packItem ? shares : [joinLabels(shares)]),
  ];
  const outcome = describeOutcome(line, localizer);
  return (
    <View className="flex-row gap-1">
      <Checkbox
        accessibilityLabel={localizer.t('shopping.markNamedBought', { name })}
        isChecked={false}
        onChange={() => onMarkBought(line)}
      />
      <Pressable
        role="button"
        onPress={() => onOpen(line)}
        className={mergeClasses(ROW_CLASSES, 'flex-1 gap-2 active:opacity-60')}>
        <View className="flex-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text className="shrink">{name}</Text>
            <Text weight="semibold" className="shrink tabular-nums">
              {describeTotal(line, localizer)}
            </Text>
          </View>
          <Text variant="secondary">{details.filter(Boolean).join('\n')}</Text>
          {outcome && (
            <Text variant="secondary" tone="primary" weight="semibold" className="pt-1">
              {outcome}
            </Text>
          )}
        </View>
        <Icon icon={ChevronRight} tone="muted" size={18} />
      </Pressable>
    </View>
  );
}
