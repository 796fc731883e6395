import { Linking } from 'react-native';
import { createArchives } from './archives';
import { createBackgroundSchedule } from './background-backup';
import { createBilling } from './billing';
import { createBiometrics } from './biometrics';
import { createCamera } from './camera';
import { createClock } from './clock';
import { createContacts } from './contacts';
import { createCrypto } from './crypto';
import { createGallery } from './gallery';
import { createImageCompressor } from './image-compressor';
import { createPreferences, createSecrets } from './key-value-storage';
import { createLifecycle } from './lifecycle';
import { createLocalization } from './localization';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createPageFiles } from './page-files';
import { createQuarantine } from './quarantine';
import { createScreenPrivacy } from './screen-privacy';
import { createSharing } from './sharing';
import { createImaging, loadSkia } from './skia';
import { openSqlConnection } from './sql-connection';
import { createTemporaryFiles } from './temporary-files';
import { createWakeLock } from './wake-lock';

export { defineBackgroundBackup } from './background-backup';

/** No service touches the phone until it is first used. */
export function createDeviceServices() {
  return {
    openSql: openSqlConnection,
    files: createPageFiles(),
    temporaryFiles: createTemporaryFiles(),
    quarantine: createQuarantine(),
    archives: createArchives(),
    preferences: createPreferences(),
    secrets: createSecrets(),
    clock: createClock(),
    crypto: createCrypto(),
    lifecycle: createLifecycle(),
    localization: createLocalization(),
    network: createNetwork(),
    backgroundSchedule: createBackgroundSchedule(),
    wakeLock: createWakeLock(),
    camera: createCamera(),
    gallery: createGallery(),
    compressor: createImageCompressor(loadSkia),
    imaging: createImaging(),
    contacts: createContacts(),
    sharing: createSharing(),
    biometrics: createBiometrics(),
    screenPrivacy: createScreenPrivacy(),
    notifications: createNotifications(),
    billing: createBilling(),
    openSystemSettings: () => Linking.openSettings(),
  };
}
