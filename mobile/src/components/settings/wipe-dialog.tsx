import { countOf } from '@/domain/numbers';
import { UserError } from '@/domain/errors/user-error';
import { useApp } from '@/hooks/use-app';
import { useOnlyOnPhoneCount } from '@/hooks/use-documents';
import { PromptDialog } from '../ui/prompt-dialog';

const CONFIRMATION = 'DELETE';

function describeLoss(onlyOnPhone: number | undefined): string {
  if (onlyOnPhone === undefined) return '';
  if (onlyOnPhone === 0) return 'No other document is on this phone alone.';
  return `${countOf(onlyOnPhone, 'document')} ${onlyOnPhone === 1 ? 'exists' : 'exist'} nowhere else and will be lost for good.`;
}

export function WipeDialog() {
  const app = useApp();
  const onlyOnPhone = useOnlyOnPhoneCount().data;

  async function wipe(typed: string) {
    if (typed.trim().toUpperCase() !== CONFIRMATION)
      throw new UserError('wipe_unconfirmed', { word: CONFIRMATION });
    await app.deleteAllLocalData();
  }

  return (
    <PromptDialog
      title="Delete all local data?"
      message={`Every document and setting leaves this phone, and drafts and Recently deleted cannot be restored. ${describeLoss(onlyOnPhone)} Your drive is not touched.`}
      field={{
        label: `Type ${CONFIRMATION} to confirm`,
        autoCapitalize: 'characters',
        autoCorrect: false,
      }}
      confirmLabel="Delete all"
      dangerous
      onConfirm={wipe}
    />
  );
}
