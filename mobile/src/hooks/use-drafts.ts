import { useNavigation } from '@react-navigation/native';
import { listUnfinishedDrafts, readDraft } from '@/db/drafts';
import { blankForm } from '@/domain/document-form';
import type { Draft } from '@/domain/draft';
import { UserError } from '@/domain/errors/user-error';
import { useAction } from './use-action';
import { useApp, useSetting } from './use-app';
import { useRead } from './use-database';

/** Once the draft is saved or discarded its last value stays, for the screen that is sliding away. */
export function useDraft(id: string) {
  return useRead(['draft', 'one', id], async (sql) => {
    const draft = await readDraft(sql, id);
    if (!draft) throw new UserError('draft_gone');
    return draft;
  });
}

export function useUnfinishedDrafts(): Draft[] {
  return useRead(['draft', 'unfinished'], listUnfinishedDrafts).data ?? [];
}

/** Returns a function that opens the form on a saved document. */
export function useStartEdit(): (documentId: string) => void {
  const { library } = useApp();
  const navigation = useNavigation();
  return useAction(async (documentId: string) => {
    await library.drafts.startEdit(documentId);
    navigation.navigate('DocumentForm', { draftId: documentId });
  }).run;
}

/** Returns a function that opens the camera on a new document. */
export function useStartCapture(folderId: string | null = null): () => void {
  const { library } = useApp();
  const navigation = useNavigation();
  const currency = useSetting('defaultCurrency');
  return useAction(async () => {
    const draftId = await library.drafts.startNew(blankForm(currency, folderId));
    navigation.navigate('Capture', { draftId, fromForm: false });
  }).run;
}
