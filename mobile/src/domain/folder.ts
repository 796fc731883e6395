import { LIMITS } from '@/constants/limits';
import { inBothLanguages, t } from '@/i18n';
import { looksAlike, textUpTo } from './text';

export interface Folder {
  id: string;
  name: string;
}

/** Stands for "no folder" wherever folders are listed or chosen. It has no row of its own. */
export const UNFILED: Folder = {
  id: 'unfiled',
  get name() {
    return t('Unfiled');
  },
};

/** The choice that narrows nothing. */
export const ALL_FOLDERS = {
  id: null,
  get name() {
    return t('All');
  },
};

const differsFrom = (reserved: { name: string }) => (name: string) =>
  !inBothLanguages(() => reserved.name).some((taken) => looksAlike(name, taken));

export const folderNameSchema = textUpTo(LIMITS.folderName)
  .refine((name) => !looksAlike(name, ''), { error: () => t('Give the folder a name.') })
  .refine(differsFrom(UNFILED), {
    error: () => t('Unfiled is where documents without a folder go. Choose another name.'),
  })
  .refine(differsFrom(ALL_FOLDERS), {
    error: () => t('All stands for every folder together. Choose another name.'),
  });
