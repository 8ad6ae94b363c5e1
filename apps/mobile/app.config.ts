import type { ExpoConfig } from 'expo/config';

// docs/phone-build.md describes these variables.
const {
  EXPO_PUBLIC_API_URL = '',
  IOS_BUNDLE_ID,
  IOS_TEAM_ID,
  ANDROID_PACKAGE_NAME,
  GOOGLE_SERVICES_FILE,
  BUILD_NUMBER = '1',
}: Record<string, string | undefined> = process.env;

if (!/^https?:\/\/[^/\s]+\/?$/.test(EXPO_PUBLIC_API_URL)) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be the server origin, such as https://clinic.example, not "${EXPO_PUBLIC_API_URL}"`,
  );
}

const BRAND_COLOR = '#8E1F52';

const HEALTH_CONNECT_PERMISSIONS = [
  'android.permission.health.READ_STEPS',
  'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
  'android.permission.health.READ_WEIGHT',
  'android.permission.health.READ_SLEEP',
  'android.permission.health.READ_HYDRATION',
  'android.permission.health.READ_EXERCISE',
];

const config: ExpoConfig = {
  name: 'Sorrel',
  slug: 'sorrel',
  scheme: 'sorrel',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: IOS_BUNDLE_ID,
    appleTeamId: IOS_TEAM_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    // The server's host name is the relying party id of passkeys.
    associatedDomains: [`webcredentials:${new URL(EXPO_PUBLIC_API_URL).hostname}`],
    // HTTPS and the cache use only the operating system's cryptography.
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: ANDROID_PACKAGE_NAME,
    versionCode: Number(BUILD_NUMBER),
    googleServicesFile: GOOGLE_SERVICES_FILE,
    allowBackup: false,
    permissions: HEALTH_CONNECT_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#F4F3F6',
        dark: { backgroundColor: '#000000' },
      },
    ],
    [
      'react-native-health',
      {
        healthSharePermission:
          'Sorrel reads the health data that you choose, to show your progress to you and your care team.',
        // The App Store requires this string because the library links HealthKit's write methods.
        healthUpdatePermission: 'Sorrel does not add to or change your health data.',
      },
    ],
    'react-native-health-connect',
    [
      'expo-build-properties',
      {
        // Health Connect's client library requires Android 8.
        android: { minSdkVersion: 26 },
        // An app built with Xcode 27 crashes at launch without the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
    ['./plugins/with-health-privacy-link', { url: 'sorrel://health-privacy' }],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Sorrel uses Face ID to unlock the app when you turn on app lock.' },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Sorrel sends the photos that you choose to your care team.',
        // The App Store requires this string because the library links the camera API.
        cameraPermission: 'Sorrel does not use the camera.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    // Its backup rules also cover device-to-device transfer, which allowBackup does not.
    'expo-secure-store',
    ['expo-dev-client', { addGeneratedScheme: false }],
    './plugins/with-release-source-map',
    './plugins/with-unused-permissions-blocked',
    './plugins/with-recents-screenshot-disabled',
    ['./plugins/with-async-storage-size', { sizeMb: 200 }],
  ],
};

export default config;
