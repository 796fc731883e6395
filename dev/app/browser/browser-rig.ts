import { createFakeAccounts } from '@paperpeti/mobile/test/fakes/fake-accounts';
import { createFakeArchives } from '@paperpeti/mobile/test/fakes/fake-archives';
import { createFakeContacts } from '@paperpeti/mobile/test/fakes/fake-contacts';
import { createFakeDrive } from '@paperpeti/mobile/test/fakes/fake-drive';
import { createFakeDrives } from '@paperpeti/mobile/test/fakes/fake-drives';
import { createFakeKeyValueStorage } from '@paperpeti/mobile/test/fakes/fake-key-value-storage';
import { createFakeNotifications } from '@paperpeti/mobile/test/fakes/fake-notifications';
import { createFakeQuarantine } from '@paperpeti/mobile/test/fakes/fake-quarantine';
import {
  createFakeBiometrics,
  createFakeScreenPrivacy,
} from '@paperpeti/mobile/test/fakes/fake-security';
import {
  createFakeBackgroundSchedule,
  createFakeNetwork,
  createFakeWakeLock,
} from '@paperpeti/mobile/test/fakes/fake-system';
import { LogBox } from 'react-native';
import { createDeviceServices } from '@/device';
import { createSkiaImaging } from '@/device/imaging/skia-imaging';
import { createSessionStore } from '@/store/session-store';
import { TEST_LOGIN } from '../../api/settings';
import { createRig, type Rig } from '../rig';
import { withShortAddresses } from './browser-camera';
import {
  browserCompressor,
  browserTemporaryFiles,
  downloadInsteadOfSharing,
  openBrowserFiles,
} from './browser-files';
import { loadBrowserSkia } from './browser-skia';
import { driveCommands } from './drive-commands';
import { applyTextSize } from './text-size';

/** The browser is only a way to look at screens, so all that is not a screen is a stand-in here. */
export async function createBrowserRig(): Promise<Rig> {
  applyTextSize();
  LogBox.ignoreLogs(['BackHandler is not supported on web']);
  const device = createDeviceServices();
  const skia = await loadBrowserSkia();
  const network = createFakeNetwork();
  const archives = createFakeArchives();
  const contacts = createFakeContacts();
  const biometrics = createFakeBiometrics();
  const notifications = createFakeNotifications();
  const drive = createFakeDrive();
  const drives = createFakeDrives([drive], network);

  const backend = createFakeAccounts();
  const testAccount = backend.connect(createSessionStore(createFakeKeyValueStorage()).getState());
  await testAccount.register(TEST_LOGIN);
  await testAccount.setDriveLink(drive.link);

  const files = await openBrowserFiles();
  const quarantine = createFakeQuarantine(files);
  // Opening the page with ?damaged-database shows what a database that will not open looks like.
  const isDamaged = location.search.includes('damaged-database');
  const { app, commands: shared } = createRig(
    {
      ...device,
      openSql: isDamaged ? quarantine.damagedUntilTaken(device.openSql) : device.openSql,
      quarantine,
      files,
      temporaryFiles: browserTemporaryFiles,
      secrets: createFakeKeyValueStorage(),
      camera: withShortAddresses(device.camera),
      compressor: browserCompressor,
      imaging: createSkiaImaging(skia),
      sharing: downloadInsteadOfSharing,
      biometrics: { ...biometrics, authenticate: async (reason) => confirm(reason) },
      screenPrivacy: createFakeScreenPrivacy(),
      backgroundSchedule: createFakeBackgroundSchedule(),
      connectAccounts: backend.connect,
      network,
      archives,
      wakeLock: createFakeWakeLock(),
      contacts,
      notifications,
      drives,
    },
    skia,
  );
  network.onChange((connection) => backend.setOnline(connection !== 'none'));

  function pickSavedFile(share: number) {
    const file = [...archives.folder.values()].at(-1);
    if (file) archives.willPick(file.slice(0, file.length * share));
  }

  const commands = {
    ...shared,
    ...driveCommands(drive, drives),
    'Network: Wi-Fi': () => network.switchTo('wifi'),
    'Network: mobile data': () => network.switchTo('mobile'),
    'Network: none': () => network.switchTo('none'),
    'Account: sign-in expired': () => backend.expireSignIns(),
    'Account: damage the link': () => backend.damageLink(app.session.getState().email ?? ''),
    'Files: pick the saved file next': () => pickSavedFile(1),
    'Files: pick a cut copy next': () => pickSavedFile(0.8),
    'Deny contacts': () => contacts.deny(),
    'Deny notifications': () => notifications.deny(),
    'Fingerprints: none': () => biometrics.setScreenLock('passcode_only'),
    'Fingerprints: enrolled': () => biometrics.setScreenLock('fingerprint'),
  };
  // For the walk that photographs the screens.
  Object.assign(globalThis, { devCommands: commands, driveLink: drive.link });
  return { app, commands };
}
