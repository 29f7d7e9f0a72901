import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenSectionList, type ListSection } from '@/components/layout/screen-section-list';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import type { DatedStock } from '@/domain/expiry';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLocalizer } from '@/hooks/use-localizer';
import { getFullStockName } from '@/i18n/item-labels';
import { joinLabels } from '@/i18n/join-labels';

import { ExpiryBadge } from './expiry-badge';
import { ReplaceSheet } from './replace-sheet';

function DatedStockRow({
  stock,
  onReplace,
}: {
  stock: DatedStock;
  onReplace: () => void;
}): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const isLargeText = useIsLargeText();
  const { item, kit, expiry } = stock;
  const name = getFullStockName(stock, localizer);
  return (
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
  );
}

type DatedStockListProps = {
  sections: readonly ListSection<DatedStock>[];
  header: ReactElement;
  footer?: ReactElement;
};

/** Dated stock across kits, each row with a Replace action. */
export function DatedStockList({ sections, header, footer }: DatedStockListProps): ReactNode {
  const [stockToReplace, setStockToReplace] = useState<DatedStock | null>(null);
  return (
    <>
      <ScreenSectionList
        sections={sections.map(({ title, records }) => ({
          title,
          records: records.map((stock) => ({ key: stock.item.id, stock })),
        }))}
        renderRecord={({ stock }) => (
          <DatedStockRow stock={stock} onReplace={() => setStockToReplace(stock)} />
        )}
        header={header}
        footer={footer}
      />
      {stockToReplace && (
        <ReplaceSheet stock={stockToReplace} onClose={() => setStockToReplace(null)} />
      )}
    </>
  );
}
