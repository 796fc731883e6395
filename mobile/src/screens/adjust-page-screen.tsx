import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { AdjustedPreview } from '@/components/adjust/adjusted-preview';
import { CornerEditor } from '@/components/adjust/corner-editor';
import { ActionStrip } from '@/components/ui/actions';
import { AlwaysDark } from '@/components/ui/always-dark';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Measured } from '@/components/ui/measured';
import { PendingScreen } from '@/components/ui/pending-screen';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { SegmentedChoice } from '@/components/ui/segmented-choice';
import {
  type Adjustment,
  type PageFilter,
  moveCorner,
  turnedClockwise,
  WHOLE_PHOTO,
} from '@/domain/adjustment';
import type { DraftPage } from '@/domain/draft';
import { useAttempt } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useDraft } from '@/hooks/use-drafts';
import { useFinishScreen } from '@/hooks/use-finish-screen';

const TITLE = 'Adjust page';

const FILTERS: { value: PageFilter; label: string }[] = [
  { value: 'original', label: 'Original' },
  { value: 'clean', label: 'Clean' },
  { value: 'black_and_white', label: 'Black and white' },
];

export function AdjustPageScreen({ route }: StaticScreenProps<{ draftId: string; index: number }>) {
  const { draftId, index } = route.params;
  const draft = useDraft(draftId);
  const page = draft.data?.pages[index];
  return (
    <AlwaysDark>
      {page ? (
        <AdjustPage draftId={draftId} page={page} />
      ) : (
        <PendingScreen title={TITLE} query={draft} />
      )}
    </AlwaysDark>
  );
}

function AdjustPage({ draftId, page }: { draftId: string; page: DraftPage }) {
  const { scanner } = useApp();
  const finish = useFinishScreen();
  const [adjustment, setAdjustment] = useState(page.adjustment);
  const [showing, setShowing] = useState<'corners' | 'result'>('corners');
  const changed = JSON.stringify(adjustment) !== JSON.stringify(page.adjustment);
  const { photo } = page;

  function change(changes: Partial<Adjustment>, show: typeof showing) {
    setAdjustment({ ...adjustment, ...changes });
    setShowing(show);
  }

  const apply = useAttempt(async () => {
    if (changed) await scanner.adjust(draftId, page, adjustment);
    finish();
  });

  const footer = (
    <>
      <ActionStrip
        actions={[
          showing === 'corners'
            ? { icon: 'eye-outline', label: 'Preview', onPress: () => setShowing('result') }
            : { icon: 'crop-outline', label: 'Corners', onPress: () => setShowing('corners') },
          {
            icon: 'refresh-outline',
            label: 'Rotate',
            onPress: () => change(turnedClockwise(adjustment), 'result'),
          },
          {
            icon: 'scan-outline',
            label: 'Whole photo',
            onPress: () => change({ corners: WHOLE_PHOTO }, showing),
          },
        ]}
      />
      <SegmentedChoice
        label="Filter"
        options={FILTERS}
        value={adjustment.filter}
        onChange={(filter) => change({ filter }, 'result')}
      />
      <ErrorText>{apply.error}</ErrorText>
      <Button label="Done" busy={apply.busy} onPress={apply.run} />
    </>
  );

  return (
    <PushedScreen title={TITLE} footer={footer}>
      <LeaveGuard
        when={changed}
        title="Discard these adjustments?"
        message="The page will stay as it was."
      />
      {showing === 'corners' && photo ? (
        <Measured>
          {(room) => (
            <CornerEditor
              photo={photo}
              room={room}
              corners={adjustment.corners}
              onMoveCorner={(index, by) =>
                setAdjustment((current) => moveCorner(current, index, by))
              }
            />
          )}
        </Measured>
      ) : (
        <AdjustedPreview page={page} adjustment={adjustment} />
      )}
    </PushedScreen>
  );
}
