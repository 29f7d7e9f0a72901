import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { LockedScreen } from '@/components/layout/premium-gate';
import { Screen } from '@/components/layout/screen';
import { ScreenList } from '@/components/layout/screen-list';
import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { isOptionalKit, KIT_TYPES } from '@/domain/enums';
import type { KitSummary } from '@/domain/kit-summary';
import { findKit } from '@/domain/overview';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActions, useOverview } from '@/hooks/use-stores';

import { KitHeader } from './kit-header';
import { KitRowView } from './kit-row-view';
import { getKitRowKey, getKitRowType, listKitRows, type KitSheet } from './kit-rows';
import { KitSheets } from './kit-sheets';

function KitDetail({ summary }: { summary: KitSummary }): ReactNode {
  const { t } = useLocalizer();
  const [isFiltered, setIsFiltered] = useState(false);
  const [sheet, setSheet] = useState<KitSheet | null>(null);
  const { setHidden } = useActions();
  const { kit, entries, hiddenEntries, percent } = summary;
  const rows = listKitRows(isFiltered ? entries.filter((entry) => !entry.isSatisfied) : entries);
  const addItem = (): void =>
    router.navigate({ pathname: '/item/new', params: { kitType: kit.type } });
  const completeText = { title: t('kits.completeTitle'), message: t('kits.completeMessage') };

  const title = t(`kits.names.${kit.type}`);

  function hideAllItems(): void {
    const itemIds = entries.map(({ item }) => item.id);
    setHidden({ itemIds, hidden: true }, { undoMessage: t('kits.hidden', { name: title }) });
  }

  const header = (
    <>
      <KitHeader
        summary={summary}
        isFiltered={isFiltered}
        onToggleFilter={() => setIsFiltered(!isFiltered)}
        onExplain={() => setSheet({ type: 'readiness' })}
      />
      {percent === 100 && !isFiltered && (
        <Banner tone="primary" icon={CircleCheck} {...completeText} className="mt-1 mb-2" />
      )}
    </>
  );
  const emptyState =
    entries.length === 0 ? (
      <EmptyState
        icon={PackageOpen}
        title={t('kits.emptyTitle')}
        message={t('kits.emptyMessage')}
      />
    ) : (
      <EmptyState icon={CircleCheck} {...completeText} />
    );
  const footer = (
    <View className="gap-2 pt-1">
      <Button
        variant={entries.length === 0 ? 'primary' : 'outline'}
        icon={Plus}
        label={t('kits.addCustomItem')}
        onPress={addItem}
      />
      {hiddenEntries.length > 0 && (
        <Button
          variant="ghost"
          icon={EyeOff}
          label={t('kits.hiddenItems', { number: hiddenEntries.length })}
          onPress={() => setSheet({ type: 'hidden' })}
        />
      )}
      {isOptionalKit(kit.type) && entries.length > 0 && (
        <Button variant="ghost" label={t('kits.hideAll')} onPress={hideAllItems} />
      )}
    </View>
  );

  return (
    <Screen
      title={title}
      headerAction={
        <IconButton icon={Plus} accessibilityLabel={t('kits.addItem')} onPress={addItem} />
      }
      isScrollable={false}>
      <ScreenList
        data={rows}
        keyExtractor={getKitRowKey}
        getItemType={getKitRowType}
        renderItem={({ item }) => (
          <KitRowView row={item} isFiltered={isFiltered} openSheet={setSheet} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={footer}
      />
      {sheet && <KitSheets sheet={sheet} summary={summary} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

export function KitScreen(): ReactNode {
  const { t } = useLocalizer();
  const { type } = useLocalSearchParams<{ type: string }>();
  const summary = findKit(useOverview(), type);
  if (summary) return <KitDetail key={type} summary={summary} />;
  const lockedType = KIT_TYPES.find((kitType) => kitType === type);
  if (!lockedType) return <NotFoundScreen />;
  return <LockedScreen title={t(`kits.names.${lockedType}`)} description={t('locked.kits')} />;
}
