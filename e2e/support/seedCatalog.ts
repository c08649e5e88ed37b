import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { LatLon } from '@/platform';
import { REPOSITORY_DIRECTORY } from '../../dev/devProcesses';

const SEED_DIRECTORY = join(REPOSITORY_DIRECTORY, 'server/dev/seed');

interface SeedPlace extends LatLon {
  id: string;
  slug: string;
  en: { name: string; description: string };
  pl: { name: string; description: string };
}

export function getSeedPlace(slug: string): SeedPlace {
  const place = globSync(join(SEED_DIRECTORY, 'places/*.json'))
    .flatMap((path): SeedPlace[] => JSON.parse(readFileSync(path, 'utf8')))
    .find((candidate) => candidate.slug === slug);
  if (!place) throw new Error(`The starter catalog has no place with slug=${slug}`);
  return place;
}

export function getSeedClipPath(slug: string): string {
  return join(SEED_DIRECTORY, `clips/${slug}.en.m4a`);
}
