import type { MediaReferenceResolver } from '../media/mediaReferences.ts';
import type { LegRouter } from '../routing/legRouter.ts';
import { omitEchoedLegs } from './echoedLegs.ts';
import { measureSuppliedLeg, resolveLegs } from './routeLegs.ts';
import type { RouteContent } from './routes.repository.ts';
import type { RouteFields, RouteLeg, RouteLegInput } from './routes.schema.ts';
import { assertStopCount, resolveStops, type PlacesById } from './routeStops.ts';

export interface RouteContentDependencies {
  findPlacesByIds: (ids: string[]) => Promise<PlacesById>;
  media: MediaReferenceResolver;
  /** Null without a routing graph. */
  legRouter: LegRouter | null;
}

interface RouteDraft {
  fields: RouteFields;
  /** The stored route being edited, or the source of a copy. Omitted fields keep its values. */
  baseRoute: RouteContent | null;
  /** Null for an import by the operator. */
  authorId: string | null;
}

/** Validates a draft and completes its legs. */
export async function resolveRouteContent(
  draft: RouteDraft,
  { findPlacesByIds, media, legRouter }: RouteContentDependencies,
): Promise<RouteContent> {
  const { baseRoute } = draft;
  const fields = baseRoute ? omitEchoedLegs(draft.fields, baseRoute) : draft.fields;
  const { mode, stopIds } = fields;
  assertStopCount(stopIds);
  const stops = resolveStops(stopIds, baseRoute, await findPlacesByIds(stopIds));
  const hasSameStart = baseRoute !== null && baseRoute.stopIds[0] === stopIds[0];
  const hasSameEnd = baseRoute !== null && baseRoute.stopIds.at(-1) === stopIds.at(-1);
  return {
    ...resolveTexts(draft),
    ...(await resolveCover(draft, media)),
    mode,
    stopIds,
    startLeg: resolveOuterLeg(fields.startLeg, hasSameStart ? baseRoute.startLeg : null),
    endLeg: resolveOuterLeg(fields.endLeg, hasSameEnd ? baseRoute.endLeg : null),
    legs: await resolveLegs({ mode, stops, legInputs: fields.legs, baseRoute }, legRouter),
  };
}

function resolveTexts({
  fields,
  baseRoute,
}: RouteDraft): Pick<RouteContent, 'name' | 'description' | 'language' | 'translations'> {
  // After a rename, a kept translation would go on showing the old name.
  const keptTranslations = baseRoute?.name === fields.name ? baseRoute.translations : {};
  return {
    name: fields.name,
    description: fields.description ?? baseRoute?.description ?? '',
    language: fields.language ?? baseRoute?.language ?? 'pl',
    translations: fields.translations ?? keptTranslations,
  };
}

async function resolveCover(
  { fields, baseRoute, authorId }: RouteDraft,
  media: MediaReferenceResolver,
): Promise<Pick<RouteContent, 'coverPath' | 'coverCredit'>> {
  const { coverPath = baseRoute?.coverPath ?? null } = fields;
  if (coverPath === null) return { coverPath, coverCredit: null };
  if (coverPath === baseRoute?.coverPath) {
    return { coverPath, coverCredit: fields.coverCredit ?? baseRoute.coverCredit };
  }
  await media.resolveReference(coverPath, 'photo', { ownerId: authorId });
  return { coverPath, coverCredit: fields.coverCredit ?? null };
}

function resolveOuterLeg(
  legInput: RouteLegInput | null | undefined,
  unchangedLeg: RouteLeg | null,
): RouteLeg | null {
  if (legInput === undefined) return unchangedLeg;
  return legInput && measureSuppliedLeg(legInput);
}
