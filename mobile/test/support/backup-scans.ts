import type { Phone } from './backup-world';
import { seededRandom } from './seeded-random';

export const SCAN_BYTES = 50_000;

/** Documents of one page each, named "Scan 1", "Scan 2" and so on, oldest first. */
export async function backUpScans(phone: Phone, count: number): Promise<void> {
  const random = seededRandom(1);
  for (let number = 1; number <= count; number += 1) {
    await phone.saveImage(random.bytes(SCAN_BYTES), `Scan ${number}`);
  }
  await phone.backup.backUpNow();
}
