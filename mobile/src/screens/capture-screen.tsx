import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { impactAsync } from 'expo-haptics';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CameraStage } from '@/components/capture/camera-stage';
import { CaptureControls } from '@/components/capture/capture-controls';
import { CapturedStrip } from '@/components/capture/captured-strip';
import { CropReview } from '@/components/capture/crop-review';
import { Inert } from '@/components/capture/inert';
import { SavingOptions } from '@/components/capture/saving-options';
import { DraftGuard } from '@/components/form/draft-guard';
import { AlwaysDark } from '@/components/ui/always-dark';
import { ErrorBanner } from '@/components/ui/banner';
import { BottomBar } from '@/components/ui/bottom-bar';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { PendingScreen } from '@/components/ui/pending-screen';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { SPACE } from '@/constants/layout';
import { LIMITS } from '@/constants/limits';
import { countPages, type Draft } from '@/domain/draft';
import { useAddPhotos } from '@/hooks/use-add-photos';
import { useApp } from '@/hooks/use-app';
import { useDraft } from '@/hooks/use-drafts';
import { useSaveForLater } from '@/hooks/use-save-for-later';
import { t } from '@/i18n';
import type { Shutter } from '@/services/photos';

/** With `fromForm`, it was opened to add to a form or a pile, and leads back there. */
export function CaptureScreen({
  route,
}: StaticScreenProps<{ draftId: string; fromForm: boolean }>) {
  const draft = useDraft(route.params.draftId);
  return (
    <AlwaysDark>
      {draft.data ? (
        <Capture draft={draft.data} fromForm={route.params.fromForm} />
      ) : (
        <PendingScreen title={t('Capture')} query={draft} />
      )}
    </AlwaysDark>
  );
}

function Capture({ draft, fromForm }: { draft: Draft; fromForm: boolean }) {
  const { library, services } = useApp();
  const navigation = useNavigation();
  const shutter = useRef<Shutter>(null);
  const [cameraReady, setCameraReady] = useState(false);
  const [torch, setTorch] = useState(false);
  const [openedIndex, setOpenedIndex] = useState<number | null>(null);
  const add = useAddPhotos(draft.id, { staysOneDocument: fromForm });
  const save = useSaveForLater(draft);

  const count = countPages(draft);
  const limit = draft.isPile ? LIMITS.photosPerPile : LIMITS.pagesPerDocument;
  // Picking more than one document can hold makes a pile.
  const galleryLimit = fromForm ? limit : LIMITS.photosPerPile;
  const reviewed = openedIndex !== null && openedIndex < count ? openedIndex : null;
  const showCamera = () => setOpenedIndex(null);

  async function takePhoto(): Promise<string[]> {
    void impactAsync();
    showCamera();
    return shutter.current ? [await shutter.current.takePhoto()] : [];
  }

  async function pickPhotos(): Promise<string[]> {
    // Android may close the app behind the picker, and the next launch must know whose photos these are.
    await library.drafts.markAsLatest(draft.id);
    const uris = await services.gallery.pick(galleryLimit - count);
    if (uris.length > 0) setOpenedIndex(count);
    return uris;
  }

  const finish = () =>
    fromForm
      ? navigation.goBack()
      : navigation.dispatch(
          StackActions.replace(draft.isPile ? 'Pile' : 'DocumentForm', { draftId: draft.id }),
        );

  const torchButton = cameraReady && (
    <IconButton
      icon={torch ? 'flash' : 'flash-off-outline'}
      label={torch ? t('Turn the light off') : t('Turn the light on')}
      size={22}
      onPress={() => setTorch(!torch)}
    />
  );
  const finishLabel = fromForm ? t('Done') : t('Next');

  return (
    <PushedScreen title={t('Capture')} actions={torchButton}>
      {!fromForm && <DraftGuard draft={draft} saving={save.busy} />}
      <Inert when={save.busy}>
        <Column grow style={styles.body}>
          <CameraStage shutterRef={shutter} torch={torch} onReadyChange={setCameraReady}>
            {reviewed !== null && <CropReview draft={draft} index={reviewed} />}
          </CameraStage>
          <ErrorBanner message={add.error} />
          <BottomBar style={styles.bar}>
            <CapturedStrip
              draft={draft}
              limit={limit}
              chosenIndex={reviewed}
              onChoose={setOpenedIndex}
            />
            {!fromForm && (
              <SavingOptions
                draft={draft}
                canSave={count > 0 && !add.busy}
                saving={save.busy}
                onSave={save.run}
              />
            )}
            <CaptureControls
              busy={add.busy}
              canPick={count < galleryLimit}
              canShoot={count < limit && cameraReady}
              finishLabel={count > 0 ? finishLabel : null}
              onPick={() => add.run(pickPhotos)}
              onShoot={() => add.run(takePhoto)}
              onFinish={finish}
              onShowCamera={reviewed === null ? undefined : showCamera}
            />
          </BottomBar>
        </Column>
      </Inert>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: SPACE.s },
  bar: { gap: SPACE.xs },
});
