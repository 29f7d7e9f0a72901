import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Checkbox } from '@/components/ui/checkbox';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ShoppingLine } from '@/domain/shopping-list';
import { useLocalizer } from '@/hooks/use-localizer';
import { getEntryName } from '@/i18n/item-labels';
import { joinLabels } from '@/i18n/join-labels';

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
  const isInPacks = line.packItem !== null && line.packItem.unitKind !== 'pcs';
  const details = [
    describeFoodPack(line, localizer),
    ...(isInPacks ? shares : [joinLabels(shares)]),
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
        className="min-h-15 flex-1 justify-center py-2.5 active:opacity-60">
        <View className="flex-row items-center gap-1.5">
          <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
            <Text className="shrink">{name}</Text>
            <Text weight="semibold" className="shrink tabular-nums">
              {describeTotal(line, localizer)}
            </Text>
          </View>
          <Icon icon={ChevronRight} tone="muted" size={18} />
        </View>
        <Text variant="secondary">{details.filter(Boolean).join('\n')}</Text>
        {outcome && (
          <Text variant="secondary" tone="primary" weight="semibold" className="pt-1">
            {outcome}
          </Text>
        )}
      </Pressable>
    </View>
  );
}
