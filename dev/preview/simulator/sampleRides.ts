import type { TravelMode } from '@/shared/api';
import aroundThePlanty from '../../../server/dev/seed/routes/around-the-planty.json';
import kazimierz from '../../../server/dev/seed/routes/kazimierz.json';
import royalRoad from '../../../server/dev/seed/routes/royal-road.json';
import vistulaToTyniec from '../../../server/dev/seed/routes/vistula-to-tyniec.json';
import type { Ride } from './types';

export const SPEED_KMH_BY_MODE: Record<TravelMode, number> = { bike: 14, walk: 4.5 };

function toRide(route: { mode: string; en: { name: string }; legs: number[][][] }): Ride {
  const coordinates = route.legs.flat() as [lon: number, lat: number][];
  return {
    name: route.en.name,
    points: coordinates.map(([lon, lat]) => ({ lat, lon })),
    speedKmh: SPEED_KMH_BY_MODE[route.mode as TravelMode],
  };
}

export const DEFAULT_RIDE = toRide(royalRoad);

export const SAMPLE_RIDES = [
  DEFAULT_RIDE,
  ...[vistulaToTyniec, aroundThePlanty, kazimierz].map(toRide),
];
