import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { SignInRow } from '@/components/account/sign-in-row';
import { RestoreStep } from '@/components/restore/restore-step';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { MenuRow } from '@/components/ui/menu-row';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Text } from '@/components/ui/text';
import { useSignIn } from '@/hooks/use-account';
import { useApp } from '@/hooks/use-app';
import { useRestoreFromFile } from '@/hooks/use-files';
import { useOnFocus } from '@/hooks/use-on-focus';
import { t } from '@/i18n';

export function RestoreScreen() {
  const { restorer, session } = useApp();
  const navigation = useNavigation();
  const { signedIn } = useSignIn();
  const phase = useStore(restorer.state, (state) => state.phase);
  const hasBegun = useStore(restorer.state, (state) => 'progress' in state || 'result' in state);
  const restoreFromFile = useRestoreFromFile();
  const preview = () => void restorer.preview();

  useOnFocus(() => {
    const hasResultToShow = restorer.state.getState().phase === 'done';
    if (session.getState().status === 'signed_in' && !hasResultToShow) preview();
  });
  useEffect(() => restorer.clearResult, [restorer]);

  return (
    <PushedScreen title={t('Restore')}>
      <ScrollBody>
        {signedIn ? (
          <>
            <SignInRow />
            <RestoreStep restorer={restorer} onStartOver={preview} />
            {phase === 'idle' && <Button label={t('Look for a backup')} onPress={preview} />}
            {phase === 'found' && (
              <Text kind="small" tone="muted" centred>
                {t('Downloads on Wi-Fi or mobile data. You can pause it.')}
              </Text>
            )}
          </>
        ) : (
          <EmptyState
            icon="cloud-download-outline"
            message={t('Sign in to find the backup on your drive. Restoring is always free.')}
          >
            <Button label={t('Sign in')} onPress={() => navigation.navigate('SignIn')} />
          </EmptyState>
        )}
        {!hasBegun && (
          <MenuRow
            icon="archive-outline"
            label={t('Restore from a file')}
            hint={t('Needs no account or network')}
            onPress={restoreFromFile}
          />
        )}
      </ScrollBody>
    </PushedScreen>
  );
}
