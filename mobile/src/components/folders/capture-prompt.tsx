import { useStartCapture, useStartFromGallery } from '@/hooks/use-drafts';
import { t } from '@/i18n';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

/** What an empty folder shows, or with no folder given, an empty library. */
export function CapturePrompt({ folderId }: { folderId: string | null }) {
  const startCapture = useStartCapture(folderId);
  const startFromGallery = useStartFromGallery(folderId);
  return (
    <EmptyState
      icon="documents-outline"
      message={folderId === null ? t('No documents yet') : t('No documents in this folder')}
    >
      <Button icon="camera" label={t('Capture a document')} onPress={startCapture} />
      <Button
        kind="secondary"
        icon="images-outline"
        label={t('Add from gallery')}
        onPress={startFromGallery}
      />
    </EmptyState>
  );
}
