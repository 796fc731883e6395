import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { Gallery } from '@/services/photos';

function urisOf(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

/** The system's own picker, which needs no permission. */
export function createGallery(): Gallery {
  return {
    async pick(limit) {
      const result = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: limit,
        // Anything lower makes the picker decode each photo at its full size.
        quality: 1,
      });
      return urisOf(result);
    },

    async takeInterruptedPick() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? urisOf(result) : [];
    },
  };
}
