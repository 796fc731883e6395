import { useNavigation } from '@react-navigation/native';
import { type StoreApi, useStore } from 'zustand';
import type { RestoreProgress, RestoreState } from '@/domain/backup-status';
import { formatBytes } from '@/domain/numbers';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { t } from '@/i18n';
import { FailureBanner } from '../backup/banners';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Dialog } from '../ui/dialog';
import { EmptyState } from '../ui/empty-state';
import { Spinner } from '../ui/loaded';
import { useOverlays } from '../ui/overlay-host';
import { Point } from '../ui/point';
import { ProgressBar } from '../ui/progress-bar';
import { SideBySide } from '../ui/side-by-side';
import { Text } from '../ui/text';
import { RestoreOffer } from './restore-offer';
import { RestoreOutcome } from './restore-outcome';

/** A restore from the drive or from a file. Only the first can be paused. */
interface Restorer {
  state: Omit<StoreApi<RestoreState>, 'setState'>;
  preview: () => Promise<void>;
  restore: () => Promise<void>;
  pause?: () => Promise<void>;
  bringBack: (ids: string[]) => Promise<void>;
  dismiss: () => Promise<void>;
}

interface ProgressProps {
  restorer: Restorer;
  phase: 'restoring' | 'paused' | 'interrupted';
  progress: RestoreProgress;
}

function ProgressCard({ restorer, phase, progress }: ProgressProps) {
  const navigation = useNavigation();
  const overlays = useOverlays();
  const { documentsDone, documentsTotal, bytesDone, bytesTotal } = progress;
  const { pause, restore, dismiss } = restorer;
  // The pages that have arrived are stored first, which can take a moment.
  const pausing = useAction(async () => pause?.());
  const titles = {
    restoring: t('Restoring'),
    paused: t('Restore is paused'),
    interrupted: t('Restore was interrupted'),
  };

  const confirmStop = () =>
    overlays.show(
      <Dialog
        title={t('Stop restoring?')}
        message={t('The documents that have arrived stay. You can restore the rest at any time.')}
        confirmLabel={t('Stop')}
        onConfirm={() => dismiss().then(() => navigation.goBack())}
      />,
    );

  return (
    <Card>
      <Point
        icon="download-outline"
        title={titles[phase]}
        detail={t('The newest come first. You can go back and use them as they arrive.')}
      />
      <ProgressBar label={t('Restore progress')} done={bytesDone} total={bytesTotal} />
      {documentsTotal > 0 && (
        <Text kind="small" tone="muted">
          {[
            t('{count, plural, one {{done} of # document} other {{done} of # documents}}', {
              done: documentsDone,
              count: documentsTotal,
            }),
            t('{done} of {total}', {
              done: formatBytes(bytesDone),
              total: formatBytes(bytesTotal),
            }),
          ].join(' · ')}
        </Text>
      )}
      <SideBySide>
        <Button kind="secondary" label={t('Stop')} onPress={confirmStop} />
        {pause &&
          (phase === 'paused' ? (
            <Button label={t('Resume')} onPress={() => void restore()} />
          ) : (
            <Button label={t('Pause')} busy={pausing.busy} onPress={pausing.run} />
          ))}
      </SideBySide>
    </Card>
  );
}

/** Preview, Merge or Cancel, progress and result. */
export function RestoreStep({
  restorer,
  onStartOver,
}: {
  restorer: Restorer;
  onStartOver: () => void;
}) {
  const { settings } = useApp();
  const navigation = useNavigation();
  const state = useStore(restorer.state);

  const begin = useAction(async () => {
    await settings.update({ welcomed: true });
    void restorer.restore();
  });
  const finish = useAction(() => restorer.dismiss().then(() => navigation.goBack()));

  switch (state.phase) {
    case 'idle':
      return null;
    case 'previewing':
      return (
        <EmptyState icon="search-outline" message={t('Looking for your backup')}>
          <Spinner />
        </EmptyState>
      );
    case 'preview_failed':
      return <FailureBanner failure={state.failure} onRetry={onStartOver} />;
    case 'no_backup':
      return (
        <EmptyState icon="cloud-outline" message={t('No backup found for this account')}>
          <Button kind="secondary" label={t('Look again')} onPress={onStartOver} />
        </EmptyState>
      );
    case 'found':
      return (
        <RestoreOffer
          preview={state.preview}
          onRestore={begin.run}
          onCheckAgain={() => void restorer.preview()}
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
          <ProgressCard restorer={restorer} phase={state.phase} progress={state.progress} />
        </>
      );
    case 'done':
      return (
        <>
          <RestoreOutcome
            result={state.result}
            onBringBack={() => void restorer.bringBack(state.result.leftOut.map(({ id }) => id))}
          />
          <Button label={t('Done')} onPress={finish.run} />
        </>
      );
  }
}
