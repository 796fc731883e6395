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
const TYPICAL_DOUBLING_STEP = 0.2;

/** The quality at which the pages should go from the trial's size to just within the budget. */
export function guessQuality(
  { quality, byteCount }: Trial,
  budget: number,
  doublingStep = TYPICAL_DOUBLING_STEP,
): number {
  const doublings = Math.log2((Math.max(1, budget) * AIM) / byteCount);
  return Math.min(1, Math.max(LOWEST_QUALITY, quality + doublings * doublingStep));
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
    // The trial on the budget's other side tells most, but any earlier one gives a slope.
    const other = trial.byteCount > budget ? (fitting ?? tooBig) : (tooBig ?? fitting);
    if (trial.byteCount > budget) {
      if (quality === LOWEST_QUALITY) return trial;
      tooBig = { quality, byteCount: trial.byteCount };
    } else {
      if (quality === 1 || trial.byteCount >= budget * CLOSE_ENOUGH) return trial;
      fitting = trial;
    }
    quality = other ? guessFromTwo(trial, other, budget) : guessQuality(trial, budget);
  }
  return fitting ?? encode(LOWEST_QUALITY);
}

function guessFromTwo(trial: Trial, other: Trial, budget: number): number {
  const step = (trial.quality - other.quality) / Math.log2(trial.byteCount / other.byteCount);
  return guessQuality(trial, budget, step > 0 && step < Infinity ? step : TYPICAL_DOUBLING_STEP);
}
