import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AdjustedPreview } from '@/components/adjust/adjusted-preview';
import { CornerEditor } from '@/components/adjust/corner-editor';
import { PageProgress } from '@/components/capture/page-progress';
import { ActionStrip } from '@/components/ui/actions';
import { AlwaysDark } from '@/components/ui/always-dark';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Measured } from '@/components/ui/measured';
import { PendingScreen } from '@/components/ui/pending-screen';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { SegmentedChoice } from '@/components/ui/segmented-choice';
import { SPACE } from '@/constants/layout';
import {
  type Adjustment,
  type PageFilter,
  isSameAdjustment,
  moveCorner,
  turnedClockwise,
  WHOLE_PHOTO,
} from '@/domain/adjustment';
import { countPages, type Draft, type DraftPage, keyOf } from '@/domain/draft';
import { useAttempt } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useDraft } from '@/hooks/use-drafts';
import { useFinishScreen } from '@/hooks/use-finish-screen';
import { t } from '@/i18n';

const filterChoices = (): { value: PageFilter; label: string }[] => [
  { value: 'original', label: t('Original') },
  { value: 'clean', label: t('Clean') },
  { value: 'black_and_white', label: t('Black and white') },
];

export function AdjustPageScreen({ route }: StaticScreenProps<{ draftId: string; index: number }>) {
  const { draftId, index } = route.params;
  const draft = useDraft(draftId);
  const page = draft.data?.pages[index];
  return (
    <AlwaysDark>
      {draft.data && page ? (
        <AdjustPage draft={draft.data} page={page} />
      ) : (
        <PendingScreen title={t('Adjust page')} query={draft} />
      )}
    </AlwaysDark>
  );
}

function AdjustPage({ draft, page }: { draft: Draft; page: DraftPage }) {
  const { scanner } = useApp();
  const finish = useFinishScreen();
  const [adjustment, setAdjustment] = useState(page.adjustment);
  const [showing, setShowing] = useState<'corners' | 'result'>('corners');
  const changed = !isSameAdjustment(adjustment, page.adjustment);
  const { photo } = page;

  function change(changes: Partial<Adjustment>, show: typeof showing) {
    setAdjustment({ ...adjustment, ...changes });
    setShowing(show);
    apply.clearError();
  }

  const key = keyOf(page);
  const withThisFilter = (other: DraftPage) =>
    keyOf(other) === key ? adjustment : { ...other.adjustment, filter: adjustment.filter };

  const apply = useAttempt(async (to: 'one' | 'all') => {
    if (to === 'all') await scanner.adjustAllPages(draft.id, withThisFilter);
    else if (changed) await scanner.adjustPage(draft.id, key, () => adjustment);
    finish();
  });

  const footer = (
    <>
      <ActionStrip
        actions={[
          showing === 'corners'
            ? { icon: 'eye-outline', label: t('Preview'), onPress: () => setShowing('result') }
            : { icon: 'crop-outline', label: t('Corners'), onPress: () => setShowing('corners') },
          {
            icon: 'refresh-outline',
            label: t('Rotate'),
            onPress: () => change(turnedClockwise(adjustment), 'result'),
          },
          {
            icon: 'scan-outline',
            label: t('Whole photo'),
            onPress: () => change({ corners: WHOLE_PHOTO }, showing),
          },
        ]}
      />
      <SegmentedChoice
        label={t('Page filter')}
        options={filterChoices()}
        value={adjustment.filter}
        onChange={(filter) => change({ filter }, 'result')}
      />
      {countPages(draft) > 1 && (
        <Button
          kind="link"
          label={t('Use this filter on all pages')}
          disabled={apply.busy}
          onPress={() => apply.run('all')}
        />
      )}
      {apply.busy && <PageProgress draft={draft} />}
      <ErrorText>{apply.error}</ErrorText>
      <Button label={t('Done')} busy={apply.busy} onPress={() => apply.run('one')} />
    </>
  );

  return (
    <PushedScreen title={t('Adjust page')} footer={footer}>
      <LeaveGuard
        when={changed}
        busy={apply.busy}
        title={t('Discard these adjustments?')}
        message={t('The page will stay as it was.')}
      />
      {page.keptPhoto?.isWhole === false && (
        <View style={styles.note}>
          <Banner
            kind="tip"
            message={t(
              'The uncropped photo is not on this phone, so an earlier crop or filter cannot be undone.',
            )}
          />
        </View>
      )}
      {showing === 'corners' && photo ? (
        <Measured>
          {(room) => (
            <CornerEditor
              photo={photo}
              room={room}
              corners={adjustment.corners}
              onMoveCorner={(index, by) => {
                setAdjustment((current) => moveCorner(current, index, by));
                if (apply.error) apply.clearError();
              }}
            />
          )}
        </Measured>
      ) : (
        <AdjustedPreview page={page} adjustment={adjustment} />
      )}
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: SPACE.s },
});
