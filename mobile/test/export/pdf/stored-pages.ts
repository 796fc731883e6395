import type { Jpeg } from '@/domain/image';
import type { SourcePage } from '@/export/pdf/fit-pages';

export function storedPage({ width, height, bytes }: Jpeg): SourcePage {
  return { width, height, byteCount: bytes.length, read: async () => bytes };
}

export function storedPages(jpeg: Jpeg, count: number): SourcePage[] {
  return Array.from({ length: count }, () => storedPage(jpeg));
}
