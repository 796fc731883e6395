import type { Draft } from '@/domain/draft';
import { useApp } from '@/hooks/use-app';
import { LeaveGuard } from '../ui/leave-guard';

interface Props {
  draft: Draft;
  /** On a full disk, typing may not have reached the stored draft. */
  hasTyping?: boolean;
  /** Back then waits, since it is too late to discard. */
  saving: boolean;
}

function wordQuestion({ original, isPile }: Draft) {
  if (original)
    return { title: 'Discard your changes?', message: 'The document will stay as it was.' };
  return isPile
    ? { title: 'Discard these documents?', message: 'Their pages have not been saved.' }
    : { title: 'Discard this document?', message: 'Its pages and details have not been saved.' };
}

export function DraftGuard({ draft, hasTyping = false, saving }: Props) {
  const { drafts } = useApp().library;
  return (
    <LeaveGuard
      {...wordQuestion(draft)}
      when={draft.changed || hasTyping}
      busy={saving}
      onDiscard={() => drafts.discard(draft.id)}
    />
  );
}
