import { type DocumentType, TYPE_LABELS } from '@/domain/document-types';
import { formatList, t } from '@/i18n';
import { Dialog, type DialogProps } from '../ui/dialog';

interface Props extends Pick<DialogProps, 'onConfirm'> {
  type: DocumentType;
  losses: string[];
}

/** Asks before a change of type clears anything, and names all that it would. */
export function LossDialog({ type, losses, onConfirm }: Props) {
  const typeName = TYPE_LABELS[type]();
  const details = formatList(losses);
  return (
    <Dialog
      confirmLabel={t('Clear and save')}
      onConfirm={onConfirm}
      title={t('Clear the unused details?')}
      message={t('{typeName} does not use these, so saving clears them: {details}.', {
        typeName,
        details,
      })}
    />
  );
}
