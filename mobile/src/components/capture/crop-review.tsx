import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { turnedClockwise } from '@/domain/adjustment';
import type { DraftPage } from '@/domain/draft';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useColours } from '@/hooks/use-theme';
import { PageImage } from '../document/page-image';
import { ActionStrip } from '../ui/actions';
import { Column } from '../ui/layout';
import { useOverlays } from '../ui/overlay-host';
import { Text } from '../ui/text';
import { RemovePageDialog } from './remove-page-dialog';

const SHOWN_FOR_MS = 2500;

interface Props {
  draftId: string;
  draftPage: DraftPage;
  index: number;
  onAdjust: () => void;
  onSeen: () => void;
}

/** Shows a new page large for a moment and then gives way, so a good crop costs no tap. */
export function CropReview({ draftId, draftPage, index, onAdjust, onSeen }: Props) {
  const { scanner } = useApp();
  const colours = useColours();
  const overlays = useOverlays();
  const { page, adjustment } = draftPage;
  const rotate = useAction(() => scanner.adjust(draftId, draftPage, turnedClockwise(adjustment)));

  const moveOn = useEffectEvent(onSeen);
  useEffect(() => {
    if (rotate.busy) return;
    const timer = setTimeout(() => moveOn(), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [page.id, rotate.busy]);

  return (
    <Column style={[StyleSheet.absoluteFill, { backgroundColor: colours.page }]}>
      <Text kind="small" tone="muted" centred tight>
        Page {index + 1}
      </Text>
      <PageImage
        fileName={page.fileName}
        accessibilityLabel="The page just added"
        style={[styles.page, rotate.busy && styles.outdated]}
      />
      <ActionStrip
        actions={[
          {
            icon: 'trash-outline',
            label: 'Remove',
            onPress: () =>
              overlays.show(<RemovePageDialog draftId={draftId} pageId={page.id} index={index} />),
          },
          { icon: 'refresh-outline', label: 'Rotate', onPress: rotate.run },
          { icon: 'crop-outline', label: 'Adjust', onPress: onAdjust },
        ]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  outdated: { opacity: 0.5 },
});
