import type { Draft } from '@/domain/draft';
import { useAction } from './use-action';
import { useApp } from './use-app';
import { useFinishScreen } from './use-finish-screen';

/** Saves a new draft or a pile with no form, and closes the screen. */
export function useSaveForLater({ id, isPile }: Draft) {
  const { library, scanner } = useApp();
  const finish = useFinishScreen();
  return useAction(async () => {
    // A pile does not wait for its photos: each is saved as soon as it is a page.
    await (isPile ? scanner.finishAdjusting(id) : scanner.finishPages(id));
    await library.drafts.saveForLater(id);
    finish();
  });
}
