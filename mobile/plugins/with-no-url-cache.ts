import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/** iOS keeps requests and their answers in a cache on disk, which would hold pages and the drive's login. */
const withNoUrlCache: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'no-url-cache',
      newSrc: '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      src: mod.modResults.contents,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

export default withNoUrlCache;
