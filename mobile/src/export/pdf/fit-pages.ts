import { NO_ADJUSTMENT } from '@/domain/adjustment';
import { PAGE_FORMAT, type Jpeg, type Size } from '@/domain/image';
import { UserError } from '@/domain/errors/user-error';
import type { Imaging } from '@/services/imaging';
import { guessQuality, searchQuality } from './quality-search';
import { shrunkFormat } from './shrunk-format';

export interface SourcePage extends Size {
  byteCount: number;
  /** The stored JPEG. It may be asked for more than once. */
  read(): Promise<Uint8Array>;
}

export interface FitOptions {
  /** Leave it out for no limit. */
  maxBytes?: number;
  /** From 0 to 1, and never backwards. */
  onProgress?: (fraction: number) => void;
  /** Stops the work before the next page, and rejects. */
  signal?: AbortSignal;
}

/** A long document's quality is first found on this many pages, so most are encoded only once. */
const SAMPLE_PAGES = 4;
/** How many passes a fit takes is not known ahead, so each fills this share of the bar's rest. */
const PASS_SHARE = 0.7;

/** The pages at the best quality that totals `maxBytes` or less, or else at their smallest readable. */
export async function fitPages(
  imaging: Imaging,
  pages: SourcePage[],
  { maxBytes = Infinity, onProgress, signal }: FitOptions,
): Promise<Jpeg[]> {
  let progress = 0;

  async function pass(some: SourcePage[], prepare: (page: SourcePage) => Promise<Jpeg>) {
    const step = ((1 - progress) * PASS_SHARE) / pages.length;
    const jpegs: Jpeg[] = [];
    for (const page of some) {
      if (signal?.aborted) throw new UserError('sharing_cancelled');
      jpegs.push(await prepare(page));
      progress += step;
      onProgress?.(progress);
    }
    return jpegs;
  }

  async function shrink(some: SourcePage[], quality: number) {
    const jpegs = await pass(some, async (page) =>
      imaging.render(await page.read(), NO_ADJUSTMENT, shrunkFormat(page, quality)),
    );
    return { quality, jpegs, byteCount: jpegs.reduce((sum, jpeg) => sum + jpeg.bytes.length, 0) };
  }

  async function firstQuality() {
    const stored = { quality: PAGE_FORMAT.quality, byteCount: storedBytes(pages) };
    const guess = guessQuality(stored, maxBytes);
    if (pages.length < 2 * SAMPLE_PAGES) return guess;
    const sample = lightToHeavySample(pages);
    const budget = (maxBytes * storedBytes(sample)) / stored.byteCount;
    return (await searchQuality((quality) => shrink(sample, quality), budget, guess)).quality;
  }

  if (storedBytes(pages) <= maxBytes) return pass(pages, asStored);
  const shrinkAll = (quality: number) => shrink(pages, quality);
  return (await searchQuality(shrinkAll, maxBytes, await firstQuality())).jpegs;
}

async function asStored(page: SourcePage): Promise<Jpeg> {
  return { width: page.width, height: page.height, bytes: await page.read() };
}

function storedBytes(pages: SourcePage[]): number {
  return pages.reduce((sum, page) => sum + page.byteCount, 0);
}

function lightToHeavySample(pages: SourcePage[]): SourcePage[] {
  const spacing = Math.floor(pages.length / SAMPLE_PAGES);
  return [...pages]
    .sort((a, b) => a.byteCount - b.byteCount)
    .filter((_, index) => index % spacing === Math.floor(spacing / 2));
}
