import { globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { REPOSITORY_DIRECTORY } from '../../dev/devProcesses';
import { runExpo } from './runExpo';

const EXPORT_TIMEOUT_MS = 20 * 60_000;
const MAX_BYTECODE_SIZE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE =
  /^\/(dev|server|test|e2e|bench)\/|node_modules\/(maplibre-gl|react-native-web|react-dom|idb-keyval)\//;

const outputDirectory = mkdtempSync(join(tmpdir(), 'podrodze-bundles-'));

beforeAll(
  () => runExpo(REPOSITORY_DIRECTORY, ['export', '--source-maps', '--output-dir', outputDirectory]),
  EXPORT_TIMEOUT_MS,
);
afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  function readBundleFile(extension) {
    const [path] = globSync(join(outputDirectory, `_expo/static/js/${platform}/*.${extension}`));
    return readFileSync(path);
  }

  const listSources = () => JSON.parse(readBundleFile('hbc.map')).sources;

  it('contains the app and its device adapters', () => {
    expect(listSources()).toEqual(
      expect.arrayContaining(['/src/App.tsx', '/src/platform/createDeviceAdapters.ts']),
    );
  });

  it('contains no development code', () => {
    expect(listSources().filter((source) => DEVELOPMENT_SOURCE.test(source))).toEqual([]);
  });

  it('contains no test login', () => {
    expect(readBundleFile('hbc').includes('@example.test')).toBe(false);
  });

  it('has under 7 MB of bytecode', () => {
    const { byteLength } = readBundleFile('hbc');
    console.info(`${platform} bytecode: ${byteLength} bytes`);
    expect(byteLength).toBeLessThan(MAX_BYTECODE_SIZE_BYTES);
  });
});
