import { cpSync } from 'node:fs';
import { join } from 'node:path';

const WORKER_FILE_NAME = 'maplibre-gl-worker.mjs';

/** Metro does not emit maplibre-gl's worker, so the preview serves it as a static file. */
export function copyMapWorker(): void {
  cpSync(
    require.resolve(`maplibre-gl/dist/${WORKER_FILE_NAME}`),
    join(__dirname, 'public', WORKER_FILE_NAME),
  );
}
