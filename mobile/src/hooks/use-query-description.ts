import { TYPE_LABELS } from '@/domain/document-types';
import { describeAmountRange, describeDateRange } from '@/domain/filter-form';
import type { DocumentQuery, Filters } from '@/domain/search';
import { t } from '@/i18n';
import { useExistingFolderId, useFolderName } from './use-folders';

/** Each filter that is set: its words, and the change that takes it off. */
export function useFiltersInUse(filters: Filters): { label: string; cleared: Partial<Filters> }[] {
  const { tags, folderId } = filters;
  const folderName = useFolderName(folderId);
  const folderExists = useExistingFolderId(folderId) !== null;
  return [
    { label: describeDateRange(filters), cleared: { from: null, to: null } },
    { label: describeAmountRange(filters), cleared: { minAmount: null, maxAmount: null } },
    ...tags.map((tag) => ({
      label: t('Tag: {tag}', { tag }),
      cleared: { tags: tags.filter((other) => other !== tag) },
    })),
    {
      label:
        folderId &&
        (folderExists ? t('Folder: {name}', { name: folderName }) : t('A deleted folder')),
      cleared: { folderId: null },
    },
  ].flatMap(({ label, cleared }) => (label ? [{ label, cleared }] : []));
}

/** All that narrows a list, in words, for the screens that do not show its controls. */
export function useQueryDescription(query: DocumentQuery): string[] {
  const { type, person } = query;
  const text = query.text.trim();
  const parts = [
    text && t('Search: {text}', { text }),
    type && t('Type: {type}', { type: TYPE_LABELS[type]() }),
    person && t('Person: {person}', { person }),
    ...useFiltersInUse(query).map(({ label }) => label),
  ].filter((part): part is string => Boolean(part));
  return parts.length > 0 ? parts : [t('All documents')];
}
