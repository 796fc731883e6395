import { UserError } from '@/domain/errors/user-error';
import { toAsciiDigits } from '@/domain/text';

// A kilobyte here is 1000 bytes, so a file also passes a portal that counts 1024.
const KB = 1000;
const MB = 1000 * KB;
const LOWEST_LIMIT = 10 * KB;

export const SIZE_LIMITS = [20 * KB, 50 * KB, 100 * KB, 200 * KB, 500 * KB, MB, 2 * MB];

/** Reads a limit as portals word it: "300 KB", "1.5mb", "1,024 kB". A bare number is kilobytes. */
export function parseSizeLimit(typed: string): number {
  const text = toAsciiDigits(typed.normalize('NFKC'))
    .replace(/[\s\p{Cf}]|,(?=\d{3})/gu, '')
    .toLowerCase();
  const [, number, unit] = /^(\d*\.?\d+)(?:([km])i?b?)?\.?$/.exec(text) ?? [];
  if (!number) throw new UserError('limit_not_a_size');

  const bytes = Math.round(Number(number) * (unit === 'm' ? MB : KB));
  if (bytes < LOWEST_LIMIT) throw new UserError('limit_too_low');
  return bytes;
}

/** Exact, where a file's size is rounded: a limit of 1.25 MB must not read as 1.3. */
export function formatSizeLimit(bytes: number): string {
  return bytes < MB ? `${bytes / KB} KB` : `${bytes / MB} MB`;
}

/** A limit of two significant figures, with room for the estimate to be a little out. */
export function limitAbove(estimatedBytes: number): number {
  const wanted = estimatedBytes * 1.15;
  const unit = 10 ** (Math.floor(Math.log10(wanted)) - 1);
  return Math.ceil(wanted / unit) * unit;
}
