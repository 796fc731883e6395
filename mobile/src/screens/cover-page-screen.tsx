import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CoverEditor } from '@/components/share/cover-editor';
import { PageStepper } from '@/components/share/page-stepper';
import { AlwaysDark } from '@/components/ui/always-dark';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Measured } from '@/components/ui/measured';
import { PendingScreen } from '@/components/ui/pending-screen';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/layout';
import { addBox, type CoverEdit, endDrag, removeSelected } from '@/domain/cover-editing';
import type { DocumentRecord, Page } from '@/domain/document';
import { useAttempt } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useDocument } from '@/hooks/use-documents';
import { useFinishScreen } from '@/hooks/use-finish-screen';
import { t } from '@/i18n';

export function CoverPageScreen({ route }: StaticScreenProps<{ id: string; pageId: string }>) {
  const query = useDocument(route.params.id);
  return (
    <AlwaysDark>
      {query.data ? (
        <CoverPages record={query.data} pageId={route.params.pageId} />
      ) : (
        <PendingScreen title={t('Cover a page')} query={query} />
      )}
    </AlwaysDark>
  );
}

const asSaved = ({ covers = [] }: Page): CoverEdit => ({ covers, selected: null });

function CoverPages({ record, pageId }: { record: DocumentRecord; pageId: string }) {
  const { library } = useApp();
  const finish = useFinishScreen();
  // As they were on opening, so that a sync cannot put another page under the user's boxes.
  const [pages] = useState(record.pages);
  const [index, setIndex] = useState(
    Math.max(
      0,
      pages.findIndex(({ id }) => id === pageId),
    ),
  );
  const [edits, setEdits] = useState(pages.map(asSaved));
  const [page, edit] = [pages[index], edits[index]];

  const change = (changeEdit: (before: CoverEdit) => CoverEdit) =>
    setEdits((all) => all.map((each, at) => (at === index ? changeEdit(each) : each)));

  // A box counts as soon as it shows, even with a finger still on it.
  const shown = edits.map(endDrag);
  const changes = pages.flatMap(({ id, covers: before = [] }, at) => {
    const after = shown[at]?.covers ?? before;
    return JSON.stringify(after) === JSON.stringify(before)
      ? []
      : [[id, { before, after }] as const];
  });

  function turnTo(pageIndex: number) {
    setEdits((all) => all.map(endDrag));
    setIndex(pageIndex);
  }

  const save = useAttempt(async () => {
    await library.saveCovers(record.id, Object.fromEntries(changes));
    finish();
  });

  const footer = (
    <>
      <Row style={styles.actions}>
        <Button kind="link" icon="add" label={t('Add a box')} onPress={() => change(addBox)} />
        {edit?.selected !== null && (
          <Button
            kind="link"
            icon="trash-outline"
            label={t('Remove')}
            spokenLabel={t('Remove the box')}
            onPress={() => change(removeSelected)}
          />
        )}
      </Row>
      <ErrorText>{save.error}</ErrorText>
      <Button label={t('Done')} busy={save.busy} onPress={save.run} />
    </>
  );

  return (
    <PushedScreen
      title={t('Cover a page')}
      actions={<PageStepper index={index} count={pages.length} onChange={turnTo} />}
      footer={footer}
    >
      <LeaveGuard
        when={changes.length > 0}
        title={t('Discard these changes?')}
        message={t('The page will be covered as it was before.')}
      />
      <Text kind="small" centred tight style={styles.hint}>
        {t('Drag over what shared copies should hide. Your own page stays whole.')}
      </Text>
      <Measured>
        {(room) =>
          page && edit && <CoverEditor page={page} room={room} edit={edit} onChange={change} />
        }
      </Measured>
      <Text kind="meta" tone="muted" centred tight style={styles.hint}>
        {t('On an Aadhaar, cover the first eight digits and the QR code, on both sides.')}
      </Text>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  hint: { padding: SPACE.s },
  actions: { justifyContent: 'space-between' },
});
