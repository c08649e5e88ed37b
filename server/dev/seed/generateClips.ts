// Regenerates clips/ from the catalog's texts. Requires espeak-ng, flite and ffmpeg on PATH.
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CLIP_DIRECTORY, getClipFilePath, readStarterCatalog } from './starterCatalog.ts';

const NARRATED_ROUTE_SLUGS = ['royal-road', 'vistula-to-tyniec'];
const ENCODER_ARGUMENTS =
  '-af loudnorm=I=-16 -ar 22050 -ac 1 -c:a aac -b:a 32k -bitexact -movflags +faststart'.split(' ');

/** flite reads only ASCII, by English spelling rules. */
const ENGLISH_RESPELLINGS = {
  '’': "'",
  'St ': 'Saint ',
  'Sts ': 'Saints ',
  'Czesław Miłosz': 'Chess-waff Mee-wosh',
  Dżok: 'Jock',
  Kanonicza: 'Kanoneecha',
  Kraków: 'Krakov',
  Lajkonik: 'Lie-konik',
  Twardowski: 'Tvardofski',
  Tyniec: 'Tin-yets',
  'Veit Stoss': 'Fight Shtoss',
  Wawel: 'Vahvel',
};

function synthesizePolish(text: string, wavePath: string): void {
  execFileSync('espeak-ng', ['-v', 'pl', '-s', '165', '-w', wavePath, text]);
}

function synthesizeEnglish(text: string, wavePath: string): void {
  const respelledText = Object.entries(ENGLISH_RESPELLINGS).reduce(
    (result, [spelling, respelling]) => result.replaceAll(spelling, respelling),
    text,
  );
  const nonAsciiWord = /\S*\P{ASCII}\S*/u.exec(respelledText)?.[0];
  if (nonAsciiWord) throw new Error(`ENGLISH_RESPELLINGS has no entry for word=${nonAsciiWord}`);
  execFileSync('flite', [
    '-voice',
    'slt',
    '--setf',
    'duration_stretch=1.15',
    '-t',
    respelledText,
    '-o',
    wavePath,
  ]);
}

const synthesizers = { pl: synthesizePolish, en: synthesizeEnglish };
const narratedPlaces = readStarterCatalog()
  .routes.filter((route) => NARRATED_ROUTE_SLUGS.includes(route.slug))
  .flatMap((route) => route.stops);
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'podrodze-clips-'));
const wavePath = join(temporaryDirectory, 'clip.wav');

try {
  mkdirSync(CLIP_DIRECTORY, { recursive: true });
  for (const place of narratedPlaces) {
    for (const language of ['pl', 'en'] as const) {
      const clipFilePath = getClipFilePath(place, language);
      synthesizers[language](`${place[language].name}. ${place[language].description}`, wavePath);
      execFileSync('ffmpeg', [
        '-y',
        '-v',
        'error',
        '-i',
        wavePath,
        ...ENCODER_ARGUMENTS,
        clipFilePath,
      ]);
      console.log(clipFilePath);
    }
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
