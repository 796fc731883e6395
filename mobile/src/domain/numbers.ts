import { groupInLakhs } from '@/i18n/digits';

export { groupInLakhs };

/** 12,345,678 */
export function groupInThousands(whole: number): string {
  return String(whole).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 page", "1,200 documents" */
export function countOf(count: number, noun: string): string {
  return `${groupInLakhs(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** In thousands, as the phone's own storage settings count. */
export function formatBytes(bytes: number): string {
  if (bytes <= 999_000) return `${Math.ceil(bytes / 1e3)} KB`;
  if (bytes <= 999_000_000) return `${Number((bytes / 1e6).toFixed(1))} MB`;
  return `${Number((bytes / 1e9).toFixed(1))} GB`;
}
