import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@/constants/limits';
import { listUnfinishedDrafts, readDraft } from '@/db/drafts';
import { countNeedingDetails } from '@/db/needs-details';
import { blankForm, type DocumentForm } from '@/domain/document-form';
import type { Draft } from '@/domain/draft';
import { errorMessage, UserError } from '@/domain/errors/user-error';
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

export function useCountNeedingDetails(): number {
  return useRead(['library', 'needing details'], countNeedingDetails).data ?? 0;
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

/** Returns a function that opens the camera on a new document, which starts with the given form. */
export function useStartCaptureWith(): (form: DocumentForm) => void {
  const { library } = useApp();
  const navigation = useNavigation();
  return useAction(async (form: DocumentForm) => {
    const draftId = await library.drafts.startNew(form);
    navigation.navigate('Capture', { draftId, fromForm: false });
  }).run;
}

export function useStartCapture(folderId: string | null = null): () => void {
  const startCapture = useStartCaptureWith();
  const currency = useSetting('defaultCurrency');
  return () => startCapture(blankForm(currency, folderId));
}

/** Returns a function that starts from the gallery, and so never asks for the camera. */
export function useStartFromGallery(folderId: string | null): () => void {
  const { library, scanner, services, toasts } = useApp();
  const navigation = useNavigation();
  const currency = useSetting('defaultCurrency');
  return useAction(async () => {
    // The draft comes first, in case Android closes the app behind the picker.
    const draftId = await library.drafts.startNew(blankForm(currency, folderId));
    const uris = await services.gallery.pick(LIMITS.photosPerPile);
    if (uris.length === 0) return;

    const isPile = uris.length > 1;
    await library.draftPages.setPile(draftId, isPile);
    await library.draftPages.queue(draftId, uris);
    scanner.finishAdding(draftId).catch((error: unknown) => toasts.show(errorMessage(error)));
    navigation.navigate(isPile ? 'Pile' : 'DocumentForm', { draftId });
  }).run;
}
