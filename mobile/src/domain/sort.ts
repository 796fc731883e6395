export const SORTS = ['added', 'date', 'amount', 'name'] as const;
export type Sort = (typeof SORTS)[number];
