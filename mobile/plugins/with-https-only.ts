import {
  AndroidConfig,
  withAndroidManifest,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

const withHttpsOnly: ConfigPlugin = (config) => withHttpsOnIos(withHttpsOnAndroid(config));

const withHttpsOnAndroid: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return mod;
  });

// Expo's template allows plain HTTP on the local network, where a home drive may well be.
const withHttpsOnIos: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.NSAppTransportSecurity = { NSAllowsArbitraryLoads: false };
    return mod;
  });

export default withHttpsOnly;
