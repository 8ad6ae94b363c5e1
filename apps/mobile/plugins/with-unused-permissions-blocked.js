const { AndroidConfig } = require('expo/config-plugins');

const UNUSED_PERMISSIONS = [
  // Expo's project template.
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-file-system, expo-image and expo-image-picker. The system photo picker needs neither.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // expo-image-picker. Sorrel only picks existing photos.
  'android.permission.CAMERA',
  // netinfo, which omits the Wi-Fi details without it.
  'android.permission.ACCESS_WIFI_STATE',
  // expo-notifications, to restore scheduled local notifications.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  // The Play Install Referrer library, a Maven dependency of expo-application.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, a Maven dependency of expo-notifications. Sorrel sets no launcher badge.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Gradle merges the permissions of every library into the app, also for unused features. */
module.exports = function withUnusedPermissionsBlocked(config) {
  return AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS);
};
