import { createFakeAccounts } from '@paperpeti/mobile/test/fakes/fake-accounts';
import { createBackupPhone } from '@paperpeti/mobile/test/support/backup-phone';
import { OWNER } from '@paperpeti/mobile/test/support/backup-world';
import type { ConnectAccounts, DriveLink } from '@/services/accounts';
import { createNodeDrives } from './client';

export type WebDavPhone = ReturnType<typeof createWebDavPhone>;

/** An empty phone with the real engine and WebDAV client. Two phones need two seeds. */
export function createWebDavPhone(seed: number, connectAccounts: ConnectAccounts) {
  return createBackupPhone({ seed, connectAccounts, connectDrives: () => createNodeDrives() });
}

/** The same, signed in to a stand-in for our server and linked to the drive. */
export async function phoneLinkedTo(link: DriveLink, seed: number): Promise<WebDavPhone> {
  const phone = createWebDavPhone(seed, createFakeAccounts({ allowHttp: true }).connect);
  await phone.accounts.register(OWNER);
  await phone.accounts.setDriveLink(link);
  return phone;
}
