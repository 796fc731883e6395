import { coversLackedBy, passOn } from './covers';
import type { DocumentRecord, Page } from './document';
import { changeType, type DocumentForm } from './document-form';
import { TYPE_FIELDS } from './document-types';
import { type Draft, type DraftPage, draftPageOf, originalOf } from './draft';

function mergeForms(
  original: DocumentForm,
  edited: DocumentForm,
  saved: DocumentForm,
): DocumentForm {
  const unedited = changeType(original, edited.type);
  const editedKeys = (Object.keys(edited) as (keyof DocumentForm)[]).filter(
    (key) => JSON.stringify(edited[key]) !== JSON.stringify(unedited[key]),
  );
  const edits = Object.fromEntries(editedKeys.map((key) => [key, edited[key]]));

  const addedTags = edited.tags.filter((tag) => !original.tags.includes(tag));
  const keptTags = saved.tags.filter(
    (tag) => edited.tags.includes(tag) || !original.tags.includes(tag),
  );
  const tags = [...new Set([...keptTags, ...addedTags])];

  // A field that was typed under one type would be hidden, and then cleared, under another.
  const reliesOnType =
    edited.type !== original.type ||
    TYPE_FIELDS[edited.type].some(({ key }) => editedKeys.includes(key));
  return { ...changeType(saved, reliesOnType ? edited.type : saved.type), ...edits, tags };
}

/** A page can get a new id and keep its file. */
function findSame(pages: Page[], { id, fileName }: Page): Page | undefined {
  return pages.find((page) => page.id === id || (fileName !== null && page.fileName === fileName));
}

/** A page that was made afresh goes on hiding what the one that it replaces hides. */
function withCoversOfSource(draftPage: DraftPage, newestFirst: Page[]): DraftPage {
  const { page, source, adjustment } = draftPage;
  const replaced = newestFirst.find(({ id }) => id === source?.pageId);
  if (!source || !replaced) return draftPage;
  return { ...draftPage, page: { ...page, ...passOn(replaced, source.adjustment, adjustment) } };
}

/** Another phone may have cropped the same page meanwhile, and covered part of its own crop. */
function withCoversOfOtherCrops(draftPage: DraftPage, saved: Page[]): DraftPage {
  const { page, source } = draftPage;
  const others = saved.filter(({ id }) => id !== source?.pageId);
  const lacked = others.flatMap((other) => coversLackedBy(page, other));
  if (lacked.length === 0) return draftPage;
  return { ...draftPage, page: { ...page, covers: [...(page.covers ?? []), ...lacked] } };
}

function mergePages(original: Page[], edited: DraftPage[], saved: Page[]): DraftPage[] {
  const kept = edited.flatMap((draftPage) => {
    if (!findSame(original, draftPage.page)) {
      return [
        withCoversOfOtherCrops(withCoversOfSource(draftPage, [...saved, ...original]), saved),
      ];
    }
    const stillSaved = findSame(saved, draftPage.page);
    return stillSaved ? [draftPageOf(stillSaved)] : [];
  });
  const arrived = saved.filter((page) => !findSame(original, page));
  return [...kept, ...arrived.map((page) => draftPageOf(page))];
}

/**
 * A document can be moved, retagged or merged while an edit of it lies unfinished. This keeps what
 * the edit changed, and takes everything else from the document as it is saved now.
 */
export function catchUp(draft: Draft, saved: DocumentRecord | null): Draft {
  if (!draft.original || !saved) return draft;
  const original = originalOf(saved);
  return {
    ...draft,
    original,
    form: mergeForms(draft.original.form, draft.form, original.form),
    pages: mergePages(draft.original.pages, draft.pages, saved.pages),
  };
}
