import { levelOf, LOWEST_LEVEL, READABLE_LEVEL } from './shrunk-format';

interface Trial {
  level: number;
  byteCount: number;
}

const HIGHEST_LEVEL = levelOf(1);
/** Shares of the budget: the search aims at the first, and stops at anything from the second up. */
const AIM = 0.94;
const CLOSE_ENOUGH = 0.88;
const MOST_TRIALS = 8;

export function fillsBudget(byteCount: number, budget: number): boolean {
  return byteCount <= budget && byteCount >= budget * CLOSE_ENOUGH;
}

/** The level at which the pages should go from the trial's size to just within the budget. */
export function guessLevel({ level, byteCount }: Trial, budget: number, levelsPerDoubling = 1) {
  const doublings = Math.log2((Math.max(1, budget) * AIM) / byteCount);
  // The readable level is tried on the way down, so nothing is made unreadable that would fit.
  const floor = level > READABLE_LEVEL ? READABLE_LEVEL : LOWEST_LEVEL;
  return Math.min(HIGHEST_LEVEL, Math.max(floor, level + doublings * levelsPerDoubling));
}

/** The best trial within the budget or, when none is, the one at the lowest level. */
export async function searchLevel<Result extends Trial>(
  encode: (level: number) => Promise<Result>,
  budget: number,
  firstLevel: number,
): Promise<Result> {
  let fitting: Result | undefined;
  let tooBig: Trial | undefined;
  let level = firstLevel;

  for (let count = 0; count < MOST_TRIALS; count++) {
    const trial = await encode(level);
    // The trial on the budget's other side tells most, but any earlier one gives a slope.
    const other = trial.byteCount > budget ? (fitting ?? tooBig) : (tooBig ?? fitting);
    if (trial.byteCount > budget) {
      if (level === LOWEST_LEVEL) return trial;
      tooBig = { level, byteCount: trial.byteCount };
    } else {
      if (level === HIGHEST_LEVEL || fillsBudget(trial.byteCount, budget)) return trial;
      fitting = trial;
    }
    level = guessLevel(trial, budget, other && slopeBetween(trial, other));
  }
  return fitting ?? encode(LOWEST_LEVEL);
}

function slopeBetween(trial: Trial, other: Trial): number | undefined {
  const slope = (trial.level - other.level) / Math.log2(trial.byteCount / other.byteCount);
  return slope > 0 && slope < Infinity ? slope : undefined;
}
