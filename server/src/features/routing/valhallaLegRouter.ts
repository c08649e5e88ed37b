import { readdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Actor } from '@valhallajs/valhallajs';
import pLimit from 'p-limit';
import { z } from 'zod';
import { measureDistanceM, type Coordinates } from '../../geo/coordinates.ts';
import { decodePolyline } from '../../geo/polyline.ts';
import type { LegRouter, PathRequest } from './legRouter.ts';
// Output of `valhalla build_config`, without sockets and motor vehicles. The engine has no defaults.
import valhallaDefaults from './valhallaDefaults.json' with { type: 'json' };

interface Path {
  points: Coordinates[];
  lengthKm: number;
}

/** Valhalla's default of 35 km would route from a stop far outside the graph. */
const MAX_SNAP_DISTANCE_M = 500;
const GRAPH_CACHE_SIZE_BYTES = 32 * 1024 * 1024;
const VALHALLA_POLYLINE_PRECISION = 6;
const SHORT_LEG_MAX_DISTANCE_M = 1500;
const MAX_DETOUR_RATIO = 1.5;

const routeResponseSchema = z.object({
  trip: z.object({
    legs: z.tuple([z.object({ shape: z.string() })]),
    summary: z.object({ length: z.number() }),
  }),
});

/** 154: too far apart, 170: unconnected regions, 171: no street nearby, 442 and 443: no path. */
const noPathErrorSchema = z.object({ code: z.literal([154, 170, 171, 442, 443]) });

/** Opens a graph written by buildRoutingGraph. Rejects on platforms without Valhalla binaries. */
export async function openValhallaLegRouter(graphDirectory: string): Promise<LegRouter> {
  const fileNames = await readdir(graphDirectory, { recursive: true });
  if (!fileNames.some((fileName) => fileName.endsWith('.gph'))) {
    throw new Error(`graphDirectory=${graphDirectory} holds no routing graph tiles`);
  }
  const valhalla = await import('@valhallajs/valhallajs');
  const actor = new valhalla.Actor({
    ...valhallaDefaults,
    logging: { type: '' },
    mjolnir: { tile_dir: resolve(graphDirectory), max_cache_size: GRAPH_CACHE_SIZE_BYTES },
  });
  // Valhalla runs on the libuv thread pool, where concurrent searches would delay file reads.
  const limitConcurrency = pLimit(1);
  return {
    async findPath(request) {
      const path = await limitConcurrency(() => findPathWithoutDetour(actor, request));
      return path?.points ?? null;
    },
  };
}

/** The bicycle profile avoids old-town paving, even where that triples a short leg. */
async function findPathWithoutDetour(actor: Actor, request: PathRequest): Promise<Path | null> {
  const preferredPath = await queryPath(actor, request, { shortest: false });
  const isShortBikeLeg =
    request.mode === 'bike' &&
    measureDistanceM(request.from, request.to) <= SHORT_LEG_MAX_DISTANCE_M;
  if (!preferredPath || !isShortBikeLeg) return preferredPath;
  const shortestPath = await queryPath(actor, request, { shortest: true });
  return shortestPath && preferredPath.lengthKm > shortestPath.lengthKm * MAX_DETOUR_RATIO
    ? shortestPath
    : preferredPath;
}

async function queryPath(
  actor: Actor,
  { from, to, mode }: PathRequest,
  costingOptions: { shortest: boolean },
): Promise<Path | null> {
  const costing = mode === 'bike' ? 'bicycle' : 'pedestrian';
  try {
    const response = await actor.route({
      locations: [from, to].map(({ lat, lon }) => ({
        lat,
        lon,
        search_cutoff: MAX_SNAP_DISTANCE_M,
      })),
      costing,
      costing_options: { [costing]: costingOptions },
      directions_type: 'none',
    });
    const { legs, summary } = routeResponseSchema.parse(response).trip;
    const points = decodePolyline(legs[0].shape, VALHALLA_POLYLINE_PRECISION);
    return { points, lengthKm: summary.length };
  } catch (error) {
    if (noPathErrorSchema.safeParse(error).success) return null;
    throw error;
  }
}
