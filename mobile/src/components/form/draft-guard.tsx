import type { Draft } from '@/domain/draft';
import { useApp } from '@/hooks/use-app';
import { LeaveGuard } from '../ui/leave-guard';

export function DraftGuard({ draft }: { draft: Draft }) {
  const { drafts } = useApp().library;
  return (
    <LeaveGuard
      when={draft.changed}
      title={draft.isNew ? 'Discard this document?' : 'Discard your changes?'}
      message={
        draft.isNew
          ? 'Its pages and details have not been saved.'
          : 'The document will stay as it was.'
      }
      onDiscard={() => drafts.discard(draft.id)}
    />
  );
}
