import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const LAUNCH_LINE = /let delegate = ReactNativeDelegate\(\)/;

const excludeFromBackup = (folders: string[]) => `\
    for name in ${JSON.stringify(folders)} {
      var folder = URL.documentsDirectory.appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }`;

/**
 * iOS copies an app's Documents folder to iCloud, and no Expo module can opt out.
 * This marks `folders` inside it at every launch, before any JavaScript runs.
 */
const withNoIcloudBackup: ConfigPlugin<{ folders: string[] }> = (config, { folders }) =>
  withAppDelegate(config, (mod) => {
    // This throws, and so stops the build, if Expo's template ever loses the line.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: excludeFromBackup(folders),
      anchor: LAUNCH_LINE,
      offset: 0,
      tag: 'no-icloud-backup',
      comment: '//',
    }).contents;
    return mod;
  });

export default withNoIcloudBackup;
