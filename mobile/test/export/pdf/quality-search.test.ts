import fc from 'fast-check';
import { searchQuality } from '@/export/pdf/quality-search';
import { LOWEST_QUALITY } from '@/export/pdf/shrunk-format';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });

test('from any first guess, the search lands between 80% and all of a budget that can be met', async () => {
  const anyQuality = between(LOWEST_QUALITY, 1);

  await fc.assert(
    fc.asyncProperty(between(1, 7), anyQuality, anyQuality, async (growth, ideal, firstGuess) => {
      const bytesAt = (quality: number) => 10_000 * Math.exp(growth * quality);
      const encode = async (quality: number) => ({ quality, byteCount: bytesAt(quality) });

      const { byteCount } = await searchQuality(encode, bytesAt(ideal), firstGuess);

      expect(byteCount).toBeLessThanOrEqual(bytesAt(ideal));
      expect(byteCount).toBeGreaterThanOrEqual(bytesAt(ideal) * 0.8);
    }),
    { seed: 1, numRuns: 300 },
  );
});
