import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useLocalizer } from '@/hooks/use-localizer';

import type { KitSheet } from './kit-rows';

const LINE_CLASSES = 'flex-row flex-wrap items-center justify-between gap-x-3';

type TargetRowProps = {
  itemId: string;
  name: string;
  progress: string;
  fraction: number;
  /** Formatted amounts; null when nothing is missing or expired. */
  missing: string | null;
  expired: string | null;
  openSheet: (sheet: KitSheet) => void;
};

/** A quantity item's total against its target. The whole row opens the explanation. */
export const TargetRow = memo(function TargetRow(props: TargetRowProps): ReactNode {
  const { t } = useLocalizer();
  const { itemId, name, progress, fraction, missing, expired, openSheet } = props;
  const tone = missing === null ? 'primary' : 'warning';
  return (
    <Pressable
      role="button"
      onPress={() => openSheet({ type: 'target', itemId })}
      className="gap-2 py-3.5 active:opacity-60">
      <View className={LINE_CLASSES}>
        <Text weight="semibold" className="shrink">
          {name}
        </Text>
        <Text className="shrink tabular-nums">{progress}</Text>
      </View>
      <ProgressBar fraction={fraction} tone={tone} />
      <View className={LINE_CLASSES}>
        <Text variant="secondary" tone={tone} weight="semibold" className="shrink">
          {missing === null ? t('kits.ready') : t('kits.amountMissing', { amount: missing })}
        </Text>
        <Text variant="secondary" tone="primary" weight="semibold" className="shrink">
          {t('kits.why')}
        </Text>
      </View>
      {expired !== null && (
        <Text variant="secondary" tone="destructive" weight="semibold">
          {t('kits.amountExpired', { amount: expired })}
        </Text>
      )}
    </Pressable>
  );
});
