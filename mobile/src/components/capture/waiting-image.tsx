import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { WaitingPhoto } from '@/domain/draft';
import { useColours } from '@/hooks/use-theme';
import { PageImage } from '../document/page-image';

interface Props {
  photo: WaitingPhoto;
  contentFit: 'cover' | 'contain';
  accessibilityLabel?: string;
}

/** Fills its parent with a photo as it was taken, dimmed, until that has become a page. */
export function WaitingImage({ photo, ...image }: Props) {
  const colours = useColours();
  return (
    <View style={styles.frame}>
      {/* iOS would otherwise decode all of each photo's pixels, even for a thumbnail. */}
      <PageImage enforceEarlyResizing fileName={photo.fileName} style={styles.photo} {...image} />
      <ActivityIndicator color={colours.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center' },
  photo: { position: 'absolute', width: '100%', height: '100%', opacity: 0.6 },
});
