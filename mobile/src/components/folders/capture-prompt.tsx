import { useStartCapture, useStartFromGallery } from '@/hooks/use-drafts';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

/** What an empty folder shows, or with no folder given, an empty library. */
export function CapturePrompt({ folderId }: { folderId: string | null }) {
  const startCapture = useStartCapture(folderId);
  const startFromGallery = useStartFromGallery(folderId);
  return (
    <EmptyState
      icon="documents-outline"
      message={folderId === null ? 'No documents yet' : 'No documents in this folder'}
    >
      <Button icon="camera" label="Capture a document" onPress={startCapture} />
      <Button
        kind="secondary"
        icon="images-outline"
        label="Add from gallery"
        onPress={startFromGallery}
      />
    </EmptyState>
  );
}
