import type { i18n as I18n } from 'i18next';
import {
  createNameUtterance,
  createNoticeScript,
  type NarrationScript,
} from '@/features/narration';
import type { Place, RouteStop } from '@/shared/api';
import { formatNumber, getLanguage } from '@/shared/i18n/format';
import type { ApproachedPlace } from './approachRules';

const SPOKEN_DISTANCE_STEP_M = 50;
const MAX_FRACTIONAL_DISTANCE_KM = 10;

/** An unspoken notice is replaced by a newer one with the same topic. */
export const TOPIC_BY_NOTICE = {
  started: 'session',
  startedScreenOnly: 'session',
  resumed: 'session',
  autoPaused: 'session',
  screenOff: 'session',
  gpsLost: 'gps',
  gpsRestored: 'gps',
  storageFull: 'storage',
  offRoute: 'line',
  backOnRoute: 'line',
  routeCompleted: 'stops',
} as const;

export type NoticeName = keyof typeof TOPIC_BY_NOTICE;

/** Units are spelled out, because voices do not inflect "m" and "km" in Polish. */
export function formatSpokenDistance(distanceM: number, i18n: I18n): string {
  const roundedM =
    Math.max(1, Math.round(distanceM / SPOKEN_DISTANCE_STEP_M)) * SPOKEN_DISTANCE_STEP_M;
  if (roundedM < 1000) return i18n.t('narration:metres', { count: roundedM });
  const distanceKm = distanceM / 1000;
  const count = Number(distanceKm.toFixed(distanceKm < MAX_FRACTIONAL_DISTANCE_KM ? 1 : 0));
  const value = formatNumber(count, getLanguage(i18n), Number.isInteger(count) ? 0 : 1);
  return i18n.t('narration:kilometres', { count, value });
}

export function createStatusScript(name: NoticeName, i18n: I18n): NarrationScript {
  return createNoticeScript(
    [{ text: i18n.t(`narration:notices.${name}`), language: getLanguage(i18n) }],
    'chime',
  );
}

function createScriptEndingInName(
  text: string,
  place: Place | RouteStop,
  i18n: I18n,
): NarrationScript {
  const language = getLanguage(i18n);
  return createNoticeScript([{ text, language }, createNameUtterance(place, language)]);
}

export function createApproachScript(
  { place, distanceM, side }: ApproachedPlace,
  i18n: I18n,
): NarrationScript {
  const text = i18n.t(`narration:approach.${side}`, {
    distance: formatSpokenDistance(distanceM, i18n),
  });
  return createScriptEndingInName(text, place, i18n);
}

export function createNextStopScript(
  stop: RouteStop,
  distanceM: number,
  i18n: I18n,
): NarrationScript {
  const text = i18n.t('narration:nextStop', { distance: formatSpokenDistance(distanceM, i18n) });
  return createScriptEndingInName(text, stop, i18n);
}
