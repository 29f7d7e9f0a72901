import { useState } from 'react';

/**
 * Returns `value`, or its last non-null value. An editor keeps showing a record that it has just
 * deleted while its screen slides away. `value` must keep its identity between renders.
 */
export function useLastDefined<Value>(value: Value | null | undefined): Value | null {
  const [lastValue, setLastValue] = useState(value ?? null);
  if (value !== null && value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
