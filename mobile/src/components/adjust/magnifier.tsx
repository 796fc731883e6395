import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import type { Point } from '@/domain/adjustment';
import type { Size } from '@/domain/image';
import { useColours } from '@/hooks/use-theme';
import { PageImage } from '../document/page-image';
import { Icon } from '../ui/icon';

const DIAMETER = 104;
const RIM = 2;
const ZOOM = 2;

interface Props {
  fileName: string;
  /** Of the photo as it is on screen. */
  size: Size;
  /** Null hides the magnifier, and keeps its image ready for the next touch. */
  point: Point | null;
}

/** Shows what the finger covers, on the side that the finger is not. */
export function Magnifier({ fileName, size, point }: Props) {
  const colours = useColours();
  const { x, y } = point ?? { x: 0, y: 0 };
  const width = size.width * ZOOM;
  const height = size.height * ZOOM;
  const centre = DIAMETER / 2 - RIM;

  return (
    <View
      aria-hidden
      style={[
        styles.lens,
        x < 0.5 ? styles.right : styles.left,
        { opacity: point ? 1 : 0, borderColor: colours.text, backgroundColor: colours.page },
      ]}
    >
      <PageImage
        fileName={fileName}
        style={[
          styles.photo,
          {
            width,
            height,
            transform: [{ translateX: centre - x * width }, { translateY: centre - y * height }],
          },
        ]}
      />
      <Icon name="add" size={32} tone="accentText" />
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    top: 0,
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: RIM,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  left: { left: 0 },
  right: { right: 0 },
  photo: { position: 'absolute', left: 0, top: 0 },
});
