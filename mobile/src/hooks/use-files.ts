import { useNavigation } from '@react-navigation/native';
import { millisecondsInDay } from 'date-fns/constants';
import { countUnprotected, listAwaitedFiles, stopAwaitingFiles } from '@/db/backup/files';
import { useAction } from './use-action';
import { useApp, useSetting } from './use-app';
import { usePremiumStatus } from './use-premium';
import { useRead } from './use-database';
import { useNow } from './use-today';

const UNPROTECTED_TO_MENTION = 10;
const NOTICE_GAP_MS = 30 * millisecondsInDay;

/** Returns a function that opens the screen, and the picker over it unless a file is being restored. */
export function useRestoreFromFile(): () => void {
  const { fileRestorer } = useApp();
  const navigation = useNavigation();
  return useAction(async () => {
    navigation.navigate('RestoreFile');
    if (fileRestorer.state.getState().phase === 'idle') await fileRestorer.choose();
  }).run;
}

/** The files of a set that have not been restored, though another of that set has. */
export function useAwaitedFiles() {
  const { db } = useApp();
  const files = useRead(['backup', 'awaited files'], listAwaitedFiles).data ?? [];
  return { files, dismiss: useAction(() => db.write('backup', stopAwaitingFiles)).run };
}

/** How many documents are in no backup or file, or null while that is not worth saying. */
export function useUnprotectedCount(): number | null {
  const count = useRead(['backup', 'unprotected'], countUnprotected).data ?? 0;
  const sinceNotice = Math.abs(useNow() - (useSetting('unprotectedNoticeAt') ?? -Infinity));
  const hasPremium = usePremiumStatus() === 'active';
  // Backup has its own words for whatever else keeps documents from the drive.
  const isBackupOn = useSetting('backupEnabled') && hasPremium;
  return count >= UNPROTECTED_TO_MENTION && sinceNotice >= NOTICE_GAP_MS && !isBackupOn
    ? count
    : null;
}
