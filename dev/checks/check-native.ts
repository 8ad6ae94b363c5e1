import assert from 'node:assert/strict';

import { generateNativeProject } from './native-project';

const EXPECTED_ENTITLEMENTS = {
  // Xcode replaces this value when it signs for distribution.
  'aps-environment': 'development',
  'com.apple.developer.associated-domains': ['webcredentials:sorrel.example.com'],
  'com.apple.developer.healthkit': true,
  'com.apple.developer.healthkit.access': [],
};

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
// expo-dev-client adds this key, and a build phase that removes it from release builds.
const DEBUG_USAGE_KEY = 'NSLocalNetworkUsageDescription';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
  'android.permission.health.READ_EXERCISE',
  'android.permission.health.READ_HYDRATION',
  'android.permission.health.READ_SLEEP',
  'android.permission.health.READ_STEPS',
  'android.permission.health.READ_WEIGHT',
];

const { infoPlist, entitlements, mainActivitySource, appManifest, libraryManifests } =
  await generateNativeProject({
    EXPO_PUBLIC_API_URL: 'https://sorrel.example.com',
    IOS_BUNDLE_ID: 'com.example.sorrel',
    ANDROID_PACKAGE_NAME: 'com.example.sorrel',
  });

/** Applies the rule of Gradle's manifest merger: every declaration, minus the app's removals. */
function listMergedPermissions(): string[] {
  const permissions = new Set<string>();
  for (const { manifest } of [...libraryManifests, appManifest]) {
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}

const usageKeys = Object.keys(infoPlist).filter(
  (key) => key.endsWith('UsageDescription') && key !== DEBUG_USAGE_KEY,
);
assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
for (const key of usageKeys) {
  assert.match(String(infoPlist[key]), /^Sorrel /, `${key} has a library's default text`);
}
assert.deepEqual(entitlements, EXPECTED_ENTITLEMENTS);
assert.ok(
  infoPlist.UIApplicationSceneManifest,
  'Info.plist must declare UIApplicationSceneManifest',
);
console.log('iOS: the entitlements, usage strings and scene manifest are as expected.');

assert.deepEqual(listMergedPermissions(), EXPECTED_PERMISSIONS);
assert.equal(
  appManifest.manifest.application?.[0]?.$['android:allowBackup'],
  'false',
  'android:allowBackup must be "false"',
);
console.log('Android: the permissions are as expected, and backup is disabled.');

assert.match(mainActivitySource, /sorrel:\/\/health-privacy/);
assert.match(mainActivitySource, /setRecentsScreenshotEnabled\(false\)/);
console.log('Android: MainActivity opens the health privacy screen and hides its thumbnail.');
