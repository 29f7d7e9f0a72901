import type { ListSection } from '@/components/layout/screen-section-list';
import { KIT_ICONS, type IconComponent } from '@/constants/icons';
import { getItemIcon } from '@/constants/item-icons';
import { PLAN_ENTRY_KINDS } from '@/domain/enums';
import type { StockReference } from '@/domain/kit-summary';
import { groupStockByLocation } from '@/domain/locations';
import type { Overview } from '@/domain/overview';
import { numberMembers } from '@/domain/people';
import type { PlanEntry } from '@/domain/schema';
import { getMemberName } from '@/i18n/household-labels';
import { listStockNames } from '@/i18n/item-labels';
import type { Localizer } from '@/i18n/localizer';

export type EmergencyRecord = { key: string } & (
  | { type: 'plan'; entry: PlanEntry }
  | { type: 'healthNote'; title: string; description: string }
  | { type: 'location'; title: string; description: string; icon: IconComponent }
);

function listHealthNotes({ data }: Overview, localizer: Localizer): EmergencyRecord[] {
  return numberMembers(data.members)
    .filter(({ healthNote }) => healthNote !== '')
    .map((member) => ({
      key: member.id,
      type: 'healthNote',
      title: getMemberName(member, localizer),
      description: member.healthNote,
    }));
}

/** The kit's icon for a kit that travels as one, else the first item's icon. */
function getLocationIcon([first]: readonly StockReference[]): IconComponent {
  return first?.kit.type === 'home'
    ? getItemIcon(first.entry.item)
    : KIT_ICONS[first?.kit.type ?? 'home'];
}

function listLocations({ kits, today }: Overview, localizer: Localizer): EmergencyRecord[] {
  return groupStockByLocation(kits).map(({ location, stock }) => ({
    key: `location/${location}`,
    type: 'location',
    title: location,
    description: listStockNames(stock, today, localizer).join(', '),
    icon: getLocationIcon(stock),
  }));
}

/** The household's own information. The short sections come first, since locations can be many. */
export function listEmergencySections(
  overview: Overview,
  localizer: Localizer
): ListSection<EmergencyRecord>[] {
  const { t } = localizer;
  const planSections = PLAN_ENTRY_KINDS.map((kind) => ({
    title: t(`plan.sections.${kind}`),
    records: overview.data.planEntries
      .filter((entry) => entry.kind === kind)
      .map((entry): EmergencyRecord => ({ key: entry.id, type: 'plan', entry })),
  }));
  return [
    ...planSections,
    { title: t('emergency.healthNotes'), records: listHealthNotes(overview, localizer) },
    { title: t('emergency.locations'), records: listLocations(overview, localizer) },
  ];
}
