import type { SkiaApi } from '@/device/imaging/skia-api';
import { createSkiaImaging } from '@/device/imaging/skia-imaging';
import { blankForm, type DocumentForm } from '@/domain/document-form';
import type { Jpeg } from '@/domain/image';
import { compressWithSkia } from './skia-compressor';
import { reboot, type TestPhone } from './test-phone';

/** The same phone, working on real JPEGs in place of fake images. */
export function withRealPixels(phone: TestPhone, skia: SkiaApi): TestPhone {
  return reboot(phone, {
    imaging: createSkiaImaging(skia),
    compressor: {
      ...phone.compressor,
      toJpeg: async (uri, format) => compressWithSkia(skia, phone.disk.readUri(uri), format),
    },
  });
}

export async function saveScans(
  { app, papers }: TestPhone,
  scans: Jpeg[],
  fields: Partial<DocumentForm>,
): Promise<string> {
  const id = await app.library.drafts.startNew(blankForm('INR'));
  for (const { bytes } of scans) await papers.addImage(id, bytes);
  return papers.saveDraft(id, fields);
}
