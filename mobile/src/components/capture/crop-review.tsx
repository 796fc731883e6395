import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import type { Page } from '@/domain/document';
import { useColours } from '@/hooks/use-theme';
import { PageImage } from '../document/page-image';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import { SideBySide } from '../ui/side-by-side';

const SHOWN_FOR_MS = 2500;

interface Props {
  page: Page;
  onAdjust: () => void;
  onRemove: () => void;
  onSeen: () => void;
}

/** Shows a new page large for a moment and then gives way, so a good crop costs no tap. */
export function CropReview({ page, onAdjust, onRemove, onSeen }: Props) {
  const colours = useColours();
  const moveOn = useEffectEvent(onSeen);
  useEffect(() => {
    const timer = setTimeout(() => moveOn(), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [page.id]);

  return (
    <Column style={[StyleSheet.absoluteFill, { backgroundColor: colours.page }]}>
      <PageImage fileName={page.fileName} accessibilityLabel="The page just added" style={styles.page} />
      <SideBySide>
        <Button kind="secondary" icon="trash-outline" label="Remove" onPress={onRemove} />
        <Button kind="secondary" icon="crop-outline" label="Adjust" onPress={onAdjust} />
      </SideBySide>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
