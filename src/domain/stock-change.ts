import type { AppData } from './schema';

function differsOnlyIn(previous: object, next: object, fieldNames: readonly string[]): boolean {
  const previousValues = new Map(Object.entries(previous));
  return Object.entries(next).every(
    ([name, value]) => fieldNames.includes(name) || value === previousValues.get(name)
  );
}

/** True when at most counts and ticks differ, neither of which affects a reminder. */
export function isStockOnlyChange(previous: AppData, next: AppData): boolean {
  if (!differsOnlyIn(previous, next, ['items'])) return false;
  if (previous.items.length !== next.items.length) return false;
  return next.items.every((item, index) => {
    const previousItem = previous.items[index] ?? {};
    return item === previousItem || differsOnlyIn(previousItem, item, ['heldCount', 'ticked']);
  });
}
