import { useStore } from 'zustand';
import { countPages, type Draft } from '@/domain/draft';
import { useApp } from '@/hooks/use-app';
import { t } from '@/i18n';
import { ProgressBar } from '../ui/progress-bar';

/** Shows while photos are becoming pages, or a turn or a filter is going to all of them. */
export function PageProgress({ draft }: { draft: Draft }) {
  const adjusting = useStore(useApp().scanner.adjusting, (byDraft) => byDraft[draft.id]);
  if (draft.waitingPhotos.length > 0) {
    return (
      <ProgressBar label={t('Adding photos')} done={draft.pages.length} total={countPages(draft)} />
    );
  }
  return adjusting ? <ProgressBar label={t('Changing all pages')} {...adjusting} /> : null;
}
