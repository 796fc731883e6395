import { listCountedTags, listTagsByLastUse, listTagsOf } from '@/db/tags';
import { useRead } from './use-database';

export function useTagsByLastUse(): string[] {
  return useRead(['library', 'recent tags'], listTagsByLastUse).data ?? [];
}

export function useTagsOf(documentIds: string[]): string[] {
  return (
    useRead(['library', 'tags of', documentIds], (sql) => listTagsOf(sql, documentIds)).data ?? []
  );
}

export function useCountedTags() {
  return useRead(['library', 'counted tags'], listCountedTags);
}
