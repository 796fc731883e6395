import { createApp } from '@/create-app';
import type { Services } from '@/services';
import { createFakeAccounts } from '../fakes/fake-accounts';
import { createFakeArchives } from '../fakes/fake-archives';
import { createFakeBilling } from '../fakes/fake-billing';
import { createFakeCompressor } from '../fakes/fake-compressor';
import { createFakeContacts } from '../fakes/fake-contacts';
import { createFakeDisk } from '../fakes/fake-disk';
import { createFakeDrive } from '../fakes/fake-drive';
import { createFakeDrives } from '../fakes/fake-drives';
import { createFakeImaging } from '../fakes/fake-imaging';
import { createFakeKeyValueStorage } from '../fakes/fake-key-value-storage';
import { createFakeLocalization } from '../fakes/fake-localization';
import { createFakeNotifications } from '../fakes/fake-notifications';
import { createFakeCamera, createFakeGallery } from '../fakes/fake-photos';
import { createFakeQuarantine } from '../fakes/fake-quarantine';
import { createFakeBiometrics, createFakeScreenPrivacy } from '../fakes/fake-security';
import { createFakeSharing } from '../fakes/fake-sharing';
import {
  createFakeBackgroundSchedule,
  createFakeClock,
  createFakeCrypto,
  createFakeLifecycle,
  createFakeNetwork,
  createFakeWakeLock,
} from '../fakes/fake-system';
import { makeUpLogin } from './logins';
import { createNodeSql } from './node-sql';
import { libraryShortcuts } from './test-library';

export const LOGIN = makeUpLogin('owner');

/** Our backend and the user's drive. Phones that share one can back up and restore through it. */
function createCloud() {
  return { accounts: createFakeAccounts(), drive: createFakeDrive() };
}

export function createFakeServices(seed: number, cloud = createCloud()) {
  const clock = createFakeClock();
  const disk = createFakeDisk(clock);
  const network = createFakeNetwork();
  const systemSettings = { opened: false };
  const sql = createNodeSql();
  const services = {
    openSql: sql.openSql,
    files: disk.files,
    temporaryFiles: disk.temporaryFiles,
    quarantine: createFakeQuarantine(disk.files),
    archives: createFakeArchives(),
    preferences: createFakeKeyValueStorage(),
    secrets: createFakeKeyValueStorage(),
    clock,
    crypto: createFakeCrypto(seed),
    lifecycle: createFakeLifecycle(),
    localization: createFakeLocalization(),
    network,
    backgroundSchedule: createFakeBackgroundSchedule(),
    wakeLock: createFakeWakeLock(),
    openSystemSettings: async () => void (systemSettings.opened = true),
    camera: createFakeCamera(disk),
    gallery: createFakeGallery(disk),
    compressor: createFakeCompressor(disk),
    imaging: createFakeImaging(),
    contacts: createFakeContacts(),
    sharing: createFakeSharing(disk),
    biometrics: createFakeBiometrics(),
    screenPrivacy: createFakeScreenPrivacy(),
    notifications: createFakeNotifications(),
    billing: createFakeBilling(clock),
    connectAccounts: cloud.accounts.connect,
    drives: createFakeDrives([cloud.drive], network),
  } satisfies Services;
  return { ...services, disk, sql, systemSettings };
}

interface Options {
  seed?: number;
  cloud?: ReturnType<typeof createCloud>;
}

export type TestPhone = ReturnType<typeof boot>;

function boot(
  services: ReturnType<typeof createFakeServices>,
  cloud: ReturnType<typeof createCloud>,
) {
  const app = createApp(services);
  return { ...services, services, cloud, app, papers: libraryShortcuts({ ...services, ...app }) };
}

/** A fresh install, not yet opened. It is noon on 15 June 2026. */
export function installApp({ seed = 1, cloud = createCloud() }: Options = {}): TestPhone {
  return boot(createFakeServices(seed, cloud), cloud);
}

/** The same phone after its app was killed: storage is as it was, and memory is gone. */
export function reboot(phone: TestPhone, replaced: Partial<TestPhone['services']> = {}): TestPhone {
  return boot({ ...phone.services, ...replaced }, phone.cloud);
}

/** A phone whose owner is past Welcome. */
export async function createPhone(options?: Options): Promise<TestPhone> {
  const phone = installApp(options);
  await phone.app.db.open();
  await phone.app.settings.update({ welcomed: true });
  return phone;
}

export async function createPremiumPhone(options?: Options): Promise<TestPhone> {
  const phone = await createPhone(options);
  await phone.app.premium.buy('premium.yearly');
  return phone;
}

export async function createPhoneWithBackup(options?: Options): Promise<TestPhone> {
  const phone = await createPremiumPhone(options);
  await phone.app.accounts.register(LOGIN);
  await phone.app.accounts.setDriveLink(phone.cloud.drive.link);
  await phone.app.backup.turnOn(await phone.app.backup.previewDrive());
  return phone;
}
