import { useMutation } from '@tanstack/react-query';
import type { CheckResult } from '@/domain/backup-status';
import { countOf, formatBytes } from '@/domain/numbers';
import { errorMessage } from '@/domain/errors/user-error';
import { useApp } from '@/hooks/use-app';
import { useLibraryStats } from '@/hooks/use-documents';
import { Banner, ErrorBanner } from '../ui/banner';
import { Dialog } from '../ui/dialog';
import { MenuRow } from '../ui/menu-row';
import { useOverlays } from '../ui/overlay-host';

function describeCheck(result: CheckResult): string {
  const { pagesChecked, pagesResent, pagesMissing, pagesUnchecked } = result;
  if (pagesUnchecked > 0)
    return `Could not check ${countOf(pagesUnchecked, 'page')}. Try again later.`;
  const sentences = [
    `Checked ${countOf(pagesChecked, 'page')}.`,
    pagesResent > 0 && `Sent ${pagesResent} again.`,
    pagesMissing > 0
      ? `Your drive still lacks ${countOf(pagesMissing, 'page')}.`
      : 'Your drive has them all.',
  ];
  return sentences.filter(Boolean).join(' ');
}

function CheckDialog({ onStart }: { onStart: () => void }) {
  const bytes = useLibraryStats().data?.bytes ?? 0;
  return (
    <Dialog
      title="Check every page?"
      message={`This downloads your backup once, about ${formatBytes(bytes)}, to be sure that it can be restored.`}
      confirmLabel="Check"
      onConfirm={async () => onStart()}
    />
  );
}

export function CheckBackupRow() {
  const overlays = useOverlays();
  const { backup } = useApp();
  const {
    mutate,
    isPending,
    data: result,
    error,
  } = useMutation({ mutationFn: () => backup.checkBackup() });
  return (
    <>
      <MenuRow
        icon="shield-checkmark-outline"
        label="Check backup"
        hint={
          isPending
            ? 'Checking every page'
            : 'Confirms every page on your drive, and sends again any that is gone or damaged'
        }
        trailing={null}
        disabled={isPending}
        onPress={() => overlays.show(<CheckDialog onStart={mutate} />)}
      />
      {error && <ErrorBanner message={errorMessage(error)} />}
      {result && (
        <Banner
          kind={result.pagesMissing + result.pagesUnchecked > 0 ? 'error' : 'tip'}
          message={describeCheck(result)}
        />
      )}
    </>
  );
}
