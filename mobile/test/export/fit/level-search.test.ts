import fc from 'fast-check';
import { searchLevel } from '@/export/fit/level-search';
import { levelOf, LOWEST_LEVEL } from '@/export/fit/shrunk-format';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });

test('from any first guess, the search lands between 80% and all of a budget that can be met', async () => {
  const anyLevel = between(LOWEST_LEVEL, levelOf(1));

  await fc.assert(
    fc.asyncProperty(between(0.2, 1.4), anyLevel, anyLevel, async (growth, ideal, firstGuess) => {
      const bytesAt = (level: number) => 10_000 * Math.exp(growth * level);
      const encode = async (level: number) => ({ level, byteCount: bytesAt(level) });

      const { byteCount } = await searchLevel(encode, bytesAt(ideal), firstGuess);

      expect(byteCount).toBeLessThanOrEqual(bytesAt(ideal));
      expect(byteCount).toBeGreaterThanOrEqual(bytesAt(ideal) * 0.8);
    }),
    { seed: 1, numRuns: 300 },
  );
});
