import { UserError } from '@/domain/errors/user-error';
import { describeWipeWord, isWipeWord } from '@/domain/wipe-word';
import { useApp } from '@/hooks/use-app';
import { useOnlyOnPhoneCount } from '@/hooks/use-documents';
import { t } from '@/i18n';
import { PromptDialog } from '../ui/prompt-dialog';

function describeLoss(count: number | undefined): string[] {
  if (count === undefined) return [];
  if (count === 0)
    return [
      t(
        'Every other document has been in a backup or a saved file. Make sure that you still have that.',
      ),
    ];
  return [
    t(
      '{count, plural, one {# document is in no backup or file as it is now, and will be lost for good.} other {# documents are in no backup or file as they are now, and will be lost for good.}}',
      { count },
    ),
  ];
}

export function WipeDialog() {
  const app = useApp();
  const onlyOnPhone = useOnlyOnPhoneCount().data;
  const word = describeWipeWord();

  async function wipe(typed: string) {
    if (!isWipeWord(typed)) throw new UserError('wipe_unconfirmed', { word });
    await app.deleteAllLocalData();
  }

  return (
    <PromptDialog
      title={t('Delete all local data?')}
      message={[
        t(
          'Every document and setting leaves this phone, and drafts and Recently deleted cannot be restored.',
        ),
        ...describeLoss(onlyOnPhone),
        t('Your drive is not touched.'),
      ].join(' ')}
      field={{
        label: t('Type {word} to confirm', { word }),
        autoCapitalize: 'characters',
        autoCorrect: false,
      }}
      confirmLabel={t('Delete all')}
      dangerous
      onConfirm={wipe}
    />
  );
}
