export const SHARING_MESSAGES = {
  page_missing: ({ number, name }: { number: number; name: string }) =>
    `Page ${number} of ${name} is missing. Restore it or remove it first.`,
  sharing_cancelled: () => 'Sharing was cancelled.',
  pdf_too_long: ({ limit, pages }: { limit: number; pages: number }) =>
    `One PDF holds up to ${limit} pages, and these come to ${pages}. Select fewer documents.`,
  nothing_to_share: () => 'There are no pages to share. Select a document first.',
};
