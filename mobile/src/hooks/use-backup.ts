import { useStore } from 'zustand';
import { type BackupFigures, hasLostToAnotherPhone, readBackupFigures } from '@/db/backup/figures';
import {
  describeBackup,
  describeDocumentBackup,
  findBackupTrouble,
} from '@/domain/describe-backup';
import type { DocumentRecord } from '@/domain/document';
import { useAction } from './use-action';
import { useApp } from './use-app';
import { useRead } from './use-database';
import { useNow } from './use-today';

const NO_FIGURES: BackupFigures = {
  pending: 0,
  pendingBytes: 0,
  failed: 0,
  changedElsewhere: 0,
  waitingSince: null,
};

export function useBackupOverview() {
  const status = useStore(useApp().backup.status);
  const figures = useRead(['backup', 'figures'], readBackupFigures).data ?? NO_FIGURES;
  const trouble = findBackupTrouble(status, figures, useNow());
  return { status, figures, trouble, ...describeBackup(status, figures) };
}

export function useDocumentBackupStatus(record: DocumentRecord): string {
  return useStore(useApp().backup.status, (status) => describeDocumentBackup(record, status));
}

export function useHasLostToAnotherPhone(id: string): boolean {
  return useRead(['backup', 'lost', id], (sql) => hasLostToAnotherPhone(sql, id)).data ?? false;
}

/** What pulling Home down does. A backup can take an hour, so toasts report on it, not a spinner. */
export function useBackUpOnPull(): () => void {
  const { backup, db, settings, toasts } = useApp();
  return useAction(async () => {
    if (!settings.getState().backupEnabled)
      return toasts.show('Backup is off. You can turn it on in Settings.');
    toasts.show('Backing up');
    await backup.backUpNow();
    toasts.show(describeBackup(backup.status.getState(), await db.read(readBackupFigures)).title);
  }).run;
}
