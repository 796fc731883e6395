import { StyleSheet, View } from 'react-native';
import type { Sheet } from '@/export/pdf/sheets';
import { useColours } from '@/hooks/use-theme';
import { JpegImage } from '../document/page-image';

export const PREVIEW_EDGE = 260;

/** The first sheet of a file, drawn from the very images that are in it. */
export function SheetPreview({ sheet }: { sheet: Sheet }) {
  const colours = useColours();
  const scale = PREVIEW_EDGE / Math.max(sheet.width, sheet.height);
  return (
    <View
      accessible
      role="img"
      aria-label="Preview"
      style={[
        styles.paper,
        { width: sheet.width * scale, height: sheet.height * scale, outlineColor: colours.raised },
      ]}
    >
      {sheet.images.map(({ jpeg, x, y, width, height }) => (
        <JpegImage
          key={y}
          jpeg={jpeg}
          style={{
            position: 'absolute',
            left: x * scale,
            top: y * scale,
            width: width * scale,
            height: height * scale,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    backgroundColor: '#FFFFFF',
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
});
