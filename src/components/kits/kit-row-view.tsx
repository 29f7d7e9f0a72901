import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AddRow } from '@/components/ui/add-row';
import { CardSegment } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section';
import type { Measure } from '@/domain/amount';
import { useLocalizer } from '@/hooks/use-localizer';
import { getEntryName, getFullStockName } from '@/i18n/item-labels';
import type { Localizer } from '@/i18n/localizer';

import type { CardRowContent, KitRow, KitSheet } from './kit-rows';
import { StockRow } from './stock-row';
import { TargetRow } from './target-row';
import { TickRow } from './tick-row';

const ADD_LABEL_KEYS = {
  volume: 'kits.addSize',
  energy: 'kits.addFood',
  days: 'kits.addPack',
  pieces: 'kits.addPack',
} as const satisfies Record<Measure, string>;

type AddStockRowProps = { parentItemId: string; name: string; measure: Measure };

const AddStockRow = memo(function AddStockRow({
  parentItemId,
  name,
  measure,
}: AddStockRowProps): ReactNode {
  const label = useLocalizer().t(ADD_LABEL_KEYS[measure]);
  return (
    <AddRow
      label={label}
      accessibilityLabel={`${label}: ${name}`}
      onPress={() => router.navigate({ pathname: '/item/new', params: { parentItemId } })}
    />
  );
});

type RowOptions = { isFiltered: boolean; openSheet: (sheet: KitSheet) => void };

// Rows take primitives and stored items only. Entries are derived anew after every change, and
// passing one would render every visible row again.
function renderCardRow(row: CardRowContent, options: RowOptions, localizer: Localizer): ReactNode {
  const { format } = localizer;
  const { entry } = row;
  const name = getEntryName(entry, localizer);
  switch (row.type) {
    case 'tick':
      return <TickRow item={entry.item} name={name} isSatisfied={entry.isSatisfied} {...options} />;
    case 'target': {
      const { measure, amount } = row.target;
      return (
        <TargetRow
          itemId={entry.item.id}
          name={name}
          progress={format.progress(entry.heldAmount, row.target)}
          fraction={entry.heldAmount / amount}
          missing={entry.isSatisfied ? null : format.shortfall(entry.missingAmount, measure)}
          expired={entry.expiredAmount > 0 ? format.amount(entry.expiredAmount, measure) : null}
          openSheet={options.openSheet}
        />
      );
    }
    case 'stock':
      return (
        <StockRow
          item={row.item}
          measure={row.target.measure}
          entryName={name}
          fullName={getFullStockName(row, localizer)}
          {...options}
        />
      );
    case 'addStock':
      return <AddStockRow parentItemId={entry.item.id} name={name} measure={row.target.measure} />;
  }
}

export function KitRowView({ row, ...options }: RowOptions & { row: KitRow }): ReactNode {
  const localizer = useLocalizer();
  if (row.type === 'category')
    return <SectionHeader title={localizer.t(`categories.${row.category}`)} />;
  return (
    <View className={row.isLast ? 'pb-3' : undefined}>
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        {renderCardRow(row.content, options, localizer)}
      </CardSegment>
    </View>
  );
}
