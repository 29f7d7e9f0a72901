import type { KitType, WaterLevel } from './enums';
import type { PersonCounts } from './people';
import type { AppData, Pet } from './schema';

/** Whom a kit supplies, and for how long. */
export type Coverage = PersonCounts & {
  pets: readonly Pet[];
  days: number;
  waterLevel: WaterLevel;
};

export function getCoverage(data: AppData, kitType: KitType): Coverage {
  const { waterLevel } = data.settings;
  if (kitType === 'work') {
    return { adults: 1, children: 0, babies: 0, pets: [], days: 1, waterLevel };
  }
  const { adults, children, babies, durationDays } = data.household;
  const days = kitType === 'car' ? 1 : durationDays;
  return { adults, children, babies, pets: data.pets, days, waterLevel };
}
