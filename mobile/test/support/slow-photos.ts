import type { ImageCompressor } from '@/services/photos';
import { reboot, type TestPhone } from './test-phone';

/** The same phone, but each encoding takes a second, and so each new page takes four. */
export function withSlowPhotos(phone: TestPhone): TestPhone {
  const toJpeg: ImageCompressor['toJpeg'] = async (...image) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return phone.compressor.toJpeg(...image);
  };
  return reboot(phone, { compressor: { toJpeg } });
}
