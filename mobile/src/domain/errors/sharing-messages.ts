import { t } from '@/i18n';

export const SHARING_MESSAGES = {
  page_missing: (values: { number: number; name: string }) =>
    t('Page {number} of {name} is missing. Restore it or remove it first.', values),
  sharing_cancelled: () => t('Sharing was cancelled.'),
  pdf_too_long: (values: { limit: number; pages: number }) =>
    t(
      'One PDF holds up to {limit} pages, and these come to {pages}. Select fewer documents.',
      values,
    ),
  limit_out_of_reach: () => t('The file cannot be made that small. Choose a larger size limit.'),
  limit_not_a_size: () => t('Type a size, such as 300 KB or 1.5 MB.'),
  limit_too_low: () => t('The lowest limit is 10 KB. For megabytes, type MB after the number.'),
  covered_page_changed: () => t('This page has just changed. Go back, and cover it again.'),
  nothing_to_share: () => t('There are no pages to share. Select a document first.'),
};
