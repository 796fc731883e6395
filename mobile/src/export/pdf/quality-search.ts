import { LOWEST_QUALITY } from './shrunk-format';

interface Trial {
  quality: number;
  byteCount: number;
}

/** Shares of the budget: the search aims at the first, and stops at anything from the second up. */
const AIM = 0.95;
const CLOSE_ENOUGH = 0.88;
const MOST_TRIALS = 7;
/** A page's bytes roughly double with each such rise in quality. */
const DOUBLING_STEP = 0.2;

/** The quality at which a typical page would go from the trial's size to just within the budget. */
export function guessQuality({ quality, byteCount }: Trial, budget: number): number {
  const doublings = Math.log2((Math.max(1, budget) * AIM) / byteCount);
  return Math.min(1, Math.max(LOWEST_QUALITY, quality + doublings * DOUBLING_STEP));
}

/** The best trial within the budget or, when none is, the one at the lowest quality. */
export async function searchQuality<Result extends Trial>(
  encode: (quality: number) => Promise<Result>,
  budget: number,
  firstQuality: number,
): Promise<Result> {
  let fitting: Result | undefined;
  let tooBig: Trial | undefined;
  let quality = firstQuality;

  for (let count = 0; count < MOST_TRIALS; count++) {
    const trial = await encode(quality);
    if (trial.byteCount > budget) {
      if (quality === LOWEST_QUALITY) return trial;
      tooBig = { quality, byteCount: trial.byteCount };
    } else {
      if (quality === 1 || trial.byteCount >= budget * CLOSE_ENOUGH) return trial;
      fitting = trial;
    }
    quality = fitting && tooBig ? between(fitting, tooBig, budget) : guessQuality(trial, budget);
  }
  return fitting ?? encode(LOWEST_QUALITY);
}

function between(low: Trial, high: Trial, budget: number): number {
  const share = Math.log((budget * AIM) / low.byteCount) / Math.log(high.byteCount / low.byteCount);
  return low.quality + (high.quality - low.quality) * share;
}
