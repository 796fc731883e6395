import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import type { RestoreState } from '@/domain/backup-status';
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
  const news = useStore(useApp().restorer.state, ({ phase }) => NEWS[phase]);
  if (!news) return null;
  return (
    <Banner
      kind="tip"
      icon="cloud-download-outline"
      message={news}
      action={{ label: 'Open Restore', onPress: () => navigation.navigate('Restore') }}
    />
  );
}
