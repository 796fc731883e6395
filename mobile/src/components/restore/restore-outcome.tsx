import { useNavigation } from '@react-navigation/native';
import type { RestoreResult } from '@/domain/backup-status';
import { countOf } from '@/domain/numbers';
import { useSetting } from '@/hooks/use-app';
import { Banner, ErrorBanner } from '../ui/banner';
import { Card } from '../ui/card';
import { Point } from '../ui/point';
import { Text } from '../ui/text';

export function RestoreOutcome({ result }: { result: RestoreResult }) {
  const navigation = useNavigation();
  const backupEnabled = useSetting('backupEnabled');
  const { restored, movedToRecentlyDeleted, incomplete, unreadableFiles } = result;
  const whole = incomplete.length === 0 && unreadableFiles === 0;
  const gaps = incomplete.map(
    ({ name, missingPages }) =>
      `${name}: ${missingPages.length > 1 ? 'pages' : 'page'} ${missingPages.join(', ')}`,
  );

  return (
    <>
      <Card>
        <Point
          icon={whole ? 'checkmark-circle-outline' : 'alert-circle-outline'}
          tone={whole ? 'success' : 'danger'}
          title={`${countOf(restored, 'document')} restored`}
          detail={
            whole
              ? 'This phone now has everything in the backup.'
              : 'Not everything could be brought back.'
          }
        />
        {movedToRecentlyDeleted > 0 && (
          <Point
            icon="trash-outline"
            title={`${countOf(movedToRecentlyDeleted, 'document')} moved to Recently deleted`}
            detail="These were deleted or replaced on another phone."
          />
        )}
      </Card>
      {unreadableFiles > 0 && (
        <ErrorBanner
          message={`${countOf(unreadableFiles, 'file')} in the backup's index could not be read, so some documents may be missing.`}
        />
      )}
      {incomplete.length > 0 && (
        <Card>
          <Point
            icon="cloud-offline-outline"
            tone="danger"
            title="Missing or damaged on your drive"
            detail="If another phone has these pages, use Check backup there and restore again."
          />
          <Text kind="small" selectable>
            {gaps.join('\n')}
          </Text>
        </Card>
      )}
      {!backupEnabled && (
        <Banner
          kind="tip"
          message="Backup is off on this phone, so what you add from now on will be only here."
          action={{ label: 'Open Backup', onPress: () => navigation.navigate('Backup') }}
        />
      )}
    </>
  );
}
