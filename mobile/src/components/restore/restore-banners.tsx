import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { isWhole, type RestoreState } from '@/domain/backup-status';
import { formatTime } from '@/domain/day';
import { useApp } from '@/hooks/use-app';
import { useAwaitedFiles, useRestoreFromFile } from '@/hooks/use-files';
import { formatList, t } from '@/i18n';
import { Banner } from '../ui/banner';

export function AwaitedFilesBanner({ onChoose }: { onChoose: () => void }) {
  const { files, dismiss } = useAwaitedFiles();
  const [first] = files;
  if (!first) return null;

  const numbers = files
    .filter(({ setId }) => setId === first.setId)
    .map(({ number }) => String(number));
  const time = formatTime(first.savedAt);
  const message =
    first.total === 1
      ? t('The file saved on {time} has not been restored in full.', { time })
      : t(
          '{count, plural, =1 {File {numbers} of {total}, saved on {time}, has not been restored yet.} other {Files {numbers} of {total}, saved on {time}, have not been restored yet.}}',
          { count: numbers.length, numbers: formatList(numbers), total: first.total, time },
        );
  return (
    <Banner
      kind="error"
      icon="archive-outline"
      message={message}
      action={{ label: t('Choose a file'), onPress: onChoose }}
      onDismiss={dismiss}
    />
  );
}

const NEWS = {
  restoring: () => t('Your documents are being restored, the newest first.'),
  paused: () => t('Your restore is paused, so some documents are not here yet.'),
  interrupted: () => t('Your restore was interrupted, so some documents are not here yet.'),
  done: () => t('Your restore has finished.'),
  incomplete: () => t('Your restore has ended, but some pages could not be brought back.'),
};

function newsOf(state: RestoreState): keyof typeof NEWS | null {
  if (state.phase === 'done') return isWhole(state.result) ? 'done' : 'incomplete';
  return 'progress' in state ? state.phase : null;
}

export function HomeRestoreBanner() {
  const { restorer, fileRestorer } = useApp();
  const navigation = useNavigation();
  const restoreFromFile = useRestoreFromFile();
  const fromDrive = useStore(restorer.state, newsOf);
  const fromFile = useStore(fileRestorer.state, newsOf);
  const awaitsFiles = useAwaitedFiles().files.length > 0;

  const news = fromDrive ?? (fromFile === 'done' && awaitsFiles ? null : fromFile);
  if (!news) return <AwaitedFilesBanner onChoose={restoreFromFile} />;
  return (
    <Banner
      kind={news === 'incomplete' ? 'error' : 'tip'}
      icon="download-outline"
      message={NEWS[news]()}
      action={{
        label: t('Open Restore'),
        onPress: fromDrive ? () => navigation.navigate('Restore') : restoreFromFile,
      }}
    />
  );
}
