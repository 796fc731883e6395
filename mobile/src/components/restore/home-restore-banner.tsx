import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { isWhole, type RestoreState } from '@/domain/backup-status';
import { useApp } from '@/hooks/use-app';
import { Banner } from '../ui/banner';

const NEWS: Partial<Record<RestoreState['phase'], string>> = {
  restoring: 'Your documents are being restored, the newest first.',
  paused: 'Your restore is paused, so some documents are not here yet.',
  interrupted: 'Your restore was interrupted, so some documents are not here yet.',
  done: 'Your restore has finished.',
};

export function HomeRestoreBanner() {
  const navigation = useNavigation();
  const { state } = useApp().restorer;
  const news = useStore(state, ({ phase }) => NEWS[phase]);
  const hasGaps = useStore(state, (now) => now.phase === 'done' && !isWhole(now.result));
  if (!news) return null;
  return (
    <Banner
      kind={hasGaps ? 'error' : 'tip'}
      icon="cloud-download-outline"
      message={hasGaps ? 'Your restore has ended, but some pages could not be brought back.' : news}
      action={{ label: 'Open Restore', onPress: () => navigation.navigate('Restore') }}
    />
  );
}
