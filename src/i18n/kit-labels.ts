import type { KitSummary } from '@/domain/kit-summary';

import type { Localizer } from './localizer';

export function describeReadyCount(
  { satisfiedCount, entries }: KitSummary,
  { t }: Localizer
): string {
  return t('kits.readyCount', { ready: satisfiedCount, total: entries.length });
}
