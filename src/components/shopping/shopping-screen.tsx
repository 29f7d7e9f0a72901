import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { ScreenSectionList } from '@/components/layout/screen-section-list';
import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { createShoppingList, isWaterOrFood, type ShoppingLine } from '@/domain/shopping-list';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActions, useOverview, useServices } from '@/hooks/use-stores';
import { getEntryName } from '@/i18n/item-labels';
import { goBack } from '@/lib/navigation';

import { MarkBoughtSheet } from './mark-bought-sheet';
import { formatShoppingText } from './shopping-labels';
import { ShoppingRow } from './shopping-row';

export function ShoppingScreen(): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { shareSheet } = useServices();
  const { kits, missingCount } = useOverview();
  const { markLineBought } = useActions();
  const [openLine, setOpenLine] = useState<ShoppingLine | null>(null);
  const [hasShareFailed, setHasShareFailed] = useState(false);
  const lines = createShoppingList(kits);

  function markBought(line: ShoppingLine): void {
    const undoMessage = t('shopping.bought', { name: getEntryName(line.entry, localizer) });
    markLineBought(line, { undoMessage });
    setOpenLine(null);
  }

  function shareList(): void {
    setHasShareFailed(false);
    shareSheet.shareText(formatShoppingText(lines, localizer)).catch(() => setHasShareFailed(true));
  }

  if (lines.length === 0) {
    return (
      <Screen title={t('shopping.title')}>
        <EmptyState
          icon={CircleCheck}
          title={t('shopping.doneTitle')}
          message={t('shopping.doneMessage')}>
          <Button label={t('common.done')} onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }

  const sections = [
    { title: t('shopping.waterAndFood'), records: lines.filter(isWaterOrFood) },
    { title: t('shopping.otherItems'), records: lines.filter((line) => !isWaterOrFood(line)) },
  ];
  const header = (
    <View className="gap-1 px-0.5">
      <Text role="heading" variant="heading">
        {t('home.missing', { count: missingCount })}
      </Text>
      <Text variant="secondary">{t('shopping.hint')}</Text>
    </View>
  );
  return (
    <Screen
      title={t('shopping.title')}
      headerAction={
        <IconButton icon={Share2} accessibilityLabel={t('common.share')} onPress={shareList} />
      }
      isScrollable={false}>
      {hasShareFailed && (
        <Banner
          isAlert
          tone="destructive"
          message={t('shopping.shareFailed')}
          className="mx-4 mb-2"
        />
      )}
      <ScreenSectionList
        sections={sections}
        header={header}
        renderRecord={(line) => (
          <ShoppingRow line={line} onMarkBought={markBought} onOpen={setOpenLine} />
        )}
      />
      {openLine && (
        <MarkBoughtSheet
          line={openLine}
          onMarkBought={markBought}
          onClose={() => setOpenLine(null)}
        />
      )}
    </Screen>
  );
}
