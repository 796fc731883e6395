/** Text limits count characters; the amount is in hundredths. */
export const LIMITS = {
  name: 120,
  shortText: 120,
  note: 2000,
  folderName: 60,
  tag: 30,
  tagsPerDocument: 20,
  pagesPerDocument: 10,
  photosPerPile: 100,
  amount: 99_999_999_99,
  searchText: 200,
  daysInRecentlyDeleted: 30,
} as const;
