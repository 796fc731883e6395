import type { DocumentRecord } from '@/domain/document';
import { formLike } from '@/domain/prefill';
import { useStartCaptureWith } from '@/hooks/use-drafts';
import { t } from '@/i18n';
import { Button } from '../ui/button';

export function AddAnotherButton({ record }: { record: DocumentRecord }) {
  const startCapture = useStartCaptureWith();
  return (
    <Button
      kind="secondary"
      icon="duplicate-outline"
      label={t('Add another like this')}
      onPress={() => startCapture(formLike(record))}
    />
  );
}
