import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** Where device management lists the app for lock task, Android locks it from the moment it opens. */
const withLockTask: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    Object.assign(activity.$, { 'android:lockTaskMode': 'if_whitelisted' });
    return mod;
  });

export default withLockTask;
