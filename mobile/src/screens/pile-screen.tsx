import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { Inert } from '@/components/capture/inert';
import { PageProgress } from '@/components/capture/page-progress';
import { PileChoices } from '@/components/capture/pile-choices';
import { PILE_TEXT_INSET, PileRow, WaitingPileRow } from '@/components/capture/pile-row';
import { usePageActions } from '@/components/capture/use-page-actions';
import { DraftGuard } from '@/components/form/draft-guard';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { IconButton } from '@/components/ui/icon-button';
import { PendingScreen } from '@/components/ui/pending-screen';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { LIMITS } from '@/constants/limits';
import { countPages, type Draft, keyOf } from '@/domain/draft';
import { groupIntoDocuments } from '@/domain/pile';
import { useDraft } from '@/hooks/use-drafts';
import { useSaveForLater } from '@/hooks/use-save-for-later';
import { t } from '@/i18n';

export function PileScreen({ route }: StaticScreenProps<{ draftId: string }>) {
  const draft = useDraft(route.params.draftId);
  return draft.data ? (
    <Pile draft={draft.data} />
  ) : (
    <PendingScreen title={t('New documents')} query={draft} />
  );
}

function Pile({ draft }: { draft: Draft }) {
  const navigation = useNavigation();
  const { rotate, isRotating } = usePageActions(draft.id);
  const save = useSaveForLater(draft);
  const addPhotos = () => navigation.navigate('Capture', { draftId: draft.id, fromForm: true });

  const documents = groupIntoDocuments(draft.pages);
  const count = documents.length + draft.waitingPhotos.length;
  const readyRows = documents
    .flatMap((pages, at) =>
      pages.map((page, within) => ({ page, documentNumber: at + 1, pageNumber: within + 1 })),
    )
    .map((row, index) => ({ ...row, index }));
  const waitingRows = draft.waitingPhotos.map((photo, at) => ({
    photo,
    documentNumber: documents.length + at + 1,
  }));

  const actions = (
    <>
      <IconButton
        icon="sync-outline"
        label={t('Rotate all')}
        size={22}
        disabled={isRotating || save.busy}
        onPress={() => rotate('all')}
      />
      {countPages(draft) < LIMITS.photosPerPile && (
        <IconButton
          icon="camera-outline"
          label={t('Add more photos')}
          disabled={save.busy}
          onPress={addPhotos}
        />
      )}
    </>
  );
  const footer = (
    <>
      <PageProgress draft={draft} />
      {count > 0 ? (
        <Button
          label={t('{count, plural, one {Save # document} other {Save # documents}}', { count })}
          busy={save.busy}
          onPress={save.run}
        />
      ) : (
        <Button label={t('Add photos')} onPress={addPhotos} />
      )}
    </>
  );

  return (
    <PushedScreen title={t('New documents')} actions={actions} footer={footer}>
      <DraftGuard draft={draft} saving={save.busy} />
      <Inert when={save.busy}>
        <CardList
          items={[...readyRows, ...waitingRows]}
          keyOf={(row) => ('page' in row ? keyOf(row.page) : row.photo.fileName)}
          renderRow={(row) =>
            'page' in row ? <PileRow draftId={draft.id} {...row} /> : <WaitingPileRow {...row} />
          }
          textInset={PILE_TEXT_INSET}
          header={<PileChoices draft={draft} />}
        />
      </Inert>
    </PushedScreen>
  );
}
