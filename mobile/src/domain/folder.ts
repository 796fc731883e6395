import { LIMITS } from '@/constants/limits';
import { caseless, textUpTo } from './text';

export interface Folder {
  id: string;
  name: string;
}

/** Stands for "no folder" wherever folders are listed or chosen. It has no row of its own. */
export const UNFILED: Folder = { id: 'unfiled', name: 'Unfiled' };

export const folderNameSchema = textUpTo(LIMITS.folderName)
  .refine((name) => name !== '', 'Give the folder a name.')
  .refine(
    (name) => caseless(name) !== caseless(UNFILED.name),
    'Unfiled is where documents without a folder go. Choose another name.',
  );
