import type { RestoreProgress } from '@/domain/backup-status';
import { countOf, formatBytes, groupInLakhs } from '@/domain/numbers';
import { useApp } from '@/hooks/use-app';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Dialog } from '../ui/dialog';
import { useOverlays } from '../ui/overlay-host';
import { Point } from '../ui/point';
import { ProgressBar } from '../ui/progress-bar';
import { SideBySide } from '../ui/side-by-side';
import { Text } from '../ui/text';

const TITLES = {
  restoring: 'Restoring',
  paused: 'Restore is paused',
  interrupted: 'Restore was interrupted',
};

interface Props {
  phase: keyof typeof TITLES;
  progress: RestoreProgress;
  onStopped: () => void;
}

export function RestoreProgressCard({ phase, progress, onStopped }: Props) {
  const { restorer } = useApp();
  const overlays = useOverlays();
  const { documentsDone, documentsTotal, bytesDone, bytesTotal } = progress;

  const confirmStop = () =>
    overlays.show(
      <Dialog
        title="Stop restoring?"
        message="The documents that have arrived stay. You can restore the rest at any time."
        confirmLabel="Stop"
        onConfirm={() => restorer.dismiss().then(onStopped)}
      />,
    );

  return (
    <Card>
      <Point
        icon="cloud-download-outline"
        title={TITLES[phase]}
        detail="The newest come first. You can go back and use them as they arrive."
      />
      <ProgressBar label="Restore progress" done={bytesDone} total={bytesTotal} />
      <Text kind="small" tone="muted">
        {groupInLakhs(documentsDone)} of {countOf(documentsTotal, 'document')} ·{' '}
        {formatBytes(bytesDone)} of {formatBytes(bytesTotal)}
      </Text>
      <SideBySide>
        <Button kind="secondary" label="Stop" onPress={confirmStop} />
        {phase === 'paused' ? (
          <Button icon="play" label="Resume" onPress={() => void restorer.restore()} />
        ) : (
          <Button icon="pause" label="Pause" onPress={() => void restorer.pause()} />
        )}
      </SideBySide>
    </Card>
  );
}
