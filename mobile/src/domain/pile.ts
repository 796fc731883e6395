import { LIMITS } from '@/constants/limits';
import { t } from '@/i18n';
import { formatTime } from './day';
import { type DraftPage, keyOf } from './draft';
import { UserError } from './errors/user-error';

/** The pages of each document that a pile makes. */
export function groupIntoDocuments(pages: DraftPage[]): DraftPage[][] {
  const documents: DraftPage[][] = [];
  for (const page of pages) {
    const last = documents.at(-1);
    if (last && page.joinsPrevious) last.push(page);
    else documents.push([page]);
  }
  return documents;
}

export function setJoined(pages: DraftPage[], key: string, joinsPrevious: boolean): DraftPage[] {
  const changed = pages.map((page) => (keyOf(page) === key ? { ...page, joinsPrevious } : page));
  if (groupIntoDocuments(changed).some(({ length }) => length > LIMITS.pagesPerDocument)) {
    throw new UserError('too_many_pages');
  }
  return changed;
}

/** When a document's first page goes, its second must not join the document above. */
export function withoutPage(pages: DraftPage[], key: string): DraftPage[] {
  return groupIntoDocuments(pages).flatMap((group) =>
    group
      .filter((page) => keyOf(page) !== key)
      .map((page, index) => ({ ...page, joinsPrevious: index > 0 })),
  );
}

/** "Scan, 8 Jan, 6:42 pm". The documents of a pile share their minute, so those are numbered. */
export function scanName(time: number, number?: number): string {
  const when = formatTime(time, 'd MMM, h:mm aaa');
  return number === undefined
    ? t('Scan, {when}', { when })
    : t('Scan {number}, {when}', { number, when });
}
