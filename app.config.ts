import type { ExpoConfig } from 'expo/config';
import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';
import englishPrompts from './assets/locales/en.json';
import { version } from './package.json';

const DEFAULT_APP_ID = 'pl.example.podrodze';
const BRAND_COLOR = '#1B5E20';

/** The server that answers the API also serves the sign-in and share links. */
function getLinkHost(): string | null {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  const buildProfile = process.env.EAS_BUILD_PROFILE;
  if (apiUrl.startsWith('https://')) return new URL(apiUrl).hostname;
  if (buildProfile && buildProfile !== 'development') {
    throw new Error(`Profile ${buildProfile} needs HTTPS, but EXPO_PUBLIC_API_URL=${apiUrl}`);
  }
  return null;
}

/** expo-task-manager always adds the `fetch` background mode, which a location task does not use. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const modes = plistConfig.modResults.UIBackgroundModes as string[];
    plistConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });

const linkHost = getLinkHost();

export default withoutBackgroundFetch({
  name: 'Po Drodze',
  slug: 'podrodze',
  scheme: 'podrodze',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: BRAND_COLOR,
  locales: { en: './assets/locales/en.json', pl: './assets/locales/pl.json' },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: process.env.APPLE_BUNDLE_ID || DEFAULT_APP_ID,
    usesAppleSignIn: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...englishPrompts.ios,
      // Without this declaration, the share sheet does not recognise a GPX file's type.
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: 'com.topografix.gpx',
          UTTypeConformsTo: ['public.xml'],
          UTTypeTagSpecification: {
            'public.filename-extension': ['gpx'],
            'public.mime-type': ['application/gpx+xml'],
          },
        },
      ],
    },
  },
  android: {
    package: process.env.ANDROID_PACKAGE_NAME || DEFAULT_APP_ID,
    // A restored backup would resume a stale tour and resend a stale sync queue.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/links/' }],
          },
        ]
      : undefined,
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    'expo-apple-authentication',
    'expo-audio',
    'expo-image-picker',
    ['expo-localization', { supportedLocales: ['en', 'pl'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/images/notification-icon.png',
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 128,
        backgroundColor: '#F4F6F3',
        dark: { backgroundColor: '#111715' },
      },
    ],
  ],
} satisfies ExpoConfig);
