import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { RUPEE } from '@/constants/currencies';
import type { ThemeChoice } from '@/constants/themes';
import type { Entitlement } from '@/domain/entitlement';
import type { Sort } from '@/domain/sort';
import type { LanguageChoice } from '@/i18n/languages';
import type { KeyValueStorage } from '@/services/storage';

export interface Settings {
  welcomed: boolean;
  language: LanguageChoice;
  theme: ThemeChoice;
  defaultCurrency: string;
  sort: Sort;
  lockEnabled: boolean;
  remindersEnabled: boolean;
  /** The offer is made once, when the first due date is saved. */
  remindersOffered: boolean;
  entitlement: Entitlement | null;
  backupEnabled: boolean;
  /** Backup turned itself off for another account or drive, and the user has yet to see that. */
  backupStoppedByChange: boolean;
  wifiOnly: boolean;
  lastBackupAt: number | null;
  /** When the user last answered Home's line about documents that are in no backup or file. */
  unprotectedNoticeAt: number | null;
}

const DEFAULTS: Settings = {
  welcomed: false,
  language: 'system',
  theme: 'system',
  defaultCurrency: RUPEE,
  sort: 'added',
  lockEnabled: false,
  remindersEnabled: false,
  remindersOffered: false,
  entitlement: null,
  backupEnabled: false,
  backupStoppedByChange: false,
  wifiOnly: true,
  lastBackupAt: null,
  unprotectedNoticeAt: null,
};

// The lock may have been on, and opening without it would show the papers to anyone.
const WHEN_UNREADABLE: Settings = { ...DEFAULTS, welcomed: true, lockEnabled: true };

const KEY = 'settings';

function parseSettings(json: string | null): Settings {
  try {
    return { ...DEFAULTS, ...(JSON.parse(json ?? '{}') as Partial<Settings>) };
  } catch {
    return WHEN_UNREADABLE;
  }
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;

export function createSettingsStore(preferences: KeyValueStorage) {
  const { setState, ...store } = createStore<Settings>(() => DEFAULTS);
  const enqueue = pLimit(1);

  return {
    ...store,

    load: () =>
      enqueue(async () =>
        setState(await preferences.get(KEY).then(parseSettings, () => WHEN_UNREADABLE)),
      ),

    /** Builds on what is stored, so that settings which once failed to load are not written over. */
    update: (changes: Partial<Settings>) =>
      enqueue(async () => {
        const settings = { ...parseSettings(await preferences.get(KEY)), ...changes };
        await preferences.set(KEY, JSON.stringify(settings));
        setState(settings);
      }),

    clear: () =>
      enqueue(async () => {
        await preferences.remove(KEY);
        setState(DEFAULTS);
      }),
  };
}
