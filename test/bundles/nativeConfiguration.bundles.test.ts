import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';
import { REPOSITORY_DIRECTORY } from '../../dev/devProcesses';
import { API_HOST, runExpo } from './runExpo';

const projectDirectory = mkdtempSync(join(tmpdir(), 'podrodze-prebuild-'));

function readFiles(pattern, directory = projectDirectory) {
  return globSync(join(directory, pattern)).map((path) => readFileSync(path, 'utf8'));
}

beforeAll(async () => {
  for (const name of ['app.config.ts', 'package.json', 'index.ts', 'assets']) {
    cpSync(join(REPOSITORY_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(join(REPOSITORY_DIRECTORY, 'node_modules'), join(projectDirectory, 'node_modules'));
  await runExpo(projectDirectory, ['prebuild', '--no-install']);
});
afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('iOS', () => {
  const PROMPT_KEYS = [
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ];
  // expo-dev-client adds this prompt, and a build phase that removes it from a release.
  const DEVELOPMENT_PROMPT_KEY = 'NSLocalNetworkUsageDescription';

  const readInfoPlist = () => plist.parse(readFiles('ios/*/Info.plist')[0]);

  it('has exactly the audio and location background modes', () => {
    expect(readInfoPlist().UIBackgroundModes.sort()).toEqual(['audio', 'location']);
  });

  it('has exactly the required permission prompts', () => {
    const keys = Object.keys(readInfoPlist()).filter((key) => key.includes('UsageDescription'));
    expect(keys.sort()).toEqual([...PROMPT_KEYS, DEVELOPMENT_PROMPT_KEY].sort());
  });

  it.each(['en', 'pl'])('translates every prompt to language=%s', (language) => {
    const [strings] = readFiles(`ios/**/${language}.lproj/InfoPlist.strings`);
    expect(strings.match(/NS\w+UsageDescription/g).sort()).toEqual(PROMPT_KEYS);
  });

  it('does not allow cleartext traffic to the internet', () => {
    expect(readInfoPlist().NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it("is entitled to Apple sign-in and the server's links only", () => {
    expect(plist.parse(readFiles('ios/*/*.entitlements')[0])).toEqual({
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.associated-domains': [`applinks:${API_HOST}`],
    });
  });
});

describe('Android', () => {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  const parseManifest = (xml) => parser.parse(xml).manifest;
  const readManifest = () =>
    parseManifest(readFiles('android/app/src/main/AndroidManifest.xml')[0]);

  /** Gradle merges the manifests of the native modules into the app's. */
  function listMergedPermissions() {
    const moduleManifests = readFiles(
      'node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml',
      REPOSITORY_DIRECTORY,
    ).map(parseManifest);
    const permissions = [readManifest(), ...moduleManifests].flatMap(
      (manifest) => manifest['uses-permission'] ?? [],
    );
    const names = new Set(permissions.map(({ name }) => name));
    for (const { name, node } of permissions) if (node === 'remove') names.delete(name);
    return [...names].map((name) => name.replace('android.permission.', '')).sort();
  }

  it('has exactly the required permissions', () => {
    expect(listMergedPermissions()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      // expo-location refuses to start background updates without it.
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
      // expo-image-picker needs it for the camera on Android 9 and earlier.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('does not allow cleartext traffic', () => {
    expect(readManifest().application.usesCleartextTraffic).toBeUndefined();
  });

  it("opens the server's links", () => {
    expect(readManifest().application.activity['intent-filter']).toContainEqual(
      expect.objectContaining({
        autoVerify: 'true',
        data: { scheme: 'https', host: API_HOST, pathPrefix: '/links/' },
      }),
    );
  });

  it('has an icon for the tour notification', () => {
    const names = readManifest().application['meta-data'].map(({ name }) => name);
    expect(names).toContain('expo.modules.location.foreground_service_icon');
  });
});
