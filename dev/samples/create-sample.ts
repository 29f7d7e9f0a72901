import { toCalendarDate } from '@/domain/calendar-date';
import { RECORD_LIMITS } from '@/domain/limits';
import type { AppData } from '@/domain/schema';

import { createDataEditor } from './data-editor';
import { onboardHousehold, stockFamily } from './family-sample';
import { fillWithItems } from './large-sample';
import { addPremiumData } from './premium-sample';

export const SAMPLE_NAMES = ['empty', 'family', 'premium', 'large'] as const;
export type SampleName = (typeof SAMPLE_NAMES)[number];

/**
 * The premium sample with exactly `itemCount` items, for benchmarks. Below the premium sample's own
 * item count, the items of the last kits are dropped, with their reminders.
 */
export function createSizedSample(itemCount: number, now: Date): AppData {
  const editor = createDataEditor(now, createSample('premium', now), 'sample-extra');
  fillWithItems(editor, itemCount, toCalendarDate(now));
  editor.runUpdate((data) => ({ ...data, items: data.items.slice(0, itemCount) }), undefined);
  return editor.getData();
}

/** Each sample extends the one before it in `SAMPLE_NAMES`. Dates are relative to `now`. */
export function createSample(name: SampleName, now: Date): AppData {
  if (name === 'large') return createSizedSample(RECORD_LIMITS.items, now);
  const editor = createDataEditor(now);
  onboardHousehold(editor);
  if (name !== 'empty') stockFamily(editor);
  if (name === 'premium') addPremiumData(editor, toCalendarDate(now));
  return editor.getData();
}
