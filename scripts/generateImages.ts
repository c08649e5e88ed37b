import { mkdir, readdir, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { createAppIconSvgs } from './images/appIcons';
import { createMapImageSvgs } from './images/mapImages';

const ARTWORK_DIRECTORY = 'assets/artwork';
const OUTPUT_DIRECTORY = 'assets/images';
const PIXEL_RATIO = 3;
const SVG_DENSITY_DPI = 72;

async function rasterizeSvg(svg: string, relativePath: string, pixelRatio: number): Promise<void> {
  const outputPath = join(OUTPUT_DIRECTORY, relativePath);
  await mkdir(dirname(outputPath), { recursive: true });
  await sharp(Buffer.from(svg), { density: SVG_DENSITY_DPI * pixelRatio })
    .png({ compressionLevel: 9 })
    .toFile(outputPath);
}

async function generateImages(): Promise<void> {
  for (const fileName of await readdir(ARTWORK_DIRECTORY)) {
    const svg = await readFile(join(ARTWORK_DIRECTORY, fileName), 'utf8');
    await rasterizeSvg(svg, `artwork/${fileName.replace('.svg', '.png')}`, PIXEL_RATIO);
  }
  for (const [name, svg] of createMapImageSvgs())
    await rasterizeSvg(svg, `map/${name}.png`, PIXEL_RATIO);
  for (const [name, svg] of createAppIconSvgs()) await rasterizeSvg(svg, `${name}.png`, 1);
}

void generateImages();
