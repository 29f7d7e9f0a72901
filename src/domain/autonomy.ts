import { groupBy } from '@/lib/collections';

import type { Amount } from './amount';
import { addCalendarDays, type CalendarDate } from './calendar-date';
import { findEntry, type KitSummary } from './kit-summary';
import { calculateStockAmount, isExpired } from './stock';
import { calculateTarget } from './targets';

const HOURS_PER_DAY = 24;

type AutonomyInput = {
  heldWaterMl: number;
  dailyWaterMl: number;
  heldKcal: number;
  dailyKcal: number;
  durationDays: number;
};

function calculateSupplyHours(held: number, dailyNeed: number, durationDays: number): number {
  return Math.min(Math.floor((held * HOURS_PER_DAY) / dailyNeed), durationDays * HOURS_PER_DAY);
}

/** Whole hours until water or food runs out, capped at the duration. Null when a daily need is 0. */
export function calculateAutonomyHours(input: AutonomyInput): number | null {
  if (input.dailyWaterMl === 0 || input.dailyKcal === 0) return null;
  return Math.min(
    calculateSupplyHours(input.heldWaterMl, input.dailyWaterMl, input.durationDays),
    calculateSupplyHours(input.heldKcal, input.dailyKcal, input.durationDays)
  );
}

export const GAUGE_SUPPLIES = ['water', 'food'] as const;
export type GaugeSupply = (typeof GAUGE_SUPPLIES)[number];

export type SupplyAutonomy = { heldAmount: Amount; dailyAmount: Amount; hours: number };

export type Autonomy = Record<GaugeSupply, SupplyAutonomy> & {
  hours: number | null;
  targetHours: number;
  /** The supply that runs out first; null when both last equally long. */
  limitingSupply: GaugeSupply | null;
};

function calculateAutonomy(kit: KitSummary, heldAmounts: Record<GaugeSupply, Amount>): Autonomy {
  const durationDays = kit.coverage.days;
  const calculateSupplyAutonomy = (supply: GaugeSupply): SupplyAutonomy => {
    const heldAmount = heldAmounts[supply];
    const dailyAmount = calculateTarget(supply, kit.coverage).baseAmount;
    const hours = calculateSupplyHours(heldAmount, dailyAmount, durationDays);
    return { heldAmount, dailyAmount, hours };
  };
  const water = calculateSupplyAutonomy('water');
  const food = calculateSupplyAutonomy('food');
  const shorterSupply = water.hours < food.hours ? 'water' : 'food';
  return {
    water,
    food,
    // Only the ratio of the two energy values matters, so they stay integer amounts.
    hours: calculateAutonomyHours({
      heldWaterMl: water.heldAmount,
      dailyWaterMl: water.dailyAmount,
      heldKcal: food.heldAmount,
      dailyKcal: food.dailyAmount,
      durationDays,
    }),
    targetHours: durationDays * HOURS_PER_DAY,
    limitingSupply: water.hours === food.hours ? null : shorterSupply,
  };
}

function getHeldAmounts(kit: KitSummary): Record<GaugeSupply, Amount> {
  return {
    water: findEntry(kit, 'water')?.heldAmount ?? 0,
    food: findEntry(kit, 'food')?.heldAmount ?? 0,
  };
}

export function summarizeAutonomy(homeKit: KitSummary): Autonomy {
  return calculateAutonomy(homeKit, getHeldAmounts(homeKit));
}

/** The hours that `supply` would last if the kit held `addedAmount` more of it. */
export function calculateHoursWithAddedStock(
  homeKit: KitSummary,
  supply: GaugeSupply,
  addedAmount: Amount
): number {
  const heldAmounts = getHeldAmounts(homeKit);
  heldAmounts[supply] += addedAmount;
  return calculateAutonomy(homeKit, heldAmounts)[supply].hours;
}

export type AutonomyDrop = { date: CalendarDate; hours: number };

/** The first day on which expiring stock lowers the hours, with the hours from that day. */
export function forecastAutonomyDrop(
  homeKit: KitSummary,
  today: CalendarDate
): AutonomyDrop | null {
  const heldAmounts = getHeldAmounts(homeKit);
  const currentHours = calculateAutonomy(homeKit, heldAmounts).hours;
  const usableStock = GAUGE_SUPPLIES.flatMap((supply) =>
    (findEntry(homeKit, supply)?.stock ?? []).map((item) => ({ supply, item }))
  ).filter(({ item }) => !isExpired(item, today));
  const stockByExpiry = groupBy(usableStock, ({ item }) => item.expiry);
  const expiryDates = [...stockByExpiry.keys()].filter((date) => date !== null).sort();

  for (const expiry of expiryDates) {
    for (const { supply, item } of stockByExpiry.get(expiry) ?? []) {
      heldAmounts[supply] -= calculateStockAmount(item);
    }
    const { hours } = calculateAutonomy(homeKit, heldAmounts);
    if (hours !== null && hours !== currentHours)
      return { date: addCalendarDays(expiry, 1), hours };
  }
  return null;
}
