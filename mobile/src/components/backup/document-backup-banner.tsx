import type { DocumentRecord } from '@/domain/document';
import { useHasLostToAnotherPhone } from '@/hooks/use-backup';
import { TroubleBanner } from './trouble-banner';

export function DocumentBackupBanner({ record }: { record: DocumentRecord }) {
  const lost = useHasLostToAnotherPhone(record.id);

  if (lost) {
    return (
      <TroubleBanner
        trouble={{
          cause: 'changed_elsewhere',
          message:
            'Another phone has since changed or deleted this document, so this version is not on your drive.',
        }}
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
