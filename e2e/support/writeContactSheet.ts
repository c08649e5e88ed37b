import { globSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { SCREENSHOT_DIRECTORY } from './screenshotFixtures';

const STYLE = `
  body { margin: 32px; background: #dde3da; color: #1b2420; font: 14px system-ui, sans-serif }
  section { display: flex; flex-wrap: wrap; gap: 20px }
  figure { margin: 0; width: 260px }
  img { width: 100%; border-radius: 24px }`;

function renderFigure(path: string): string {
  const caption = `<figcaption>${basename(path, '.png')}</figcaption>`;
  return `<figure><a href="${path}"><img src="${path}" alt="" loading="lazy"></a>${caption}</figure>`;
}

/** Writes `screenshots/index.html`, which shows every screenshot, grouped by screen. */
export default function writeContactSheet(): void {
  const paths = globSync('*/*.png', { cwd: SCREENSHOT_DIRECTORY }).sort();
  if (paths.length === 0) return;
  const sections = [...Map.groupBy(paths, dirname)].map(
    ([screen, screenPaths]) =>
      `<h2>${screen}</h2><section>${screenPaths.map(renderFigure).join('')}</section>`,
  );
  const outputPath = join(SCREENSHOT_DIRECTORY, 'index.html');
  const head = `<meta charset="utf-8"><title>Po Drodze screens</title><style>${STYLE}</style>`;
  writeFileSync(outputPath, `<!doctype html>${head}${sections.join('\n')}`);
  console.log(`Contact sheet: ${outputPath}`);
}
