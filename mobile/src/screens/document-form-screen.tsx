import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { Inert } from '@/components/capture/inert';
import { PageProgress } from '@/components/capture/page-progress';
import { FilingFields } from '@/components/form/filing-fields';
import { NameField } from '@/components/form/name-field';
import { PageBar } from '@/components/form/page-bar';
import { PageWindow, usePageWindowLayout } from '@/components/form/page-window';
import { SaveButtons } from '@/components/form/save-buttons';
import { TypeFields } from '@/components/form/type-fields';
import { TypeGrid } from '@/components/form/type-grid';
import { useSaveForm } from '@/components/form/use-save-form';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { PendingScreen } from '@/components/ui/pending-screen';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SPACE } from '@/constants/layout';
import { changeType } from '@/domain/document-form';
import { countPages, type Draft } from '@/domain/draft';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useDocumentForm } from '@/hooks/use-document-form';
import { useCountNeedingDetails, useDraft } from '@/hooks/use-drafts';
import { t } from '@/i18n';

export function DocumentFormScreen({ route }: StaticScreenProps<{ draftId: string }>) {
  const draft = useDraft(route.params.draftId);
  const needingDetails = useCountNeedingDetails();
  return draft.data ? (
    <DraftForm draft={draft.data} needingDetails={needingDetails} />
  ) : (
    <PendingScreen title={t('Document')} query={draft} />
  );
}

function DraftForm({ draft, needingDetails }: { draft: Draft; needingDetails: number }) {
  const { drafts } = useApp().library;
  const navigation = useNavigation();
  const { form, errors, hasTyping, change, check } = useDocumentForm(draft);
  const save = useSaveForm(draft.id, form);
  const nameInput = useRef<TextInput>(null);
  const amountInput = useRef<TextInput>(null);
  const { size, isPinned } = usePageWindowLayout();
  const [chosenIndex, setChosenIndex] = useState(0);
  const pageIndex = Math.min(chosenIndex, countPages(draft) - 1);
  const savedForLater = draft.original?.needsDetails ? draft.original : null;
  const hasNext = savedForLater !== null && needingDetails > 1;

  // Whatever was typed stays in the skipped draft, which Home offers again.
  const skip = useAction(async () => {
    const draftId = await drafts.startNextNeedingDetails(draft.id, null);
    if (draftId) navigation.dispatch(StackActions.replace('DocumentForm', { draftId }));
  });

  function checkAndFocus(): boolean {
    const found = check();
    if (found.name) nameInput.current?.focus();
    else if (found.amount) amountInput.current?.focus();
    return Object.keys(found).length === 0;
  }

  const pageWindow = pageIndex >= 0 && <PageWindow draft={draft} index={pageIndex} size={size} />;
  const section = { form, errors, onChange: change };
  const title = draft.original ? t('Edit document') : t('New document');

  return (
    <PushedScreen
      title={
        hasNext
          ? t('{count, plural, one {# needs details} other {# need details}}', {
              count: needingDetails,
            })
          : title
      }
      actions={
        hasNext && <Button kind="link" label={t('Skip')} disabled={save.busy} onPress={skip.run} />
      }
      footer={
        <SaveButtons
          draft={draft}
          form={form}
          errors={errors}
          hasTyping={hasTyping}
          hasNext={hasNext}
          save={save}
          onCheck={checkAndFocus}
        />
      }
    >
      <Inert when={save.busy}>
        {isPinned && pageWindow && (
          <View style={styles.pinned}>
            {pageWindow}
            <Divider />
          </View>
        )}
        <ScrollBody>
          {!isPinned && pageWindow}
          <PageBar draft={draft} index={pageIndex} onIndexChange={setChosenIndex} />
          <PageProgress draft={draft} />
          <Card>
            <NameField
              {...section}
              ref={nameInput}
              madeUpName={savedForLater?.form.name}
              onNext={() => amountInput.current?.focus()}
            />
            <TypeGrid
              value={form.type}
              onChange={(type) => change({ ...changeType(form, type), typeChosen: true })}
            />
            <TypeFields {...section} documentId={draft.id} amountRef={amountInput} />
          </Card>
          <Card>
            <FilingFields {...section} />
          </Card>
        </ScrollBody>
      </Inert>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingTop: SPACE.s, gap: SPACE.s },
});
