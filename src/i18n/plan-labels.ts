import type { DocPhoto, PlanEntry } from '@/domain/schema';

import type { Localizer } from './localizer';

/** The label as typed, else the translated name of the utility's shutoff. */
export function getPlanEntryLabel({ label, utilityKind }: PlanEntry, { t }: Localizer): string {
  return label || t(`plan.shutoffs.${utilityKind ?? 'other'}`);
}

export function getPhotoTitle({ title }: DocPhoto, { t }: Localizer): string {
  return title || t('photos.untitled');
}
