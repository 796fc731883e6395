import { useNavigation } from '@react-navigation/native';
import type { DocumentRecord } from '@/domain/document';
import { useHasLostToAnotherPhone } from '@/hooks/use-backup';
import { Banner } from '../ui/banner';
import { TroubleBanner } from './trouble-banner';

export function DocumentBackupBanner({ record }: { record: DocumentRecord }) {
  const navigation = useNavigation();
  const lost = useHasLostToAnotherPhone(record.id);

  if (lost) {
    return (
      <Banner
        kind="problem"
        message="Another phone has since changed or deleted this document, so this version is not on your drive."
        action={{ label: 'Restore', onPress: () => navigation.navigate('Restore') }}
      />
    );
  }
  if (record.backupState !== 'failed') return null;
  return (
    <TroubleBanner
      trouble={{ cause: 'failed', message: 'This document could not be backed up.' }}
    />
  );
}
