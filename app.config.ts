import { isIP } from 'node:net';

import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';
import { z } from 'zod';

import englishTexts from './locales/native/en.json';
import { version } from './package.json';

const COLORS = { lightBackground: '#F2F3F5', darkBackground: '#0F1318', primary: '#1B62D1' };
const LOCAL_HOST_PATTERN = /^[^.]+$|\.(localhost|local|internal)$/;

function hasPublicHostName(url: string): boolean {
  const hostName = new URL(url).hostname.replace(/\.$/, '');
  return isIP(hostName) === 0 && !LOCAL_HOST_PATTERN.test(hostName);
}

const releaseSettingsSchema = z.object({
  APP_VARIANT: z.literal('release').default('release'),
  API_URL: z
    .url({ protocol: /^https$/, abort: true, error: 'Expected an https URL' })
    .refine(hasPublicHostName, 'Expected a public host name, not a local name or an IP address'),
  GOOGLE_MAPS_ANDROID_API_KEY: z.string('Expected a key'),
  GOOGLE_MAPS_IOS_API_KEY: z.string('Expected a key'),
  BUILD_NUMBER: z.coerce.number({ error: 'Expected a positive integer' }).int().positive(),
  GOOGLE_SERVICES_FILE: z.string().optional(),
});

const developmentSettingsSchema = releaseSettingsSchema.extend({
  APP_VARIANT: z.literal('development'),
  API_URL: z.url({ protocol: /^https?$/ }).default('http://127.0.0.1:3000'),
  // The map SDK crashes without a key. With an invalid key it draws no tiles.
  GOOGLE_MAPS_ANDROID_API_KEY: z.string().default('unset'),
  GOOGLE_MAPS_IOS_API_KEY: z.string().default('unset'),
  BUILD_NUMBER: releaseSettingsSchema.shape.BUILD_NUMBER.default(1),
});

/** An empty variable counts as unset. Without APP_VARIANT=development, the rules of a release apply. */
function readBuildSettings() {
  const variables = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value?.trim()));
  const schema = variables.APP_VARIANT === 'development' ? developmentSettingsSchema : releaseSettingsSchema;
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  throw new Error(
    `Invalid build settings. Set them in .env (see .env.example), or set APP_VARIANT=development.\n${z.prettifyError(result.error)}`,
  );
}

/** expo-task-manager always adds the mode `fetch`, but expo-background-task uses only `processing`. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const modes = modConfig.modResults.UIBackgroundModes as string[];
    modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

export default function createAppConfig(): ExpoConfig {
  const settings = readBuildSettings();
  const isRelease = settings.APP_VARIANT === 'release';
  // The stores reject the development identifier, so development settings cannot reach users.
  const identifier = isRelease ? 'se.blahake.app' : 'se.blahake.app.dev';

  return withoutBackgroundFetch({
    name: isRelease ? 'Blåhake' : 'Blåhake Dev',
    slug: 'blahake',
    scheme: 'blahake',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/brand/icon.png',
    locales: { en: './locales/native/en.json', sv: './locales/native/sv.json' },
    experiments: { reactCompiler: true },
    extra: { apiUrl: settings.API_URL },
    ios: {
      bundleIdentifier: identifier,
      buildNumber: String(settings.BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: identifier,
      versionCode: settings.BUILD_NUMBER,
      googleServicesFile: settings.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: './assets/brand/adaptive-foreground.png',
        backgroundImage: './assets/brand/adaptive-background.png',
        monochromeImage: './assets/brand/adaptive-monochrome.png',
      },
      // The project template and libraries declare these. Import and export use the system's picker and share sheet.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.ACCESS_WIFI_STATE',
      ],
    },
    plugins: [
      'expo-router',
      'expo-background-task',
      ['expo-dev-client', { addGeneratedScheme: !isRelease }],
      ['expo-localization', { supportedLocales: ['en', 'sv'] }],
      ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
      // The library's backup rules leave out the database, which is the only copy of a guest's observations.
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: englishTexts.ios.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-notifications',
        {
          icon: './assets/brand/notification-icon.png',
          color: COLORS.primary,
          defaultChannel: 'rarity-alerts',
          mode: isRelease ? 'production' : 'development',
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/brand/splash-light.png',
          imageWidth: 180,
          backgroundColor: COLORS.lightBackground,
          dark: { image: './assets/brand/splash-dark.png', backgroundColor: COLORS.darkBackground },
        },
      ],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_API_KEY,
          iosGoogleMapsApiKey: settings.GOOGLE_MAPS_IOS_API_KEY,
        },
      ],
    ],
  });
}
