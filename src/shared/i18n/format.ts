import { differenceInCalendarDays, format, isSameYear } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { pl } from 'date-fns/locale/pl';
import type { i18n as I18n } from 'i18next';
import type { Language } from '../api';

/** A number and its unit, kept apart because statistics set them in different sizes. */
export interface Quantity {
  value: string;
  unit: string;
}

type Timestamp = number | string;

const DATE_LOCALES = { pl, en: enGB };
const NO_BREAK_SPACE = '\u00a0';

// Constructing Intl.NumberFormat is slow on Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, language: Language, fractionDigits = 0): string {
  const key = `${language}-${fractionDigits}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(language, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormats.set(key, numberFormat);
  return numberFormat.format(value);
}

export function formatQuantity({ value, unit }: Quantity): string {
  return `${value}${NO_BREAK_SPACE}${unit}`;
}

/** The length of a route or trip: "0.4 km", "53.2 km", "1,204 km". */
export function toKilometreQuantity(distanceM: number, language: Language): Quantity {
  return {
    value: formatNumber(distanceM / 1000, language, distanceM < 1_000_000 ? 1 : 0),
    unit: 'km',
  };
}

/** The distance to a point: "8 m", "280 m", "1.6 km". */
export function toDistanceQuantity(distanceM: number, language: Language): Quantity {
  const stepM = distanceM < 50 ? 1 : 10;
  const roundedM = Math.round(distanceM / stepM) * stepM;
  return roundedM < 1000
    ? { value: String(roundedM), unit: 'm' }
    : toKilometreQuantity(distanceM, language);
}

export function formatKilometres(distanceM: number, language: Language): string {
  return formatQuantity(toKilometreQuantity(distanceM, language));
}

export function formatDistance(distanceM: number, language: Language): string {
  return formatQuantity(toDistanceQuantity(distanceM, language));
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function splitDuration(durationS: number): { hours: number; minutes: number } {
  const totalMinutes = Math.round(durationS / 60);
  return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}

/** "28 min" or "2:54 h". */
export function toDurationQuantity(durationS: number): Quantity {
  const { hours, minutes } = splitDuration(durationS);
  if (hours === 0) return { value: String(minutes), unit: 'min' };
  return { value: `${hours}:${padTwoDigits(minutes)}`, unit: 'h' };
}

/** "28 min", "1 h 2 min" or "2 h". */
export function formatDuration(durationS: number): string {
  const { hours, minutes } = splitDuration(durationS);
  const hoursText = formatQuantity({ value: String(hours), unit: 'h' });
  const minutesText = formatQuantity({ value: String(minutes), unit: 'min' });
  if (hours === 0) return minutesText;
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}

/** "0:42", "14:32" or "1:05:09". */
export function formatTimer(durationS: number): string {
  const totalSeconds = Math.floor(durationS);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${padTwoDigits(minutes)}:${seconds}`;
}

export function formatFileSize(sizeBytes: number, language: Language): string {
  if (sizeBytes < 1_000_000)
    return formatQuantity({ value: formatNumber(sizeBytes / 1000, language), unit: 'kB' });
  return formatQuantity({ value: formatNumber(sizeBytes / 1_000_000, language, 1), unit: 'MB' });
}

/** "9:12", in the device's time zone. */
export function formatTimeOfDay(time: Timestamp): string {
  return format(time, 'H:mm');
}

export function getLanguage(i18n: I18n): Language {
  return i18n.language === 'pl' ? 'pl' : 'en';
}

/** "Today", "Yesterday", "Sun 9 May" or, in another year, "9 May 2026". */
export function formatDay(time: Timestamp, nowMs: number, i18n: I18n): string {
  const elapsedDayCount = differenceInCalendarDays(nowMs, time);
  if (elapsedDayCount === 0) return i18n.t('dates.today');
  if (elapsedDayCount === 1) return i18n.t('dates.yesterday');
  const pattern = isSameYear(time, nowMs) ? 'EEE d MMMM' : 'd MMMM yyyy';
  return format(time, pattern, { locale: DATE_LOCALES[getLanguage(i18n)] });
}

/** "May" or, in another year, "May 2026". */
export function formatMonth(time: Timestamp, nowMs: number, language: Language): string {
  const text = format(time, isSameYear(time, nowMs) ? 'LLLL' : 'LLLL yyyy', {
    locale: DATE_LOCALES[language],
  });
  return text.charAt(0).toUpperCase() + text.slice(1);
}
