import { countDeleted, type DeletedSummary, listDeleted } from '@/db/deleted-documents';
import { readDocument } from '@/db/documents';
import { listParties, searchDocuments, searchIds, tallyResults } from '@/db/search';
import { countOnlyOnPhone, readLibraryStats } from '@/db/upkeep';
import type { DocumentSummary } from '@/domain/document';
import type { DocumentType } from '@/domain/document-types';
import type { DocumentQuery } from '@/domain/search';
import { useApp } from './use-app';
import { usePagedRead, useRead } from './use-database';

export function useDocumentList(query: DocumentQuery) {
  return usePagedRead<DocumentSummary>(['library', 'list', query], (sql, last) =>
    searchDocuments(sql, query, last),
  );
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

export function useEarlierParties(type: DocumentType) {
  return useRead(['library', 'parties', type], (sql) => listParties(sql, type));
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
