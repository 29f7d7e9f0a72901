import { removeById, upsertById } from '@/lib/collections';

import type { PlanEntry } from '../schema';
import type { Draft, Update } from './apply-update';

export const savePlanEntry: Update<Draft<PlanEntry>> = (data, draft, { createId }) => ({
  ...data,
  planEntries: upsertById(data.planEntries, { ...draft, id: draft.id ?? createId() }),
});

export const deletePlanEntry: Update<string> = (data, entryId) => ({
  ...data,
  planEntries: removeById(data.planEntries, entryId),
});
