import { useStore } from 'zustand';
import type { CheckResult } from '@/domain/backup-status';
import { messageFor } from '@/domain/errors/user-error';
import { formatBytes } from '@/domain/numbers';
import { useApp } from '@/hooks/use-app';
import { useLibraryStats } from '@/hooks/use-documents';
import { t } from '@/i18n';
import { Banner } from '../ui/banner';
import { Card } from '../ui/card';
import { Dialog } from '../ui/dialog';
import { MenuRow } from '../ui/menu-row';
import { useOverlays } from '../ui/overlay-host';
import { Point } from '../ui/point';

function CheckDialog() {
  const { backup } = useApp();
  const size = formatBytes(useLibraryStats().data?.bytes ?? 0);
  return (
    <Dialog
      title={t('Check every page?')}
      message={t(
        'This downloads your backup once, about {size}, to be sure that it can be restored.',
        { size },
      )}
      confirmLabel={t('Check')}
      onConfirm={async () => void backup.checkBackup()}
    />
  );
}

function CheckFindings({ result }: { result: CheckResult }) {
  const { pagesChecked, pagesResent, pagesMissing, pagesUnchecked, unreadableFiles } = result;
  const isWhole = pagesMissing + pagesUnchecked + unreadableFiles === 0;
  return (
    <Card>
      <Point
        icon="shield-checkmark-outline"
        tone={isWhole ? 'success' : 'muted'}
        title={t('{count, plural, one {Checked # page} other {Checked # pages}}', {
          count: pagesChecked,
        })}
        detail={isWhole ? t('Your drive has them all.') : undefined}
      />
      {pagesResent > 0 && (
        <Point
          icon="cloud-upload-outline"
          title={t('{count, plural, one {Sent # page again} other {Sent # pages again}}', {
            count: pagesResent,
          })}
        />
      )}
      {pagesMissing > 0 && (
        <Point
          icon="cloud-offline-outline"
          tone="danger"
          title={t(
            '{count, plural, one {Your drive lacks # page} other {Your drive lacks # pages}}',
            { count: pagesMissing },
          )}
          detail={t('If another phone has them, use Check backup there.')}
        />
      )}
      {pagesUnchecked > 0 && (
        <Point
          icon="alert-circle-outline"
          tone="danger"
          title={t(
            '{count, plural, one {Could not check # page} other {Could not check # pages}}',
            { count: pagesUnchecked },
          )}
          detail={t(
            'Your drive would not send them just now. They were left as they are. Check again later.',
          )}
        />
      )}
      {unreadableFiles > 0 && (
        <Point
          icon="alert-circle-outline"
          tone="danger"
          title={t("Part of the backup's list of documents is damaged")}
          detail={t(
            'Everything on this phone is listed again. Use Check backup on your other phones too.',
          )}
        />
      )}
    </Card>
  );
}

export function CheckBackupRow() {
  const overlays = useOverlays();
  const check = useStore(useApp().backup.lastCheck);
  const isChecking = check.phase === 'checking';
  return (
    <>
      <MenuRow
        icon="shield-checkmark-outline"
        label={t('Check backup')}
        hint={
          isChecking
            ? t('Checking every page')
            : t('Confirms every page on your drive, and sends again any that is gone or damaged')
        }
        trailing={null}
        disabled={isChecking}
        onPress={() => overlays.show(<CheckDialog />)}
      />
      {'code' in check && (
        <Banner
          kind="error"
          title={t('Could not check your backup')}
          message={messageFor(check.code, check.values)}
        />
      )}
      {check.phase === 'done' && <CheckFindings result={check.result} />}
    </>
  );
}
