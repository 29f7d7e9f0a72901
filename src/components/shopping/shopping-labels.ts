import { toAmount } from '@/domain/amount';
import { calculateAutonomyGain, countLinePacks, type ShoppingLine } from '@/domain/shopping-list';
import { describePacks, getEntryName, getStockName } from '@/i18n/item-labels';
import { joinLabels } from '@/i18n/join-labels';
import type { Localizer } from '@/i18n/localizer';

function describePackCount(
  { entry, packItem }: ShoppingLine,
  packCount: number,
  localizer: Localizer
): string {
  return packItem && entry.target
    ? describePacks(packCount, packItem, entry.target.measure, localizer)
    : localizer.format.number(packCount);
}

/** What to buy for all kits together: "30 × 1.5 L", "6 days" or "2". */
export function describeTotal(line: ShoppingLine, localizer: Localizer): string {
  return describePackCount(line, countLinePacks(line), localizer);
}

/** Which food the packs are, since a weight alone does not say. Empty for other supplies. */
export function describeFoodPack({ packItem }: ShoppingLine, localizer: Localizer): string {
  if (packItem?.unitKind !== 'kcal') return '';
  const { t, format } = localizer;
  const isNamed = packItem.name !== '' || packItem.presetKey !== null;
  const amount = format.amount(toAmount(packItem.unitSize), 'energy');
  return joinLabels([
    isNamed ? getStockName(packItem, 'energy', localizer) : null,
    packItem.netWeightGrams === null ? null : t('stock.each', { amount }),
  ]);
}

/** One label per kit. It has the kit's amount where that is not obvious from the total. */
export function describeShares(line: ShoppingLine, localizer: Localizer): string[] {
  const hasAmounts = line.packItem !== null && line.shares.length > 1;
  return line.shares.map(({ summary, packCount }) => {
    const kitName = localizer.t(`kits.names.${summary.kit.type}`);
    return hasAmounts ? `${kitName}: ${describePackCount(line, packCount, localizer)}` : kitName;
  });
}

export function describeOutcome(line: ShoppingLine, { t, format }: Localizer): string | null {
  const gain = calculateAutonomyGain(line);
  if (!gain) return null;
  return t(`shopping.outcomes.${gain.supply}`, {
    current: format.hours(gain.currentHours),
    next: format.hours(gain.nextHours),
  });
}

/** The list as plain text, one line per supply. */
export function formatShoppingText(lines: readonly ShoppingLine[], localizer: Localizer): string {
  const textLines = lines.map((line) => {
    const details = joinLabels([
      describeFoodPack(line, localizer),
      ...describeShares(line, localizer),
    ]);
    return `- ${getEntryName(line.entry, localizer)}: ${describeTotal(line, localizer)} (${details})`;
  });
  return [localizer.t('shopping.title'), '', ...textLines].join('\n');
}
