import { LIMITS } from '@/constants/limits';
import { countOf } from '../numbers';

export const FILING_MESSAGES = {
  folder_exists: ({ name }: { name: string }) => `There is already a folder named ${name}.`,
  too_many_tags: ({ documents }: { documents: number }) =>
    `${countOf(documents, 'document')} would have more than ${LIMITS.tagsPerDocument} tags, so nothing was changed.`,
};
