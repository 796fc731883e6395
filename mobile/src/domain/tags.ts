import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import { t } from '@/i18n';
import { caseless, countCharacters, normaliseLine } from './text';

/** A tag never holds one of these, which keeps the list of tags in an export unambiguous. */
export const TAG_SEPARATOR = /[,;\n]/;

/** The tags in typed text, added to those already there. */
export function addTypedTags(tags: string[], typed: string): string[] {
  const typedTags = typed
    .split(TAG_SEPARATOR)
    .map((tag) => caseless(normaliseLine(tag)).replace(/^[#\s]+/, ''))
    .filter((tag) => tag !== '');
  return [...new Set([...tags, ...typedTags])];
}

export function toggleTag(tags: string[], tag: string): string[] {
  return tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag];
}

export const tagListSchema = z
  .array(
    z.string().refine((tag) => countCharacters(tag) <= LIMITS.tag, {
      error: () => t('A tag can have at most {limit} characters.', { limit: LIMITS.tag }),
    }),
  )
  .max(LIMITS.tagsPerDocument, {
    error: () => t('A document can have at most {limit} tags.', { limit: LIMITS.tagsPerDocument }),
  });

export const singleTagSchema = z
  .string()
  .transform((typed) => addTypedTags([], typed))
  .refine((tags) => tags.length > 0, { error: () => t('Give the tag a name.') })
  .refine((tags) => tags.length < 2, {
    error: () => t('A tag cannot hold a comma or a semicolon.'),
  })
  .pipe(tagListSchema)
  .transform((tags) => tags.join(''));
