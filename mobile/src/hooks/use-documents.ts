import { findCloseMatches } from '@/db/close-matches';
import { countDeleted, type DeletedSummary, listDeleted } from '@/db/deleted-documents';
import { readDocument } from '@/db/documents';
import { listPinned } from '@/db/pins';
import { searchDocuments, searchIds, tallyResults } from '@/db/search';
import { countOnlyOnPhone, readLibraryStats } from '@/db/upkeep';
import type { DocumentSummary } from '@/domain/document';
import type { DocumentQuery, SearchResult } from '@/domain/search';
import { useApp } from './use-app';
import { usePagedRead, useRead } from './use-database';

export function useDocumentList(query: DocumentQuery) {
  const { result, loadMore } = usePagedRead<SearchResult>(['library', 'list', query], (sql, last) =>
    searchDocuments(sql, query, last),
  );
  const { data: close = [], isFetching } = useRead(['library', 'close matches', query], (sql) =>
    findCloseMatches(sql, query),
  );
  // For a moment they can be the last query's, and hold a document that this one matches.
  const closeMatches = result.hasNextPage
    ? []
    : close.filter(({ id }) => !result.data?.some((match) => match.id === id));
  return { result, closeMatches, isStillLooking: isFetching && query.text !== '', loadMore };
}

export function usePinnedDocuments(): DocumentSummary[] {
  return useRead(['library', 'pinned'], listPinned).data ?? [];
}

export function useResultTally(query: DocumentQuery) {
  return useRead(['library', 'tally', query], (sql) => tallyResults(sql, query));
}

/** Returns a function that finds every match, not only the rows loaded so far. */
export function useFindAll(query: DocumentQuery) {
  const { db } = useApp();
  return () => db.read((sql) => searchIds(sql, query));
}

/** Under the backup topic, because a record carries its backup state. */
export function useDocument(id: string) {
  return useRead(['backup', 'document', id], (sql) => readDocument(sql, id));
}

export function useDeletedDocuments() {
  return usePagedRead<DeletedSummary>(['library', 'deleted'], listDeleted);
}

export function useDeletedCount() {
  return useRead(['library', 'deleted count'], countDeleted);
}

export function useLibraryStats() {
  return useRead(['library', 'stats'], readLibraryStats);
}

export function useOnlyOnPhoneCount() {
  return useRead(['backup', 'only on phone'], countOnlyOnPhone);
}

/** For a toast, which names a document when it is about only one. */
export function useNameIfSingle(ids: string[]): string | undefined {
  const name = useDocument(ids[0] ?? '').data?.name;
  return ids.length === 1 ? name : undefined;
}
