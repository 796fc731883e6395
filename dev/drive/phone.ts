import { createFakeAccounts } from '@paperpeti/mobile/test/fakes/fake-accounts';
import { createBackupPhone } from '@paperpeti/mobile/test/support/backup-phone';
import { makeUpLogin } from '@paperpeti/mobile/test/support/logins';
import type { ConnectAccounts, DriveLink } from '@/services/accounts';
import { createNodeDrives } from './client';

export type WebDavPhone = Awaited<ReturnType<typeof createWebDavPhone>>;

/** An empty phone with the real engine and WebDAV client. Two phones need two seeds. */
export async function createWebDavPhone(seed: number, connectAccounts: ConnectAccounts) {
  const phone = createBackupPhone({
    seed,
    connectAccounts,
    connectDrives: () => createNodeDrives(),
  });
  await phone.db.open();
  return phone;
}

/** The same, signed in to a stand-in for our server and linked to the drive. */
export async function phoneLinkedTo(link: DriveLink, seed: number): Promise<WebDavPhone> {
  const phone = await createWebDavPhone(seed, createFakeAccounts().connect);
  await phone.accounts.register(makeUpLogin('owner'));
  await phone.accounts.setDriveLink(link);
  return phone;
}
