import type { i18n as I18n } from 'i18next';
import { z } from 'zod';
import type { Route, RouteStop } from '@/shared/api';

export const MIN_STOP_COUNT = 2;
export const MAX_STOP_COUNT = 50;
export const MAX_DESCRIPTION_LENGTH = 2000;
/** A place further than this from an imported line is not along that line. */
export const MAX_DISTANCE_TO_LINE_M = 500;

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 80;

export function createNameSchema(i18n: I18n): z.ZodString {
  const message = i18n.t('form.nameLength', {
    ns: 'routes',
    min: MIN_NAME_LENGTH,
    max: MAX_NAME_LENGTH,
  });
  return z.string().trim().min(MIN_NAME_LENGTH, message).max(MAX_NAME_LENGTH, message);
}

/** Shortens `name` so that it is a valid route name with `suffix` appended. */
export function truncateName(name: string, suffix = ''): string {
  const prefix = name.slice(0, MAX_NAME_LENGTH - suffix.length);
  // The cut must not leave half of a surrogate pair.
  return prefix.replace(/[\ud800-\udbff]$/, '').trimEnd() + suffix;
}

/** A place that a loop visits twice counts once. */
export function hasEnoughStops(stops: RouteStop[]): boolean {
  return new Set(stops.map(({ id }) => id)).size >= MIN_STOP_COUNT;
}

/** Compares what a user edits. The server derives or recalculates the other fields. */
export function hasSameContent(first: Route, second: Route): boolean {
  return (
    first.name === second.name &&
    first.mode === second.mode &&
    first.stopIds.join() === second.stopIds.join()
  );
}
