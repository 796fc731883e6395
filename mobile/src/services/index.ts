import type { ConnectAccounts } from './accounts';
import type { Archives } from './archives';
import type { Billing } from './billing';
import type { Drives } from './cloud-drive';
import type { Contacts } from './contacts';
import type { Imaging } from './imaging';
import type { Localization } from './localization';
import type { Notifications } from './notifications';
import type { Camera, Gallery, ImageCompressor } from './photos';
import type { Quarantine } from './quarantine';
import type { Biometrics, ScreenPrivacy } from './security';
import type { Sharing } from './sharing';
import type { SqlConnection } from './sql';
import type { KeyValueStorage, PageFiles, TemporaryFiles } from './storage';
import type { BackgroundSchedule, Clock, Crypto, Lifecycle, Network, WakeLock } from './system';

/** Everything outside the app that it relies on. An entry point hands these to `createApp`. */
export interface Services {
  openSql: () => Promise<SqlConnection>;
  files: PageFiles;
  temporaryFiles: TemporaryFiles;
  quarantine: Quarantine;
  archives: Archives;
  preferences: KeyValueStorage;
  secrets: KeyValueStorage;

  clock: Clock;
  crypto: Crypto;
  lifecycle: Lifecycle;
  localization: Localization;
  network: Network;
  backgroundSchedule: BackgroundSchedule;
  wakeLock: WakeLock;
  openSystemSettings: () => Promise<void>;

  camera: Camera;
  gallery: Gallery;
  compressor: ImageCompressor;
  imaging: Imaging;
  contacts: Contacts;
  sharing: Sharing;
  biometrics: Biometrics;
  screenPrivacy: ScreenPrivacy;
  notifications: Notifications;

  // Only these three use the network.
  billing: Billing;
  connectAccounts: ConnectAccounts;
  drives: Drives;
}
