import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { TOUCH_TARGET } from '@/constants/layout';
import type { Point } from '@/domain/adjustment';
import {
  type BoxCorner,
  type CoverEdit,
  endDrag,
  resizeSelected,
  selectAt,
} from '@/domain/cover-editing';
import { farCorner, visiblePart } from '@/domain/covers';
import type { Area, Page } from '@/domain/document';
import { centreIn, type Size } from '@/domain/image';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';
import { CornerHandle } from '../adjust/corner-handle';
import { Magnifier } from '../adjust/magnifier';
import { PageImage } from '../document/page-image';

interface Props {
  page: Page;
  room: Size;
  edit: CoverEdit;
  onChange: (change: (edit: CoverEdit) => CoverEdit) => void;
}

export function CoverEditor({ page, room, edit, onChange }: Props) {
  const colours = useColours();
  const [heldCorner, setHeldCorner] = useState<BoxCorner | null>(null);

  const space = { width: room.width - TOUCH_TARGET, height: room.height - TOUCH_TARGET };
  const { width, height } = centreIn({ x: 0, y: 0, ...space }, page);
  const inFractions = ({ x, y }: Point) => ({ x: x / width, y: y / height });
  const placeOf = (box: Area) => ({
    left: box.x * width,
    top: box.y * height,
    width: box.width * width,
    height: box.height * height,
  });

  const follow = (touch: Point) =>
    onChange((before) => ({ ...before, dragTo: inFractions(touch) }));
  const pan = Gesture.Pan()
    .withTestId('cover')
    .runOnJS(true)
    .maxPointers(1)
    // A pan's own translation starts only once the finger has moved, which would miss a digit.
    .onBegin((touch) => onChange((before) => ({ ...before, dragFrom: inFractions(touch) })))
    .onUpdate(follow)
    .onEnd(follow)
    .onFinalize(() => onChange(endDrag));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((touch) => onChange((before) => selectAt(before, inFractions(touch))));

  const { covers, selected } = endDrag(edit);
  const boxes = covers.map(visiblePart);
  const selectedBox = boxes.find((_, index) => index === selected);
  const handles = selectedBox && !edit.dragTo ? handlesOf(selectedBox) : [];
  const underFinger =
    edit.dragTo ?? handles.find(({ corner }) => corner === heldCorner)?.at ?? null;

  const renderBox = (box: Area | null, index: number) =>
    box && (
      <View
        key={index}
        accessible
        role="button"
        aria-label={t('Black box')}
        aria-selected={index === selected}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => onChange((before) => ({ ...before, selected: index }))}
        style={[
          styles.box,
          placeOf(box),
          index === selected && [styles.selected, { outlineColor: colours.accent }],
        ]}
      />
    );

  return (
    <>
      <View style={styles.editor}>
        <GestureDetector gesture={Gesture.Race(pan, tap)}>
          <View collapsable={false} style={{ width, height }}>
            <PageImage
              fileName={page.fileName}
              accessibilityLabel={t('The page to cover')}
              style={styles.page}
            />
            {boxes.map(renderBox)}
          </View>
        </GestureDetector>
        {handles.map(({ corner, label, at }) => (
          <CornerHandle
            key={corner}
            label={label}
            left={at.x * width}
            top={at.y * height}
            onMove={(x, y) =>
              onChange((before) => resizeSelected(before, corner, inFractions({ x, y })))
            }
            onHoldChange={(held) => setHeldCorner(held ? corner : null)}
          />
        ))}
      </View>
      {page.fileName && (
        <Magnifier fileName={page.fileName} size={{ width, height }} point={underFinger} />
      )}
    </>
  );
}

function handlesOf(box: Area): { corner: BoxCorner; label: string; at: Point }[] {
  return [
    { corner: 'topLeft', label: t('Top left corner'), at: box },
    { corner: 'bottomRight', label: t('Bottom right corner'), at: farCorner(box) },
  ];
}

const styles = StyleSheet.create({
  // Half a handle all round, so that Android can reach one at the edge of the page.
  editor: { margin: 'auto', padding: TOUCH_TARGET / 2 },
  page: { flex: 1, pointerEvents: 'none' },
  box: { position: 'absolute', backgroundColor: '#000000' },
  selected: { outlineWidth: 2, outlineStyle: 'solid' },
});
