import { type DocumentType, TYPE_LABELS } from '@/domain/document-types';
import { Dialog, type DialogProps } from '../ui/dialog';

interface Props extends Pick<DialogProps, 'onConfirm'> {
  type: DocumentType;
  losses: string[];
}

/** Asks before a change of type clears anything, and names all that it would. */
export function LossDialog({ type, losses, onConfirm }: Props) {
  const typeName = TYPE_LABELS[type]();
  const details = losses.join(', ');
  return (
    <Dialog
      confirmLabel="Clear and save"
      onConfirm={onConfirm}
      title="Clear the unused details?"
      message={`${typeName} does not use these, so saving clears them: ${details}.`}
    />
  );
}
