import type { Draft } from '@/domain/draft';
import { useApp } from '@/hooks/use-app';
import { LeaveGuard } from '../ui/leave-guard';

interface Props {
  draft: Draft;
  /** On a full disk, typing may not have reached the stored draft. */
  hasTyping?: boolean;
}

export function DraftGuard({ draft, hasTyping = false }: Props) {
  const { drafts } = useApp().library;
  return (
    <LeaveGuard
      when={draft.changed || hasTyping}
      title={draft.original ? 'Discard your changes?' : 'Discard this document?'}
      message={
        draft.original
          ? 'The document will stay as it was.'
          : 'Its pages and details have not been saved.'
      }
      onDiscard={() => drafts.discard(draft.id)}
    />
  );
}
