import { StyleSheet, View } from 'react-native';
import { type Box, centreIn, type Jpeg, type Size } from '@/domain/image';
import type { Sheet } from '@/export/pdf/sheets';
import { usePreviewFile } from '@/hooks/use-preview-file';
import { t } from '@/i18n';
import { PrivateImage } from '../document/page-image';

interface Props {
  /** Another sheet has another id. */
  id: string;
  getSheet: () => Sheet;
  room: Size;
}

/** A sheet of a file, drawn from the very images that are in it. */
export function SheetPreview({ id, getSheet, room }: Props) {
  const sheet = getSheet();
  const paper = centreIn({ x: 0, y: 0, ...room }, sheet);
  return (
    <View accessible role="img" aria-label={t('Preview')} style={[styles.paper, placeOf(paper, 1)]}>
      {sheet.images.map(({ jpeg, ...box }, index) => (
        <View key={`${id} ${index}`} style={placeOf(box, paper.width / sheet.width)}>
          <SheetImage id={`${id} ${index}`} getJpeg={() => jpeg} />
        </View>
      ))}
    </View>
  );
}

function SheetImage({ id, getJpeg }: { id: string; getJpeg: () => Jpeg }) {
  const { data } = usePreviewFile([id], async () => getJpeg());
  return data && <PrivateImage uri={data.uri} allowDownscaling={false} style={styles.image} />;
}

function placeOf({ x, y, width, height }: Box, scale: number) {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  } as const;
}

const styles = StyleSheet.create({
  paper: { backgroundColor: '#FFFFFF' },
  image: { flex: 1 },
});
