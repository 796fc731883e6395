import { LIMITS } from '@/constants/limits';
import { looksAlike, textUpTo } from './text';

export interface Folder {
  id: string;
  name: string;
}

/** Stands for "no folder" wherever folders are listed or chosen. It has no row of its own. */
export const UNFILED: Folder = { id: 'unfiled', name: 'Unfiled' };

/** The choice that narrows nothing. */
export const ALL_FOLDERS = { id: null, name: 'All' };

export const folderNameSchema = textUpTo(LIMITS.folderName)
  .refine((name) => !looksAlike(name, ''), 'Give the folder a name.')
  .refine(
    (name) => !looksAlike(name, UNFILED.name),
    'Unfiled is where documents without a folder go. Choose another name.',
  )
  .refine(
    (name) => !looksAlike(name, ALL_FOLDERS.name),
    'All stands for every folder together. Choose another name.',
  );
