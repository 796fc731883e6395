import { UserError } from '@/domain/errors/user-error';
import { type Jpeg, type JpegFormat, PAGE_FORMAT, type Size } from '@/domain/image';
import { slicesOf } from '@/domain/slices';
import { fillsBudget, guessLevel, searchLevel } from './level-search';
import { levelOf, READABLE_LEVEL, shrunkFormat } from './shrunk-format';

export interface SourcePage extends Size {
  /** An estimate, for a page that is yet to be drawn. */
  byteCount: number;
  read(): Promise<Jpeg>;
  shrink(format: JpegFormat): Promise<Jpeg>;
}

export interface FitOptions {
  /** For the whole file. Leave it out for no limit. */
  maxBytes?: number;
  /** From 0 to 1, and never backwards. */
  onProgress?: (fraction: number) => void;
  /** Called as soon as a sample shows that the limit is too low to read, before the long work. */
  onUnreadable?: (readableBytes: number) => void;
  /** Stops the work before the next page, and rejects. */
  signal?: AbortSignal;
}

export interface FittedPages {
  jpegs: Jpeg[];
  /** Null when they can be read. Otherwise about how large the file must be for that. */
  readableBytes: number | null;
}

interface Shrunk {
  level: number;
  jpeg: Jpeg;
}

/** Each is shrunk on a native thread of its own. */
export const PAGES_AT_ONCE = 3;
const PAGES_PER_SAMPLE = 10;
const MOST_SAMPLES = 4;
/** A sample can be out by this many levels, so nearer than that all the pages decide. */
const SAMPLE_ERROR = 0.4;
/** How many passes a fit takes is not known ahead, so each fills about this share of the bar's rest. */
const PASS_SHARE = 0.85;

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);
const sourceBytes = (pages: SourcePage[]) => sum(pages.map((page) => page.byteCount));
const shrunkBytes = (shrunk: Shrunk[]) => sum(shrunk.map(({ jpeg }) => jpeg.bytes.length));

/**
 * The pages at the best level that keeps them, and `overhead` bytes, within the limit. The level is
 * found on a sample, so that most pages are encoded once.
 */
export async function fitPages(
  pages: SourcePage[],
  { maxBytes = Infinity, onProgress, onUnreadable, signal }: FitOptions,
  overhead = 0,
): Promise<FittedPages> {
  const budget = maxBytes - overhead;
  let stepsDone = 0;

  async function step(work: () => Promise<Jpeg>): Promise<Jpeg> {
    if (signal?.aborted) throw new UserError('sharing_cancelled');
    const jpeg = await work();
    stepsDone += 1;
    onProgress?.(1 - (1 - PASS_SHARE) ** (stepsDone / pages.length));
    return jpeg;
  }

  if (sourceBytes(pages) <= budget) {
    const jpegs: Jpeg[] = [];
    for (const page of pages) jpegs.push(await step(() => page.read()));
    if (sum(jpegs.map(({ bytes }) => bytes.length)) <= budget)
      return { jpegs, readableBytes: null };
  }

  const latest = new Map<SourcePage, Shrunk>();
  const latestOf = (some: SourcePage[]) => some.flatMap((page) => latest.get(page) ?? []);

  async function shrinkPage(page: SourcePage, level: number) {
    latest.set(page, { level, jpeg: await step(() => page.shrink(shrunkFormat(page, level))) });
  }

  /** After a near miss only a few pages need encoding again, so it stops once the room is filled. */
  async function shrink(some: SourcePage[], level: number, room: number) {
    const atOtherLevels = some.filter((page) => latest.get(page)?.level !== level);
    for (const batch of slicesOf(atOtherLevels, PAGES_AT_ONCE)) {
      const shrunk = latestOf(some);
      if (shrunk.length === some.length && fillsBudget(shrunkBytes(shrunk), room)) break;
      await Promise.all(batch.map((page) => shrinkPage(page, level)));
    }
    const shrunk = latestOf(some);
    return { level, shrunk, byteCount: shrunkBytes(shrunk) };
  }

  const sample = lightToHeavySample(pages);
  const sampleShare = sourceBytes(sample) / sourceBytes(pages);
  const sampleBudget = budget * sampleShare;
  let readableBytes = maxBytes;

  async function shrinkSample(level: number) {
    const trial = await shrink(sample, level, sampleBudget);
    if (level === READABLE_LEVEL) {
      readableBytes = Math.max(maxBytes, trial.byteCount / sampleShare + overhead);
      if (trial.byteCount > sampleBudget * 2 ** SAMPLE_ERROR) onUnreadable?.(readableBytes);
    }
    return trial;
  }

  const asStored = { level: levelOf(PAGE_FORMAT.quality), byteCount: sourceBytes(pages) };
  const sampled = await searchLevel(shrinkSample, sampleBudget, guessLevel(asStored, budget));
  if (sampled.byteCount > sampleBudget) throw new UserError('limit_out_of_reach');

  const mayBeReadable = sample.length < pages.length && sampled.level > -SAMPLE_ERROR;
  const { shrunk, byteCount } = await searchLevel(
    (level) => shrink(pages, level, budget),
    budget,
    mayBeReadable ? Math.max(READABLE_LEVEL, sampled.level) : sampled.level,
  );
  if (byteCount > budget) throw new UserError('limit_out_of_reach');

  const readable = shrunk.every(({ level }) => level >= READABLE_LEVEL);
  return { jpegs: shrunk.map(({ jpeg }) => jpeg), readableBytes: readable ? null : readableBytes };
}

/** Evenly spaced by bytes and not by count, so that a few blank pages cannot stand for a full one. */
function lightToHeavySample(pages: SourcePage[]): SourcePage[] {
  const count = Math.min(MOST_SAMPLES, Math.ceil(pages.length / PAGES_PER_SAMPLE));
  const spacing = sourceBytes(pages) / count;
  const sorted = [...pages].sort((a, b) => a.byteCount - b.byteCount);
  const samplesBefore = (index: number) =>
    Math.round(sourceBytes(sorted.slice(0, index)) / spacing);
  return sorted.filter((_, index) => samplesBefore(index + 1) > samplesBefore(index));
}
