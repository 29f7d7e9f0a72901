/** Share of satisfied items from 0 to 100, rounded down. A kit with no visible item is at 0. */
export function calculateReadinessPercent(satisfiedCount: number, visibleCount: number): number {
  return visibleCount === 0 ? 0 : Math.floor((satisfiedCount * 100) / visibleCount);
}
