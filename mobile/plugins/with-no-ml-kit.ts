import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const DOWNLOAD_REQUEST = 'com.google.mlkit.vision.DEPENDENCIES';

/** Even with its scanner off, expo-camera's manifest asks Google Play to download ML Kit. */
const withNoMlKit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const removal = { $: { 'android:name': DOWNLOAD_REQUEST, 'tools:node': 'remove' } };
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, DOWNLOAD_REQUEST);
    application['meta-data'] = [...(application['meta-data'] ?? []), removal];
    return mod;
  });

export default withNoMlKit;
