import { useNavigation } from '@react-navigation/native';
import { isWhole, type RestoreResult } from '@/domain/backup-status';
import { messageFor } from '@/domain/errors/user-error';
import { useSetting } from '@/hooks/use-app';
import { t } from '@/i18n';
import { Banner, ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Point } from '../ui/point';
import { Text } from '../ui/text';

const NAMES_SHOWN = 50;

function NameList({ names }: { names: string[] }) {
  const others = names.length - NAMES_SHOWN;
  return (
    <Text kind="small" selectable>
      {[
        ...names.slice(0, NAMES_SHOWN),
        ...(others > 0 ? [t('And {others} more', { others })] : []),
      ].join('\n')}
    </Text>
  );
}

interface Props {
  result: RestoreResult;
  onBringBack: () => void;
}

export function RestoreOutcome({ result, onBringBack }: Props) {
  const navigation = useNavigation();
  const backupEnabled = useSetting('backupEnabled');
  const { restored, movedToRecentlyDeleted, incomplete, leftOut, unreadableFiles } = result;
  const title = t('{count, plural, one {# document restored} other {# documents restored}}', {
    count: restored,
  });
  const gaps = incomplete.map(({ name, missingPages }) =>
    missingPages.length > 1
      ? t('{name}: pages {numbers}', { name, numbers: missingPages.join(', ') })
      : t('{name}: page {numbers}', { name, numbers: missingPages.join() }),
  );

  return (
    <>
      <Card>
        {isWhole(result) ? (
          <Point
            icon="checkmark-circle-outline"
            tone="success"
            title={title}
            detail={
              leftOut.length === 0 ? t('This phone now has everything in the backup.') : undefined
            }
          />
        ) : (
          <Point
            icon="alert-circle-outline"
            tone="danger"
            title={title}
            detail={t('Not everything could be brought back.')}
          />
        )}
        {movedToRecentlyDeleted > 0 && (
          <Point
            icon="trash-outline"
            title={t(
              '{count, plural, one {# document moved to Recently deleted} other {# documents moved to Recently deleted}}',
              { count: movedToRecentlyDeleted },
            )}
            detail={t('These were deleted or replaced on another phone.')}
          />
        )}
      </Card>
      {result.faults?.map((code) => (
        <ErrorBanner key={code} message={messageFor(code)} />
      ))}
      {unreadableFiles > 0 && (
        <ErrorBanner
          message={t(
            "Part of the backup's list of documents could not be read, so some may be missing.",
          )}
        />
      )}
      {incomplete.length > 0 && (
        <Card>
          <Point
            icon="cloud-offline-outline"
            tone="danger"
            title={t('Missing or damaged in the backup')}
            detail={t(
              'If another phone has these pages, use Check backup or save a new file there, and restore again.',
            )}
          />
          <NameList names={gaps} />
        </Card>
      )}
      {leftOut.length > 0 && (
        <Card>
          <Point
            icon="remove-circle-outline"
            title={t('{count, plural, one {# document left out} other {# documents left out}}', {
              count: leftOut.length,
            })}
            detail={t('These are in the backup, but have been deleted since.')}
          />
          <NameList names={leftOut.map(({ name }) => name)} />
          <Button kind="secondary" label={t('Bring them back')} onPress={onBringBack} />
        </Card>
      )}
      {!backupEnabled && (
        <Banner
          kind="tip"
          message={t('Backup is off on this phone, so what you add from now on will be only here.')}
          action={{ label: t('Open Backup'), onPress: () => navigation.navigate('Backup') }}
        />
      )}
    </>
  );
}
