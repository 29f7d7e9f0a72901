import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Checkbox } from '@/components/ui/checkbox';
import { ListRow } from '@/components/ui/list-row';
import type { Item } from '@/domain/schema';
import { isExpired } from '@/domain/stock';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActions, useAppState } from '@/hooks/use-stores';
import { joinLabels } from '@/i18n/join-labels';

import { ItemDetails } from './item-details';
import type { KitSheet } from './kit-rows';

type TickRowProps = {
  item: Item;
  name: string;
  isSatisfied: boolean;
  isFiltered: boolean;
  openSheet: (sheet: KitSheet) => void;
};

export const TickRow = memo(function TickRow(props: TickRowProps): ReactNode {
  const { item, name, isSatisfied, isFiltered, openSheet } = props;
  const { t, format } = useLocalizer();
  const { setTicked } = useActions();
  const today = useAppState((state) => state.overview.today);

  function changeTick(ticked: boolean): void {
    if (isExpired(item, today)) {
      openSheet({ type: 'replace', itemId: item.id });
      return;
    }
    const undoMessage = isFiltered && ticked ? t('kits.markedReady', { name }) : undefined;
    setTicked({ itemId: item.id, ticked }, { undoMessage });
  }

  const count = item.heldCount > 1 ? `× ${format.number(item.heldCount)}` : null;
  return (
    <View className="flex-row items-center">
      <Checkbox accessibilityLabel={name} isChecked={isSatisfied} onChange={changeTick} />
      <ListRow
        title={name}
        description={joinLabels([count, item.location])}
        onPress={() => router.navigate(`/item/${item.id}`)}
        className="flex-1">
        <ItemDetails item={item} />
      </ListRow>
    </View>
  );
});
