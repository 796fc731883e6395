import type { Database } from '@/db/database';
import type { PageStore } from '@/documents/page-store';
import type { Accounts } from '@/services/accounts';
import type { Drives } from '@/services/cloud-drive';
import type { PageFiles } from '@/services/storage';
import type { BackgroundSchedule, Clock, Crypto, Lifecycle, Network } from '@/services/system';
import type { Premium } from '@/store/premium';
import type { SessionStore } from '@/store/session-store';
import type { SettingsStore } from '@/store/settings-store';

export interface SharedDependencies {
  db: Database;
  settings: SettingsStore;
  session: SessionStore;
  accounts: Pick<Accounts, 'getDriveLink'>;
  drives: Pick<Drives, 'open'>;
  files: PageFiles;
  network: Network;
  lifecycle: Lifecycle;
  clock: Clock;
  crypto: Crypto;
}

export interface BackupDependencies extends SharedDependencies {
  premium: Pick<Premium, 'isActive'>;
  backgroundSchedule: BackgroundSchedule;
}

export interface RestoreDependencies extends SharedDependencies {
  pageStore: PageStore;
  backup: { holdDuring: <Result>(work: () => Promise<Result>) => Promise<Result> };
}
