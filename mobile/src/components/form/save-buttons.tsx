import { type DocumentForm, type FormErrors, labelsOfFields } from '@/domain/document-form';
import type { Draft } from '@/domain/draft';
import { listLosses } from '@/domain/type-change';
import { formatList, t } from '@/i18n';
import { Button } from '../ui/button';
import { ErrorText } from '../ui/field';
import { useOverlays } from '../ui/overlay-host';
import { SideBySide } from '../ui/side-by-side';
import { DraftGuard } from './draft-guard';
import { LossDialog } from './loss-dialog';
import type { AfterSave, useSaveForm } from './use-save-form';

interface Props {
  draft: Draft;
  form: DocumentForm;
  errors: FormErrors;
  hasTyping: boolean;
  /** Whether another document is waiting for its details. */
  hasNext: boolean;
  save: ReturnType<typeof useSaveForm>;
  /** Shows the form's errors, and says whether it has none. */
  onCheck: () => boolean;
}

export function SaveButtons({ draft, form, errors, hasTyping, hasNext, save, onCheck }: Props) {
  const overlays = useOverlays();

  function submit(then: AfterSave) {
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
            stretch
            kind="secondary"
            label={t('Save')}
            disabled={save.busy}
            onPress={() => submit('open')}
          />
          <Button
            stretch
            label={t('Save and next')}
            busy={save.busy}
            onPress={() => submit('next')}
          />
        </SideBySide>
      ) : (
        <Button label={t('Save')} busy={save.busy} onPress={() => submit('open')} />
      )}
    </>
  );
}
