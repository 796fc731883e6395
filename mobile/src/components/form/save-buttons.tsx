import { StackActions, useNavigation } from '@react-navigation/native';
import {
  type DocumentForm,
  type FormErrors,
  labelsOfFields,
  readForm,
} from '@/domain/document-form';
import type { Draft } from '@/domain/draft';
import { hasDateToRemindOf } from '@/domain/form-dates';
import { listLosses } from '@/domain/type-change';
import { useAttempt } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useToday } from '@/hooks/use-today';
import { formatList, t } from '@/i18n';
import { Button } from '../ui/button';
import { ErrorText } from '../ui/field';
import { useOverlays } from '../ui/overlay-host';
import { SideBySide } from '../ui/side-by-side';
import { DraftGuard } from './draft-guard';
import { LossDialog } from './loss-dialog';
import { useOfferReminders } from './use-offer-reminders';

interface Props {
  draft: Draft;
  form: DocumentForm;
  errors: FormErrors;
  hasTyping: boolean;
  /** Whether another document is waiting for its details. */
  hasNext: boolean;
  /** Shows the form's errors, and says whether it has none. */
  onCheck: () => boolean;
}

type Then = 'open' | 'next';

export function SaveButtons({ draft, form, errors, hasTyping, hasNext, onCheck }: Props) {
  const { library, scanner } = useApp();
  const navigation = useNavigation();
  const overlays = useOverlays();
  const today = useToday();
  const offerReminders = useOfferReminders();

  const save = useAttempt(async (then: Then) => {
    await scanner.finishPages(draft.id);
    await library.drafts.save(draft.id, form);
    const nextId =
      then === 'next' &&
      (await library.drafts.startNextNeedingDetails(draft.id, readForm(form).details));
    navigation.dispatch(
      nextId
        ? StackActions.replace('DocumentForm', { draftId: nextId })
        : StackActions.popTo('DocumentDetail', { id: draft.id }),
    );
    if (hasDateToRemindOf(form, today)) await offerReminders();
  });

  function submit(then: Then) {
    if (!onCheck()) return;
    const losses = listLosses(form, draft.original);
    if (losses.length === 0) return save.run(then);
    overlays.show(
      <LossDialog type={form.type} losses={losses} onConfirm={async () => save.run(then)} />,
    );
  }

  const toCheck = formatList(labelsOfFields(form.type, Object.keys(errors)));
  return (
    <>
      <DraftGuard draft={draft} hasTyping={hasTyping} saving={save.busy} />
      <ErrorText>
        {toCheck ? t('Check before saving: {toCheck}.', { toCheck }) : save.error}
      </ErrorText>
      {hasNext ? (
        <SideBySide>
          <Button
            kind="secondary"
            label={t('Save')}
            disabled={save.busy}
            onPress={() => submit('open')}
          />
          <Button label={t('Save and next')} busy={save.busy} onPress={() => submit('next')} />
        </SideBySide>
      ) : (
        <Button label={t('Save')} busy={save.busy} onPress={() => submit('open')} />
      )}
    </>
  );
}
