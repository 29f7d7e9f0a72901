import { PERSON_CATEGORIES } from '../enums';
import { RECORD_LIMITS, type RecordLimit } from '../limits';
import { countMembers } from '../people';
import { syncReminders } from '../reminder-schedule';
import type { AppData } from '../schema';

/** The impure inputs of an update. */
export type UpdateContext = { now: Date; createId: () => string };

/** Returns the next stored data, without mutating `data`. */
export type Update<Input> = (data: AppData, input: Input, context: UpdateContext) => AppData;

/** A record whose `id` is null is new. */
export type Draft<Value extends { id: string }> = Omit<Value, 'id'> & { id: string | null };

export type UpdateResult = { data: AppData } | { exceededLimit: RecordLimit };

function findExceededLimit(data: AppData): RecordLimit | undefined {
  const recordCounts: [RecordLimit, number][] = [
    [
      'peoplePerCategory',
      Math.max(...PERSON_CATEGORIES.map((category) => countMembers(data.members, category))),
    ],
    ['specialNeeds', Math.max(0, ...data.members.map((member) => member.specialNeeds.length))],
    ['treatments', data.household.treatments.length],
    ['pets', data.pets.length],
    ['items', data.items.length],
    ['planEntries', data.planEntries.length],
    ['photos', data.docPhotos.length],
  ];
  return recordCounts.find(([limit, count]) => count > RECORD_LIMITS[limit])?.[0];
}

/** Runs `update`, refuses a result that exceeds a limit, and brings the reminders up to date. */
export function applyUpdate<Input>(
  data: AppData,
  update: Update<Input>,
  input: Input,
  context: UpdateContext
): UpdateResult {
  const nextData = update(data, input, context);
  const exceededLimit = findExceededLimit(nextData);
  return exceededLimit ? { exceededLimit } : { data: syncReminders(nextData, context.now) };
}
