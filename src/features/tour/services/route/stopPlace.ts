import type { Place, RouteStop } from '@/shared/api';

const NO_CONTENT = { description: '', audioPath: null, audioDurationS: null };

/** Lets a stop whose place is not cached play at least its name. */
export function createPlaceFromStop(stop: RouteStop): Place {
  const translations = Object.entries(stop.translations).map(
    ([language, { name }]) => [language, { name, ...NO_CONTENT }] as const,
  );
  return {
    ...stop,
    ...NO_CONTENT,
    translations: Object.fromEntries(translations),
    address: '',
    photoCredit: null,
    textCredit: null,
    status: 'published',
    rejectReason: null,
    createdBy: null,
    createdAt: '',
    updatedAt: '',
  };
}
