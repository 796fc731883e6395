import { library } from './001-library';

/** Append only: phones have already run the released ones. */
export const MIGRATIONS: readonly string[] = [library];
