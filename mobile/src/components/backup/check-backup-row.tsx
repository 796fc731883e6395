import { useMutation } from '@tanstack/react-query';
import type { CheckResult } from '@/domain/backup-status';
import { countOf } from '@/domain/numbers';
import { describeError } from '@/domain/problem';
import { useApp } from '@/hooks/use-app';
import { Banner, ProblemBanner } from '../ui/banner';
import { MenuRow } from '../ui/menu-row';

function describeCheck({ pagesChecked, pagesResent, pagesMissing }: CheckResult): string {
  const sentences = [
    `Checked ${countOf(pagesChecked, 'page')}.`,
    pagesResent > 0 && `Sent ${pagesResent} again.`,
    pagesMissing > 0
      ? `Your drive still lacks ${countOf(pagesMissing, 'page')}.`
      : 'Your drive has them all.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function CheckBackupRow() {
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
            : 'Downloads and checks every page on your drive, and sends again any that is gone or damaged'
        }
        trailing={null}
        disabled={isPending}
        onPress={mutate}
      />
      {error && <ProblemBanner message={describeError(error)} />}
      {result && (
        <Banner
          kind={result.pagesMissing > 0 ? 'problem' : 'tip'}
          message={describeCheck(result)}
        />
      )}
    </>
  );
}
