/** Groups `values` by key, in first-seen order. Hermes has no `Map.groupBy`. */
export function groupBy<Value, Key>(
  values: readonly Value[],
  getKey: (value: Value) => Key
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

export function sumBy<Value>(
  values: readonly Value[],
  getNumber: (value: Value) => number
): number {
  return values.reduce((sum, value) => sum + getNumber(value), 0);
}

/** Merges `changes` into the record with `id`. Every other record keeps its identity. */
export function patchById<Value extends { id: string }>(
  records: readonly Value[],
  id: string,
  changes: Partial<Value>
): Value[] {
  return records.map((record) => (record.id === id ? { ...record, ...changes } : record));
}

/** Replaces the record that has the same id, or appends `record` when there is none. */
export function upsertById<Value extends { id: string }>(
  records: readonly Value[],
  record: Value
): Value[] {
  const isStored = records.some(({ id }) => id === record.id);
  return isStored ? patchById(records, record.id, record) : [...records, record];
}

export function removeById<Value extends { id: string }>(
  records: readonly Value[],
  id: string
): Value[] {
  return records.filter((record) => record.id !== id);
}
