import { startOfMonth } from 'date-fns';
import type { i18n as I18n } from 'i18next';
import type { LocalTrip } from '../types';

interface TripTotals {
  distanceM: number;
  durationS: number;
  playedPlaceCount: number;
}

interface TripMonth {
  startTimeMs: number;
  trips: LocalTrip[];
}

export function getTripName({ routeName }: LocalTrip, i18n: I18n): string {
  return routeName || i18n.t('freeRide');
}

export function calculateAverageSpeedKmh({ distanceM, durationS }: LocalTrip): number {
  return durationS === 0 ? 0 : (distanceM / durationS) * 3.6;
}

export function calculateTotals(trips: readonly LocalTrip[]): TripTotals {
  const totals = { distanceM: 0, durationS: 0, playedPlaceCount: 0 };
  for (const { distanceM, durationS, playedPlaceIds } of trips) {
    totals.distanceM += distanceM;
    totals.durationS += durationS;
    totals.playedPlaceCount += playedPlaceIds.length;
  }
  return totals;
}

/** Groups by the local month of the start time and keeps the order of `trips`. */
export function groupTripsByMonth(trips: readonly LocalTrip[]): TripMonth[] {
  const months: TripMonth[] = [];
  for (const trip of trips) {
    const startTimeMs = startOfMonth(trip.startedAt).getTime();
    const lastMonth = months.at(-1);
    if (lastMonth?.startTimeMs === startTimeMs) lastMonth.trips.push(trip);
    else months.push({ startTimeMs, trips: [trip] });
  }
  return months;
}
