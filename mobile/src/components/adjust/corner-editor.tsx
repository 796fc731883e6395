import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { TOUCH_TARGET } from '@/constants/layout';
import { SCRIM } from '@/constants/themes';
import type { Corners, Point } from '@/domain/adjustment';
import type { Size } from '@/domain/image';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';
import { PageImage } from '../document/page-image';
import { CornerHandle } from './corner-handle';
import { Magnifier } from './magnifier';

const cornerNames = () => [
  t('Top left corner'),
  t('Top right corner'),
  t('Bottom right corner'),
  t('Bottom left corner'),
];

// On Android, a drag that starts this near the side of the screen means Back.
const BACK_GESTURE_ZONE = 20;

interface Props {
  photo: Size & { fileName: string };
  room: Size;
  corners: Corners;
  /** `by` is in fractions of the photo. */
  onMoveCorner: (index: number, by: Point) => void;
}

export function CornerEditor({ photo, room, corners, onMoveCorner }: Props) {
  const colours = useColours();
  const [heldIndex, setHeldIndex] = useState<number | null>(null);

  const scale = Math.min(
    (room.width - TOUCH_TARGET - 2 * BACK_GESTURE_ZONE) / photo.width,
    (room.height - TOUCH_TARGET) / photo.height,
  );
  const size = { width: photo.width * scale, height: photo.height * scale };
  const outline = `M${corners.map(({ x, y }) => `${x * size.width} ${y * size.height}`).join('L')}Z`;

  return (
    <View style={styles.editor}>
      <View style={size}>
        <PageImage
          fileName={photo.fileName}
          accessibilityLabel={t('The whole photo')}
          style={StyleSheet.absoluteFill}
        />
        <Svg {...size} style={StyleSheet.absoluteFill}>
          <Path
            d={`M0 0H${size.width}V${size.height}H0Z${outline}`}
            fill={SCRIM}
            fillRule="evenodd"
          />
          <Path d={outline} fill="none" stroke={colours.accent} strokeWidth={2} />
        </Svg>
      </View>
      {corners.map(({ x, y }, index) => (
        <CornerHandle
          key={index}
          label={cornerNames()[index] ?? ''}
          left={x * size.width}
          top={y * size.height}
          onMove={(right, down) =>
            onMoveCorner(index, { x: right / size.width, y: down / size.height })
          }
          onHoldChange={(held) => setHeldIndex(held ? index : null)}
        />
      ))}
      <Magnifier
        fileName={photo.fileName}
        size={size}
        point={corners.find((_, index) => index === heldIndex) ?? null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Half a handle all round: each is then centred on its corner, and Android can still reach all of it.
  editor: { margin: 'auto', padding: TOUCH_TARGET / 2 },
});
