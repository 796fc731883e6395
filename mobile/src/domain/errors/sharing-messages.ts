export const SHARING_MESSAGES = {
  page_missing: ({ number, name }: { number: number; name: string }) =>
    `Page ${number} of ${name} is missing. Restore it or remove it first.`,
  sharing_cancelled: () => 'Sharing was cancelled.',
  pdf_too_long: ({ limit, pages }: { limit: number; pages: number }) =>
    `One PDF holds up to ${limit} pages, and these come to ${pages}. Select fewer documents.`,
  limit_out_of_reach: () => 'The file cannot be made that small. Choose a larger size limit.',
  limit_not_a_size: () => 'Type a size, such as 300 KB or 1.5 MB.',
  limit_too_low: () => 'The lowest limit is 10 KB. For megabytes, type MB after the number.',
  covered_page_changed: () => 'This page has just changed. Go back, and cover it again.',
  nothing_to_share: () => 'There are no pages to share. Select a document first.',
};
