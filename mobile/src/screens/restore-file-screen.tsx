import { useEffect } from 'react';
import { useStore } from 'zustand';
import { AwaitedFilesBanner } from '@/components/restore/restore-banners';
import { RestoreStep } from '@/components/restore/restore-step';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { t } from '@/i18n';

export function RestoreFileScreen() {
  const { fileRestorer } = useApp();
  const phase = useStore(fileRestorer.state, (state) => state.phase);
  const choose = useAction(() => fileRestorer.choose());

  // A restore goes on after the screen is left. Anything else ends with it, and so does the file's copy.
  useEffect(
    () => () => {
      if (!('progress' in fileRestorer.state.getState())) void fileRestorer.dismiss();
    },
    [fileRestorer],
  );

  return (
    <PushedScreen title={t('Restore from a file')}>
      <ScrollBody>
        {phase === 'done' && <AwaitedFilesBanner onChoose={choose.run} />}
        {phase === 'idle' && (
          <EmptyState
            icon="archive-outline"
            message={t(
              'Choose a ZIP file that Paperpeti saved. Nothing on this phone will be lost.',
            )}
          >
            <Button label={t('Choose a file')} onPress={choose.run} />
          </EmptyState>
        )}
        <RestoreStep restorer={fileRestorer} onStartOver={choose.run} />
      </ScrollBody>
    </PushedScreen>
  );
}
