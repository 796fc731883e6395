import type { CountedTag } from '@/db/tags';
import { useApp } from '@/hooks/use-app';
import { t } from '@/i18n';
import { Dialog } from '../ui/dialog';
import { PromptDialog } from '../ui/prompt-dialog';

export function RenameTagDialog({ tag }: { tag: CountedTag }) {
  const { tagging } = useApp().library;
  return (
    <PromptDialog
      title={t('Rename tag')}
      field={{
        label: t('Tag name'),
        hint: t("Give it another tag's name to merge the two."),
        autoCapitalize: 'none',
      }}
      initialText={tag.name}
      confirmLabel={t('Rename')}
      onConfirm={(name) => tagging.rename(tag.name, name)}
    />
  );
}

export function DeleteTagDialog({ tag }: { tag: CountedTag }) {
  const { tagging } = useApp().library;
  return (
    <Dialog
      title={t('Delete the tag {name}?', { name: tag.name })}
      message={t(
        '{count, plural, one {It comes off # document. No document is deleted.} other {It comes off # documents. No document is deleted.}}',
        { count: tag.count },
      )}
      confirmLabel={t('Delete')}
      dangerous
      onConfirm={() => tagging.delete(tag.name)}
    />
  );
}
