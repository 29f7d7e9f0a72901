import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Formula } from '@/components/ui/formula';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { KitEntry, KitSummary } from '@/domain/kit-summary';
import { findPacksToBuy } from '@/domain/shopping-list';
import type { Target } from '@/domain/targets';
import { useLocalizer } from '@/hooks/use-localizer';
import { useOverview } from '@/hooks/use-stores';
import { describePacks } from '@/i18n/item-labels';
import { describeTarget, getTargetNote } from '@/i18n/target-labels';

type TargetSheetProps = {
  summary: KitSummary;
  entry: KitEntry;
  target: Target;
  onClose: () => void;
};

/** "Why this number?": the target's formula with the household's values filled in. */
export function TargetSheet({ summary, entry, target, onClose }: TargetSheetProps): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { coverage, kit } = summary;
  const amount = format.target(target);
  const note = getTargetNote(target, coverage, localizer);
  const purchase = findPacksToBuy(useOverview().kits, entry.item.id);
  return (
    <Sheet title={t('target.title', { amount })} onClose={onClose}>
      <Formula
        lines={describeTarget(target, coverage, localizer)}
        result={{ label: t('target.target'), value: amount }}
      />
      <Banner
        tone="muted"
        message={t('target.held', { amount: format.amount(entry.heldAmount, target.measure) })}>
        {purchase && (
          <Text variant="secondary" tone="default" weight="semibold">
            {t('target.toBuy', {
              packs: describePacks(
                purchase.packCount,
                purchase.packItem,
                target.measure,
                localizer
              ),
            })}
          </Text>
        )}
      </Banner>
      {note && <Text variant="secondary">{note}</Text>}
      {kit.type !== 'home' && <Text variant="secondary">{t(`kits.coverage.${kit.type}`)}</Text>}
      {kit.type !== 'work' && (
        <Button
          variant="outline"
          label={t('target.changeHousehold')}
          onPress={() => {
            onClose();
            router.navigate('/household');
          }}
        />
      )}
    </Sheet>
  );
}
