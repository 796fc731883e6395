import { library } from './001-library';
import { backup } from './002-backup';
import { draftFilters } from './003-draft-filters';
import { pinsAndCovers } from './004-pins-and-covers';
import { finding } from './005-finding';
import { capture } from './006-capture';
import { sync } from './007-sync';

/** Append only: phones have already run the released ones. */
export const MIGRATIONS: readonly string[] = [
  library,
  backup,
  draftFilters,
  pinsAndCovers,
  finding,
  capture,
  sync,
];
