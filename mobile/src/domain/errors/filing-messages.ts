import { LIMITS } from '@/constants/limits';
import { t } from '@/i18n';

export const FILING_MESSAGES = {
  folder_exists: ({ name }: { name: string }) =>
    t('There is already a folder named {name}.', { name }),
  too_many_tags: ({ documents }: { documents: number }) =>
    t(
      '{count, plural, one {# document would have more than {limit} tags, so nothing was changed.} other {# documents would have more than {limit} tags, so nothing was changed.}}',
      { count: documents, limit: LIMITS.tagsPerDocument },
    ),
};
