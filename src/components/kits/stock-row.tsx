import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { Stepper } from '@/components/ui/stepper';
import { toAmount, type Measure } from '@/domain/amount';
import { findStock } from '@/domain/kit-summary';
import { MAX_HELD_COUNT } from '@/domain/limits';
import type { Item } from '@/domain/schema';
import { calculateStockAmount, isExpired, isSinglePiece } from '@/domain/stock';
import { useLocalizer } from '@/hooks/use-localizer';
import { useStores } from '@/hooks/use-stores';
import { getStockName } from '@/i18n/item-labels';
import { joinLabels } from '@/i18n/join-labels';

import { ItemDetails } from './item-details';
import type { KitSheet } from './kit-rows';

type StockRowProps = {
  item: Item;
  measure: Measure;
  entryName: string;
  fullName: string;
  isFiltered: boolean;
  openSheet: (sheet: KitSheet) => void;
};

/** One size, location or date of a quantity item. */
export const StockRow = memo(function StockRow(props: StockRowProps): ReactNode {
  const { item, measure, entryName, fullName, isFiltered, openSheet } = props;
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { appStore, actions } = useStores();

  function changeCount(heldCount: number): void {
    // Read on demand: a subscription would render every row again after each step.
    const { kits, today } = appStore.getState().overview;
    if (heldCount > item.heldCount && isExpired(item, today)) {
      openSheet({ type: 'replace', itemId: item.id, heldCount: heldCount - item.heldCount });
      return;
    }
    const addedAmount = calculateStockAmount({ ...item, heldCount }) - calculateStockAmount(item);
    const missingAmount = findStock(kits, item.id)?.entry.missingAmount ?? 0;
    let undoMessage: string | undefined;
    if (heldCount === 0) undoMessage = t('kits.emptied', { name: fullName });
    else if (isFiltered && addedAmount >= missingAmount) {
      undoMessage = t('kits.markedReady', { name: entryName });
    }
    actions.setHeldCount({ itemId: item.id, heldCount }, { undoMessage });
  }

  const total =
    item.heldCount > 0 && !isSinglePiece(item)
      ? format.amount(calculateStockAmount(item), measure)
      : null;
  const packEnergy =
    item.heldCount === 0 && measure === 'energy'
      ? t('stock.each', {
          amount: format.amount(toAmount(item.unitSize), measure),
        })
      : null;
  return (
    <Stepper
      // The list recycles rows; the key keeps typed text with its own item.
      key={item.id}
      title={getStockName(item, measure, localizer)}
      description={joinLabels([item.location, total, packEnergy])}
      accessibilityLabel={fullName}
      min={0}
      max={MAX_HELD_COUNT}
      value={item.heldCount}
      onChange={changeCount}
      onPressTitle={() => router.navigate(`/item/${item.id}`)}>
      {(item.note !== '' || item.expiry !== null) && <ItemDetails item={item} />}
    </Stepper>
  );
});
