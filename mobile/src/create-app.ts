import { createBackup } from './backup';
import { createDatabase } from './db/database';
import { createLibrary } from './documents/library';
import { createPageSharing } from './export/page-sharing';
import { createQueryClient } from './hooks/query-client';
import { createReminders } from './reminders/reminders';
import { createScanner } from './scan/scanner';
import type { Services } from './services';
import { coverSystemWindows } from './store/covered-services';
import { createLanguageStore } from './store/language-store';
import { createLockStore } from './store/lock-store';
import { createPremium } from './store/premium';
import { createSessionStore } from './store/session-store';
import { createSettingsStore } from './store/settings-store';
import { createToastStore } from './store/toast-store';

export type App = ReturnType<typeof createApp>;

/** Builds the one database, the stores and the capabilities. It starts nothing and touches no service. */
export function createApp(given: Services) {
  const { biometrics, clock, lifecycle } = given;
  const toasts = createToastStore();
  const settings = createSettingsStore(given.preferences);
  const language = createLanguageStore(settings, given.localization);
  const lock = createLockStore({ biometrics, lifecycle, clock, settings, warn: toasts.show });

  const services = coverSystemWindows(given, lock);
  const { billing, compressor, files, imaging, notifications, temporaryFiles } = services;
  const session = createSessionStore(services.secrets);
  const db = createDatabase(services.openSql, {
    async beforeCreating() {
      // Any pages here belong to a damaged database, and a new one would sweep them as strays.
      await services.quarantine.addPages();
      // The iOS keychain outlives an uninstall, and a fresh install must not inherit its sign-in.
      const isFreshInstall = (await services.quarantine.size()) === 0;
      if (isFreshInstall) await session.getState().clear();
    },
  });

  const library = createLibrary(db, services);
  const accounts = services.connectAccounts(session.getState());
  const premium = createPremium({ billing, settings, clock });
  const reminders = createReminders({ db, settings, language, notifications, lifecycle, clock });
  const scanner = createScanner({ db, library, imaging, compressor, files });
  const pageSharing = createPageSharing({ db, files, temporaryFiles, compressor, imaging });
  const { pageStore } = library;
  const { backup, restorer, fileSaver, fileRestorer } = createBackup(
    { db, pageStore, settings, session, accounts, premium },
    services,
  );

  /** The drive is not touched. Settings go last, since clearing them is what shows Welcome. */
  async function deleteAllLocalData(): Promise<void> {
    await restorer.dismiss();
    await fileRestorer.dismiss();
    await backup.holdDuring(async () => {
      await services.quarantine.clear();
      await library.wipe();
      await reminders.align();
      await notifications.dismissShown();
      await accounts.signOut();
      await settings.clear();
    });
    toasts.hide();
  }

  /** With no screen up, nothing else tells the reminders of what a sync has brought. */
  async function runBackgroundTask(): Promise<void> {
    await backup.runInBackground();
    await reminders.align();
  }

  return {
    services,
    db,
    queryClient: createQueryClient(db),
    settings,
    language,
    session,
    toasts,
    lock,
    premium,
    accounts,
    library,
    scanner,
    pageSharing,
    reminders,
    backup,
    restorer,
    fileSaver,
    fileRestorer,
    deleteAllLocalData,
    runBackgroundTask,
  };
}
