import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Attaching a keyboard with arrow keys changes Android's `navigation` configuration, which would restart the app. */
const withNavigationConfigChange: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const configChanges = new Set(attributes['android:configChanges']?.split('|')).add('navigation');
    attributes['android:configChanges'] = [...configChanges].join('|');
    return manifestConfig;
  });

export default withNavigationConfigChange;
