import type { AppData } from './schema';
import type { Update } from './updates/apply-update';

type IdentifiedRecord = { id: string };

/** One record before and after an update. Null means that it did not exist. */
type RecordChange<Value> = { id: string; index: number; before: Value | null; after: Value | null };

/** The records that one update changed. */
export type DataChange = {
  [Collection in 'items' | 'planEntries' | 'reminders']: RecordChange<
    AppData[Collection][number]
  >[];
};

function diffRecords<Value extends IdentifiedRecord>(
  before: readonly Value[],
  after: readonly Value[]
): RecordChange<Value>[] {
  if (before === after) return [];
  const unmatchedRecords = new Map(after.map((record) => [record.id, record]));
  const changes: RecordChange<Value>[] = [];
  before.forEach((record, index) => {
    const nextRecord = unmatchedRecords.get(record.id) ?? null;
    unmatchedRecords.delete(record.id);
    if (nextRecord !== record) {
      changes.push({ id: record.id, index, before: record, after: nextRecord });
    }
  });
  for (const record of unmatchedRecords.values()) {
    changes.push({ id: record.id, index: before.length, before: null, after: record });
  }
  return changes;
}

export function diffData(before: AppData, after: AppData): DataChange {
  return {
    items: diffRecords(before.items, after.items),
    planEntries: diffRecords(before.planEntries, after.planEntries),
    reminders: diffRecords(before.reminders, after.reminders),
  };
}

function areRecordsUntouched<Value extends IdentifiedRecord>(
  records: readonly Value[],
  changes: readonly RecordChange<Value>[]
): boolean {
  return changes.every(
    ({ id, after }) => (records.find((record) => record.id === id) ?? null) === after
  );
}

/** False once a later update has edited a changed record or removed a deleted sub-item's parent. */
export function canRevertChange(data: AppData, change: DataChange): boolean {
  const hasEveryParent = change.items.every(({ before }) => {
    const parentItemId = before?.parentItemId ?? null;
    return parentItemId === null || data.items.some(({ id }) => id === parentItemId);
  });
  return (
    hasEveryParent &&
    areRecordsUntouched(data.items, change.items) &&
    areRecordsUntouched(data.planEntries, change.planEntries)
  );
}

function revertRecords<Value extends IdentifiedRecord>(
  records: readonly Value[],
  changes: readonly RecordChange<Value>[]
): Value[] {
  const revertedRecords = [...records];
  for (const { id, index, before } of changes) {
    const currentIndex = revertedRecords.findIndex((record) => record.id === id);
    const restoredRecords = before ? [before] : [];
    if (currentIndex === -1) revertedRecords.splice(index, 0, ...restoredRecords);
    else revertedRecords.splice(currentIndex, 1, ...restoredRecords);
  }
  return revertedRecords;
}

/** Restores the records of `change` and leaves every other record as it is now. */
export const revertChange: Update<DataChange> = (data, change) => ({
  ...data,
  items: revertRecords(data.items, change.items),
  planEntries: revertRecords(data.planEntries, change.planEntries),
  reminders: revertRecords(data.reminders, change.reminders),
});
