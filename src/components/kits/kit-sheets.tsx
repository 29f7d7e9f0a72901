import type { ReactNode } from 'react';

import { ReplaceSheet } from '@/components/expiry/replace-sheet';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Formula } from '@/components/ui/formula';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { findStock, type KitSummary } from '@/domain/kit-summary';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActions } from '@/hooks/use-stores';
import { getEntryName } from '@/i18n/item-labels';

import type { KitSheet } from './kit-rows';
import { TargetSheet } from './target-sheet';

type KitSheetProps = { summary: KitSummary; onClose: () => void };

function ReadinessSheet({ summary, onClose }: KitSheetProps): ReactNode {
  const { t, format } = useLocalizer();
  const percent = format.percent(summary.percent);
  const lines = [
    { label: t('kits.readyItems'), value: format.number(summary.satisfiedCount) },
    { label: t('kits.allItems'), value: `÷ ${format.number(summary.entries.length)}` },
  ];
  return (
    <Sheet title={t('kits.readinessTitle', { percent })} onClose={onClose}>
      <Formula lines={lines} result={{ label: t('kits.readiness'), value: percent }} />
      <Text variant="secondary">{t('kits.readinessExplanation')}</Text>
      <Text variant="secondary">{t(`kits.coverage.${summary.kit.type}`)}</Text>
    </Sheet>
  );
}

function HiddenItemsSheet({ summary: { hiddenEntries }, onClose }: KitSheetProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { setHidden } = useActions();

  function unhideItems(itemIds: readonly string[]): void {
    setHidden({ itemIds, hidden: false });
    if (itemIds.length === hiddenEntries.length) onClose();
  }

  return (
    <Sheet title={t('kits.hiddenItems', { number: hiddenEntries.length })} onClose={onClose}>
      {hiddenEntries.length > 1 && (
        <Button
          variant="outline"
          label={t('kits.unhideAll')}
          onPress={() => unhideItems(hiddenEntries.map(({ item }) => item.id))}
        />
      )}
      <ListCard>
        {hiddenEntries.map((entry) => {
          const name = getEntryName(entry, localizer);
          return (
            <ListRow
              key={entry.item.id}
              title={name}
              className="py-1"
              trailing={
                <Button
                  variant="link"
                  size="small"
                  label={t('kits.unhide')}
                  accessibilityLabel={`${t('kits.unhide')}: ${name}`}
                  onPress={() => unhideItems([entry.item.id])}
                  className="-mr-3 max-w-1/2"
                />
              }
            />
          );
        })}
      </ListCard>
    </Sheet>
  );
}

export function KitSheets({ sheet, ...props }: KitSheetProps & { sheet: KitSheet }): ReactNode {
  if (sheet.type === 'readiness') return <ReadinessSheet {...props} />;
  if (sheet.type === 'hidden') return <HiddenItemsSheet {...props} />;
  const stock = findStock([props.summary], sheet.itemId);
  if (!stock) return null;
  if (sheet.type === 'replace') {
    return <ReplaceSheet stock={stock} heldCount={sheet.heldCount} onClose={props.onClose} />;
  }
  const { entry } = stock;
  return entry.target && <TargetSheet {...props} entry={entry} target={entry.target} />;
}
