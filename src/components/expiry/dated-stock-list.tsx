import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenList } from '@/components/layout/screen-list';
import { Button } from '@/components/ui/button';
import { CardSegment } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section';
import type { DatedStock } from '@/domain/expiry';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLocalizer } from '@/hooks/use-localizer';
import { joinLabels } from '@/i18n/household-labels';
import { getFullStockName } from '@/i18n/item-labels';

import { ExpiryBadge } from './expiry-badge';
import { ReplaceSheet } from './replace-sheet';

type StockSection = { title: string; stock: readonly DatedStock[] };

type Row = { stock: DatedStock; sectionTitle: string | null; isLast: boolean };

function DatedStockRow({ row, onReplace }: { row: Row; onReplace: () => void }): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const isLargeText = useIsLargeText();
  const { item, kit, expiry } = row.stock;
  const name = getFullStockName(row.stock, localizer);
  return (
    <View className={row.isLast ? 'pb-3' : undefined}>
      {row.sectionTitle !== null && <SectionHeader title={row.sectionTitle} />}
      <CardSegment isFirst={row.sectionTitle !== null} isLast={row.isLast}>
        <View className={isLargeText ? 'pb-3' : 'flex-row items-center gap-2'}>
          <ListRow
            title={name}
            description={joinLabels([t(`kits.names.${kit.type}`), item.location])}
            trailing={false}
            onPress={() => router.navigate(`/item/${item.id}`)}
            className={isLargeText ? undefined : 'flex-1'}>
            <ExpiryBadge expiry={expiry} />
          </ListRow>
          <Button
            variant="outline"
            size="small"
            label={t('expiry.replace')}
            accessibilityLabel={t('expiry.replaceTitle', { name })}
            onPress={onReplace}
          />
        </View>
      </CardSegment>
    </View>
  );
}

type DatedStockListProps = {
  sections: readonly StockSection[];
  emptyState: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
};

/** Dated stock across kits, each row with a Replace action. Empty sections are left out. */
export function DatedStockList({
  sections,
  emptyState,
  header,
  footer,
}: DatedStockListProps): ReactNode {
  const [stockToReplace, setStockToReplace] = useState<DatedStock | null>(null);
  const rows = sections.flatMap(({ title, stock }) =>
    stock.map((datedStock, index): Row => ({
      stock: datedStock,
      sectionTitle: index === 0 ? title : null,
      isLast: index === stock.length - 1,
    }))
  );
  return (
    <>
      <ScreenList
        data={rows}
        keyExtractor={(row) => row.stock.item.id}
        renderItem={({ item }) => (
          <DatedStockRow row={item} onReplace={() => setStockToReplace(item.stock)} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={footer}
      />
      {stockToReplace && (
        <ReplaceSheet stock={stockToReplace} onClose={() => setStockToReplace(null)} />
      )}
    </>
  );
}
