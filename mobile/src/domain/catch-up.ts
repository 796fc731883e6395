import type { DocumentRecord, Page } from './document';
import { changeType, type DocumentForm, formOf } from './document-form';
import { TYPE_FIELDS } from './document-types';
import { type Draft, type DraftPage, draftPageOf } from './draft';

function mergeForms(
  original: DocumentForm,
  edited: DocumentForm,
  saved: DocumentForm,
): DocumentForm {
  const keys = Object.keys(edited) as (keyof DocumentForm)[];
  const editedKeys = keys.filter(
    (key) => JSON.stringify(edited[key]) !== JSON.stringify(original[key]),
  );
  const edits = Object.fromEntries(editedKeys.map((key) => [key, edited[key]]));

  const addedTags = edited.tags.filter((tag) => !original.tags.includes(tag));
  const keptTags = saved.tags.filter(
    (tag) => edited.tags.includes(tag) || !original.tags.includes(tag),
  );
  const tags = [...new Set([...keptTags, ...addedTags])];

  // A field that was typed under one type would be hidden, and then cleared, under another.
  const reliesOnType =
    editedKeys.includes('type') ||
    TYPE_FIELDS[edited.type].some(({ key }) => editedKeys.includes(key));
  return changeType(
    { ...saved, ...edits, tags, type: saved.type },
    reliesOnType ? edited.type : saved.type,
  );
}

/** Recovering a document gives its pages new ids, and leaves their files as they were. */
function findSame(pages: Page[], { id, fileName }: Page): Page | undefined {
  return pages.find((page) => page.id === id || (fileName !== null && page.fileName === fileName));
}

function mergePages(original: Page[], edited: DraftPage[], saved: Page[]): DraftPage[] {
  const kept = edited.flatMap((draftPage) => {
    if (!findSame(original, draftPage.page)) return [draftPage];
    const stillSaved = findSame(saved, draftPage.page);
    return stillSaved ? [draftPageOf(stillSaved)] : [];
  });
  return [...kept, ...saved.filter((page) => !findSame(original, page)).map(draftPageOf)];
}

/**
 * A document can be moved, retagged or merged while an edit of it lies unfinished. This keeps what
 * the edit changed, and takes everything else from the document as it is saved now.
 */
export function catchUp(draft: Draft, saved: DocumentRecord | null): Draft {
  if (!draft.original || !saved) return draft;
  const form = formOf(saved);
  return {
    ...draft,
    original: { form, pages: saved.pages },
    form: mergeForms(draft.original.form, draft.form, form),
    pages: mergePages(draft.original.pages, draft.pages, saved.pages),
  };
}
