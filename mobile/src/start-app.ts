import { millisecondsInHour } from 'date-fns/constants';
import type { App } from './create-app';
import { errorMessage } from './domain/errors/user-error';
import { t } from './i18n';
import type { Unsubscribe } from './services/system';

/** All that the first screen must wait for. It can be tried again after a failure. */
export async function openApp({ settings, db }: App): Promise<void> {
  await settings.load();
  await db.open();
}

async function cleanUpAfterLastRun({ services, library, scanner }: App): Promise<void> {
  const launchedAt = services.clock.now();
  await scanner.queueForLatestDraft(await services.gallery.takeInterruptedPick());
  await services.temporaryFiles.sweep({ madeBefore: launchedAt });
  await library.drafts.deleteUnchanged(launchedAt);
  await library.trash.eraseExpired();
  await library.pageStore.sweepStrays();
}

async function cleanUpOnReturn({ services, library }: App): Promise<void> {
  // A file shared a moment ago may still be being read by the app that received it.
  await services.temporaryFiles.sweep({ madeBefore: services.clock.now() - millisecondsInHour });
  await library.trash.eraseExpired();
}

/** All that can wait until the first screen is up, and then goes on for as long as the app is open. */
export function startApp(app: App): Unsubscribe {
  const report = (error: unknown, otherwise: string) =>
    app.toasts.show(errorMessage(error, otherwise));
  const reportCleanUp = (error: unknown) =>
    report(error, t('Some old files could not be cleared. Paperpeti will try again.'));
  const reportPhotos = (error: unknown) =>
    report(error, t('Some of your photos could not be added.'));

  function refreshAccounts() {
    void app.session.getState().load();
    void app.premium.verify();
  }

  refreshAccounts();
  cleanUpAfterLastRun(app)
    .catch(reportCleanUp)
    .then(() => app.scanner.resume())
    .catch(reportPhotos);

  const subscriptions = [
    app.services.lifecycle.onChange((phase) => {
      if (phase !== 'active') return;
      app.language.refresh();
      refreshAccounts();
      cleanUpOnReturn(app).catch(reportCleanUp);
      app.scanner.finishSavedPiles().catch(reportPhotos);
    }),
    // "Delete all local data" forgets the entitlement, and the subscription is still the user's.
    app.settings.subscribe((now, before) => now.welcomed && !before.welcomed && refreshAccounts()),
    app.services.network.onChange((connection) => {
      if (connection !== 'none') void app.queryClient.invalidateQueries({ queryKey: ['online'] });
    }),
    app.reminders.start((error) =>
      report(error, t('Your reminders could not be updated. Paperpeti will try again.')),
    ),
    app.backup.start(),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
