/**
 * withLeastAccess.js
 * Takes away the permissions and push services that libraries ask for and the app never uses.
 */

const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require("expo/config-plugins");

const UNUSED_PERMISSIONS = [
  "android.permission.ACCESS_NOTIFICATION_POLICY",
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SCHEDULE_EXACT_ALARM",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // The rest come with expo-notifications: push, install tracking and launcher badges.
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const FIREBASE_SWITCHES = [
  "firebase_analytics_collection_enabled",
  "firebase_data_collection_default_enabled",
  "firebase_messaging_auto_init_enabled",
];

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

function turnFirebaseOff(config) {
  const application = getMainApplicationOrThrow(config.modResults);
  for (const name of FIREBASE_SWITCHES) {
    addMetaDataItemToMainApplication(application, name, "false");
  }
  return config;
}

/** A release build refuses plain HTTP, unless it is made for such a relay. */
function limitPlainHttp(config) {
  const application = getMainApplicationOrThrow(config.modResults);
  application.$["android:usesCleartextTraffic"] = String(
    /^http:/i.test(process.env.EXPO_PUBLIC_RELAY_URL ?? ""),
  );
  return config;
}

function dropPushEntitlement(config) {
  delete config.modResults["aps-environment"];
  return config;
}

function keepOnlyCatchUp(config) {
  config.modResults.UIBackgroundModes = ["processing"];
  return config;
}

module.exports = (config) =>
  withPlugins(config, [
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
    [withAndroidManifest, turnFirebaseOff],
    [withAndroidManifest, limitPlainHttp],
    [withEntitlementsPlist, dropPushEntitlement],
    [withInfoPlist, keepOnlyCatchUp],
  ]);
