import {
  StackActions,
  type StaticScreenProps,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { impactAsync } from 'expo-haptics';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CameraStage } from '@/components/capture/camera-stage';
import { CaptureControls } from '@/components/capture/capture-controls';
import { CapturedStrip } from '@/components/capture/captured-strip';
import { CropReview } from '@/components/capture/crop-review';
import { DraftGuard } from '@/components/form/draft-guard';
import { AlwaysDark } from '@/components/ui/always-dark';
import { ErrorBanner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { PendingScreen } from '@/components/ui/pending-screen';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { SPACE } from '@/constants/layout';
import { LIMITS } from '@/constants/limits';
import type { Draft } from '@/domain/draft';
import { useAttempt } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useDraft } from '@/hooks/use-drafts';
import type { Shutter } from '@/services/photos';

export function CaptureScreen({
  route,
}: StaticScreenProps<{ draftId: string; fromForm: boolean }>) {
  const draft = useDraft(route.params.draftId);
  return (
    <AlwaysDark>
      {draft.data ? (
        <Capture draft={draft.data} fromForm={route.params.fromForm} />
      ) : (
        <PendingScreen title="Capture" query={draft} />
      )}
    </AlwaysDark>
  );
}

function Capture({ draft, fromForm }: { draft: Draft; fromForm: boolean }) {
  const { scanner, library, services } = useApp();
  const navigation = useNavigation();
  const inFront = useIsFocused();
  const shutter = useRef<Shutter>(null);
  const [cameraReady, setCameraReady] = useState(false);
  const [torch, setTorch] = useState(false);
  const { id: draftId, pages } = draft;
  const room = LIMITS.pagesPerDocument - pages.length;

  const [pagesSeen, setPagesSeen] = useState(pages.length);
  if (pagesSeen > pages.length) setPagesSeen(pages.length);
  const unseen = pages[pagesSeen];

  async function takePhoto(): Promise<string[]> {
    void impactAsync();
    return shutter.current ? [await shutter.current.takePhoto()] : [];
  }

  async function pickPhotos(): Promise<string[]> {
    // Android may close the app behind the picker, and the next launch must know whose photos these are.
    await library.drafts.markAsLatest(draftId);
    return services.gallery.pick(room);
  }

  const add = useAttempt(async (getPhotos: () => Promise<string[]>) => {
    setPagesSeen(pages.length);
    await scanner.addPhotos(draftId, await getPhotos());
  });
  const adjust = (index: number) => navigation.navigate('AdjustPage', { draftId, index });
  const finish = () =>
    fromForm
      ? navigation.goBack()
      : navigation.dispatch(StackActions.replace('DocumentForm', { draftId }));

  const torchButton = cameraReady && (
    <IconButton
      icon={torch ? 'flash' : 'flash-off-outline'}
      label={torch ? 'Turn the light off' : 'Turn the light on'}
      size={22}
      onPress={() => setTorch(!torch)}
    />
  );
  const finishLabel = fromForm ? 'Done' : 'Next';

  return (
    <PushedScreen title="Capture" actions={torchButton}>
      {!fromForm && <DraftGuard draft={draft} />}
      <Column grow style={styles.body}>
        <CameraStage shutterRef={shutter} torch={torch} onReadyChange={setCameraReady}>
          {unseen && inFront && !add.busy && (
            <CropReview
              draftId={draftId}
              draftPage={unseen}
              index={pagesSeen}
              onAdjust={() => adjust(pagesSeen)}

              onSeen={() => setPagesSeen(pagesSeen + 1)}
            />
          )}
        </CameraStage>
        <ErrorBanner message={add.error} />
        <CapturedStrip pages={pages} onOpen={adjust} />
        <CaptureControls
          busy={add.busy}
          hasRoom={room > 0}
          cameraReady={cameraReady}
          finishLabel={pages.length > 0 ? finishLabel : null}
          onPick={() => add.run(pickPhotos)}
          onShoot={() => add.run(takePhoto)}
          onFinish={finish}
        />
      </Column>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  body: { paddingVertical: SPACE.s },
});
