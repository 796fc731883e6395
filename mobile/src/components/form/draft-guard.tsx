import type { Draft } from '@/domain/draft';
import { useApp } from '@/hooks/use-app';
import { t } from '@/i18n';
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
    return { title: t('Discard your changes?'), message: t('The document will stay as it was.') };
  return isPile
    ? { title: t('Discard these documents?'), message: t('Their pages have not been saved.') }
    : {
        title: t('Discard this document?'),
        message: t('Its pages and details have not been saved.'),
      };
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
