import { useStore } from 'zustand';
import { listFailedDocuments, readBackupStats, readFailureCode } from '@/db/backup/queue';
import { findBackupAlerts } from '@/domain/backup-status';
import { describeBackup, describeDocumentBackup } from '@/domain/backup-text';
import type { DocumentRecord } from '@/domain/document';
import { t } from '@/i18n';
import { useAction } from './use-action';
import { useApp } from './use-app';
import { useRead } from './use-database';
import { useNow } from './use-today';

const FAILED_DOCUMENTS_SHOWN = 20;

/** Null until it has been read, so that nothing is claimed before then. */
export function useBackupOverview() {
  const status = useStore(useApp().backup.status);
  const stats = useRead(['backup', 'stats'], readBackupStats).data;
  const now = useNow();
  if (!stats) return null;
  return {
    status,
    stats,
    alerts: findBackupAlerts(status, stats, now),
    ...describeBackup(status, stats),
  };
}

export function useFailedDocuments() {
  return (
    useRead(['backup', 'failed'], (sql) => listFailedDocuments(sql, FAILED_DOCUMENTS_SHOWN)).data ??
    []
  );
}

export function useBackupFailureCode(id: string) {
  return useRead(['backup', 'failure', id], (sql) => readFailureCode(sql, id)).data;
}

export function useDocumentBackupStatus(record: DocumentRecord): string {
  return useStore(useApp().backup.status, (status) => describeDocumentBackup(record, status));
}

/** What pulling Home down does. A backup can take an hour, so toasts report on it, not a spinner. */
export function useBackUpOnPull(): () => void {
  const { backup, db, settings, toasts } = useApp();
  return useAction(async () => {
    if (!settings.getState().backupEnabled)
      return toasts.show(t('Backup is off. You can turn it on in Settings.'));
    toasts.show(t('Backing up'));
    await backup.backUpNow();
    toasts.show(describeBackup(backup.status.getState(), await db.read(readBackupStats)).title);
  }).run;
}
