import pLimit from 'p-limit';

export const SMALLEST_PART = 32 * 1024;
const LARGEST_PART = 1024 * 1024;
// A cut never sets a large page back by more than this share of it.
const PARTS_IN_A_LARGE_PAGE = 20;
// A cut wastes half a part on average, so parts stay this much smaller than the gap between cuts.
const PARTS_BETWEEN_CUTS = 16;

export type Pace = ReturnType<typeof createPace>;

/** What the pages of one run have learnt about the link, and so how large a part is worth risking. */
export function createPace({ afterCut }: { afterCut: boolean }) {
  let bytesSinceCut = afterCut ? 0 : Infinity;
  let largestAllowed = LARGEST_PART;
  let bytesGained = 0;

  return {
    /** Pages that were cut together resume one by one, or the next cut would take them all again. */
    inSingleFile: pLimit(1),
    bytesGained: () => bytesGained,
    hasSeenCut: () => bytesSinceCut !== Infinity,

    partSize(pageBytes: number): number {
      const forPage = pageBytes > LARGEST_PART ? pageBytes / PARTS_IN_A_LARGE_PAGE : pageBytes;
      const forLink = bytesSinceCut / PARTS_BETWEEN_CUTS;
      return Math.max(SMALLEST_PART, Math.floor(Math.min(forPage, forLink, largestAllowed)));
    },
    noteGain(bytes: number) {
      bytesSinceCut += bytes;
      bytesGained += bytes;
    },
    noteCut() {
      bytesSinceCut = 0;
    },
    noteTooLarge(bytes: number) {
      largestAllowed = Math.min(largestAllowed, bytes / 2);
    },
  };
}
