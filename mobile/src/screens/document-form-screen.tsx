import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { DraftGuard } from '@/components/form/draft-guard';
import { FilingFields } from '@/components/form/filing-fields';
import { PageStrip } from '@/components/form/page-strip';
import { TypeFields } from '@/components/form/type-fields';
import { TypeGrid } from '@/components/form/type-grid';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { ErrorText } from '@/components/ui/field';
import { useOverlays } from '@/components/ui/overlay-host';
import { PendingScreen } from '@/components/ui/pending-screen';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { TextField } from '@/components/ui/text-field';
import { changeType, labelsOfFields } from '@/domain/document-form';
import { TYPE_LABELS } from '@/domain/document-types';
import type { Draft } from '@/domain/draft';
import { useAttempt } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useDocumentForm } from '@/hooks/use-document-form';
import { useDraft } from '@/hooks/use-drafts';

export function DocumentFormScreen({ route }: StaticScreenProps<{ draftId: string }>) {
  const draft = useDraft(route.params.draftId);
  return draft.data ? (
    <DraftForm draft={draft.data} />
  ) : (
    <PendingScreen title="Document" query={draft} />
  );
}

function DraftForm({ draft }: { draft: Draft }) {
  const { library, scanner } = useApp();
  const navigation = useNavigation();
  const overlays = useOverlays();
  const { form, errors, hasTyping, change, check } = useDocumentForm(draft);
  const nameInput = useRef<TextInput>(null);
  const amountInput = useRef<TextInput>(null);

  async function saveAndOpen() {
    await scanner.finishAdding();
    await library.drafts.save(draft.id, form);
    navigation.dispatch(StackActions.popTo('DocumentDetail', { id: draft.id }));
  }
  const save = useAttempt(saveAndOpen);

  function submit() {
    const found = check();
    if (found.name) return nameInput.current?.focus();
    if (found.amount) return amountInput.current?.focus();
    if (Object.keys(found).length > 0) return;
    if (form.hiddenFields.length === 0) return save.run();

    const unused = form.hiddenFields.map(({ label }) => label).join(', ');
    overlays.show(
      <Dialog
        title="Clear the unused details?"
        message={`${TYPE_LABELS[form.type]} does not use these, so saving clears them: ${unused}.`}
        confirmLabel="Clear and save"
        onConfirm={saveAndOpen}
      />,
    );
  }

  const section = { form, errors, onChange: change };
  const toCheck = labelsOfFields(form.type, Object.keys(errors));
  const footer = (
    <>
      <ErrorText>
        {toCheck.length > 0 ? `Check before saving: ${toCheck.join(', ')}.` : save.error}
      </ErrorText>
      <Button label="Save" busy={save.busy} onPress={submit} />
    </>
  );

  return (
    <PushedScreen title={draft.original ? 'Edit document' : 'New document'} footer={footer}>
      <DraftGuard draft={draft} hasTyping={hasTyping} />
      <ScrollBody>
        <PageStrip draft={draft} />
        <Card>
          <TextField
            ref={nameInput}
            label="Name"
            placeholder="What is this document?"
            autoFocus={form.name === ''}
            returnKeyType="next"
            value={form.name}
            error={errors.name}
            onChangeText={(name) => change({ name })}
            onSubmitEditing={() => amountInput.current?.focus()}
          />
          <TypeGrid value={form.type} onChange={(type) => change(changeType(form, type))} />
          <TypeFields {...section} amountRef={amountInput} />
        </Card>
        <Card>
          <FilingFields {...section} />
        </Card>
      </ScrollBody>
    </PushedScreen>
  );
}
