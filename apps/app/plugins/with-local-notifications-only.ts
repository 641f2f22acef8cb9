import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const FIREBASE_SWITCHES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_data_collection_default_enabled',
  'delivery_metrics_exported_to_big_query_enabled',
];

/** What expo-notifications and its libraries ask for, to serve push, schedules and launchers' counters. */
const UNUSED = [
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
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

/** expo-notifications links Firebase on Android. The app raises its own notifications, so that stays off. */
const withLocalNotificationsOnly: ConfigPlugin = (config) =>
  withAndroidManifest(AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const name of FIREBASE_SWITCHES)
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    return mod;
  });

export default withLocalNotificationsOnly;
