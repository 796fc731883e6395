import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { UserError } from '@/domain/errors/user-error';
import type { Gallery } from '@/services/photos';

function urisOf(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

/** The system's own picker, which needs no permission. */
export function createGallery(): Gallery {
  let unsettledPicks = 0;

  return {
    async pick(limit) {
      unsettledPicks += 1;
      const result = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: limit,
        // Anything lower makes the picker decode each photo at its full size.
        quality: 1,
      }).finally(() => (unsettledPicks -= 1));
      // When Android drops the app's screen behind the picker, that pick never settles. Every later
      // one is then reported as cancelled, without opening anything, until the process ends.
      if (result.canceled && unsettledPicks > 0) throw new UserError('gallery_stuck');
      return urisOf(result);
    },

    async takeInterruptedPick() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? urisOf(result) : [];
    },
  };
}
