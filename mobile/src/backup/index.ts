import type { Database } from '@/db/database';
import type { PageStore } from '@/documents/page-store';
import type { Services } from '@/services';
import type { Accounts } from '@/services/accounts';
import type { Premium } from '@/store/premium';
import type { SessionStore } from '@/store/session-store';
import type { SettingsStore } from '@/store/settings-store';
import { createDriveConnector } from './drive/connect';
import { createBackupEngine } from './engine';
import { createFileRestorer } from './file/restorer';
import { createFileSaver } from './file/saver';
import { createRestorer } from './pull/restorer';
import { createBackupTriggers } from './triggers';

interface Dependencies {
  db: Database;
  pageStore: PageStore;
  settings: SettingsStore;
  session: SessionStore;
  accounts: Accounts;
  premium: Premium;
}

/** Joins the parts of backup and restore. docs/backup.md follows a page through them. */
export function createBackup(
  { db, pageStore, settings, session, accounts, premium }: Dependencies,
  services: Services,
) {
  const { files, clock, crypto, drives, network, lifecycle, backgroundSchedule, wakeLock } =
    services;
  const { archives, sharing } = services;
  const phone = { db, pageStore, files, clock, crypto };

  const connector = createDriveConnector({ phone, settings, session, accounts, drives, network });
  const backup = createBackupEngine({ db, connector, settings, premium, network, clock });
  const restorer = createRestorer({ db, connector, backup });
  const triggers = createBackupTriggers({
    db,
    backup,
    restorer,
    settings,
    session,
    network,
    lifecycle,
    clock,
    backgroundSchedule,
    wakeLock,
  });
  return {
    backup: { ...backup, ...triggers },
    restorer,
    fileSaver: createFileSaver({ phone, archives, sharing, wakeLock }),
    fileRestorer: createFileRestorer({ phone, archives, wakeLock }),
  };
}
