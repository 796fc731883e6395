import { Skia } from '@shopify/react-native-skia';
import type { Imaging } from '@/services/imaging';
import type { SkiaApi } from './imaging/skia-api';
import { createSkiaImaging } from './imaging/skia-imaging';

/** Metro loads a module where it is first used, so Skia's large native library waits for this call. */
export const loadSkia = (): SkiaApi => Skia;

export function createImaging(): Imaging {
  let loaded: Imaging | undefined;
  const imaging = () => (loaded ??= createSkiaImaging(loadSkia()));
  return {
    sample: (...request) => imaging().sample(...request),
    render: (...request) => imaging().render(...request),
    draw: (...request) => imaging().draw(...request),
    measure: (...request) => imaging().measure(...request),
  };
}
