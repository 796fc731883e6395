import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { SignInRow } from '@/components/account/sign-in-row';
import { RestoreOffer } from '@/components/restore/restore-offer';
import { RestoreOutcome } from '@/components/restore/restore-outcome';
import { RestoreProgressCard } from '@/components/restore/restore-progress-card';
import { FailureBanner } from '@/components/backup/banners';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Spinner } from '@/components/ui/loaded';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useSignIn } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useOnFocus } from '@/hooks/use-on-focus';

export function RestoreScreen() {
  const { restorer, session } = useApp();
  const navigation = useNavigation();
  const { signedIn } = useSignIn();

  useOnFocus(() => {
    const hasResultToShow = restorer.state.getState().phase === 'done';
    if (session.getState().status === 'signed_in' && !hasResultToShow) void restorer.preview();
  });

  useEffect(() => restorer.clearResult, [restorer]);

  return (
    <PushedScreen title="Restore">
      <ScrollBody>
        {signedIn ? (
          <>
            <SignInRow />
            <RestoreStep />
          </>
        ) : (
          <EmptyState
            icon="cloud-download-outline"
            message="Sign in to find the backup on your drive. Restoring is always free."
          >
            <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
          </EmptyState>
        )}
      </ScrollBody>
    </PushedScreen>
  );
}

function RestoreStep() {
  const { restorer, settings } = useApp();
  const navigation = useNavigation();
  const state = useStore(restorer.state);
  const lookAgain = () => void restorer.preview();
  const leave = () => navigation.goBack();

  const begin = useAction(async () => {
    await settings.update({ welcomed: true });
    void restorer.restore();
  });
  const finish = useAction(() => restorer.dismiss().then(leave));

  switch (state.phase) {
    case 'idle':
      return <Button label="Look for a backup" onPress={lookAgain} />;
    case 'previewing':
      return (
        <EmptyState icon="cloud-outline" message="Looking for your backup">
          <Spinner />
        </EmptyState>
      );
    case 'preview_failed':
      return <FailureBanner failure={state.failure} onRetry={lookAgain} />;
    case 'no_backup':
      return (
        <EmptyState icon="cloud-outline" message="No backup found for this account">
          <Button kind="secondary" label="Look again" onPress={lookAgain} />
        </EmptyState>
      );
    case 'found':
      return (
        <RestoreOffer
          preview={state.preview}
          onRestore={begin.run}
          onLookAgain={lookAgain}
          onCancel={finish.run}
        />
      );
    case 'restoring':
    case 'paused':
    case 'interrupted':
      return (
        <>
          {state.phase === 'interrupted' && (
            <FailureBanner failure={state.failure} onRetry={begin.run} />
          )}
          <RestoreProgressCard phase={state.phase} progress={state.progress} onStopped={leave} />
        </>
      );
    case 'done':
      return (
        <>
          <RestoreOutcome
            result={state.result}
            onBringBack={() => void restorer.bringBack(state.result.leftOut.map(({ id }) => id))}
          />
          <Button label="Done" onPress={finish.run} />
        </>
      );
  }
}
