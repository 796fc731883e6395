import type { CountedTag } from '@/db/tags';
import { countOf } from '@/domain/numbers';
import { useApp } from '@/hooks/use-app';
import { Dialog } from '../ui/dialog';
import { PromptDialog } from '../ui/prompt-dialog';

export function RenameTagDialog({ tag }: { tag: CountedTag }) {
  const { tagging } = useApp().library;
  return (
    <PromptDialog
      title="Rename tag"
      field={{
        label: 'Tag name',
        hint: "Give it another tag's name to merge the two.",
        autoCapitalize: 'none',
      }}
      initialText={tag.name}
      confirmLabel="Rename"
      onConfirm={(name) => tagging.rename(tag.name, name)}
    />
  );
}

export function DeleteTagDialog({ tag }: { tag: CountedTag }) {
  const { tagging } = useApp().library;
  return (
    <Dialog
      title={`Delete the tag ${tag.name}?`}
      message={`It comes off ${countOf(tag.count, 'document')}. No document is deleted.`}
      confirmLabel="Delete"
      dangerous
      onConfirm={() => tagging.delete(tag.name)}
    />
  );
}
