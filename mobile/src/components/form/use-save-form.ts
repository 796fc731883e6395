import { StackActions, useNavigation } from '@react-navigation/native';
import { type DocumentForm, readForm } from '@/domain/document-form';
import { hasDateToRemindOf } from '@/domain/form-dates';
import { useAttempt } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useToday } from '@/hooks/use-today';
import { useOfferReminders } from './use-offer-reminders';

/** To open the document, or the form of the next one that needs details. */
export type AfterSave = 'open' | 'next';

export function useSaveForm(draftId: string, form: DocumentForm) {
  const { library, scanner } = useApp();
  const navigation = useNavigation();
  const today = useToday();
  const offerReminders = useOfferReminders();

  return useAttempt(async (then: AfterSave) => {
    await scanner.finishPages(draftId);
    await library.drafts.save(draftId, form);
    const nextId =
      then === 'next' &&
      (await library.drafts.startNextNeedingDetails(draftId, readForm(form).details));
    navigation.dispatch(
      nextId
        ? StackActions.replace('DocumentForm', { draftId: nextId })
        : StackActions.popTo('DocumentDetail', { id: draftId }),
    );
    if (hasDateToRemindOf(form, today)) await offerReminders();
  });
}
