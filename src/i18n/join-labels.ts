/** Joins independent labels for one line of secondary text. Empty labels are left out. */
export function joinLabels(labels: readonly (string | null)[]): string {
  return labels.filter(Boolean).join(' · ');
}
