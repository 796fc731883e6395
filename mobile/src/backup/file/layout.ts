// What a saved file holds, and under which names.
import { format } from 'date-fns/format';
import { z } from 'zod';
import type { FileOfSet } from '@/domain/backup-status';
import { MANIFESTS_FOLDER } from '@/domain/drive-layout';
import { safeName } from '@/domain/file-name';

export const README = {
  path: 'README.txt' as const,
  text: `This file was saved by the Paperpeti app. Whoever has it can read every document in it.

To get your documents back, install Paperpeti and choose "Restore from a file". It is free.
If the file's name says that it is one of several, keep them all. Each can be restored alone.

Reading it without the app

Documents/ has each page as a JPEG, under the names of its folder and its document.
manifests/ has the dates, amounts, notes and tags, as JSON. A restore needs these files unchanged.
- Times count milliseconds since 1970. Amounts are in hundredths, such as paise.
- A page's sha256 is the hash of its JPEG, by which a restore finds it under any name.
` as const,
};

export const fileOfSetSchema = z.object({
  setId: z.guid(),
  number: z.int().min(1),
  total: z.int().min(1).max(10_000),
  savedAt: z.int(),
});

/** Its own for each file, so that a set can be unpacked into one folder and zipped as one. */
export const setEntryPath = ({ setId, number }: FileOfSet) =>
  `${MANIFESTS_FOLDER}set-${setId}-${number}.json`;
export const isSetEntry = (path: string) => /(^|\/)manifests\/set-[^/]+\.json$/.test(path);

export const isSavedFile = (path: string) => /(^|\/)Paperpeti-[^/]*\.zip$/.test(path);

export function fileNameOf({ savedAt, number, total }: FileOfSet): string {
  const stem = `Paperpeti-${format(savedAt, 'yyyy-MM-dd-HHmmss')}` as const;
  return total === 1 ? `${stem}.zip` : `${stem}-${number}-of-${total}.zip`;
}

/** Windows and macOS take two names for one if they differ only in case, or in how a letter is composed. */
const comparable = (path: string) => path.normalize('NFC').toUpperCase();

/** Gives each page a path under its folder's and its document's name, and never the same one twice. */
export function createPathNamer() {
  const taken = new Set<string>();
  const lastCopy = new Map<string, number>();
  const folderPaths = new Map<string | null, string>();

  /** Adds 2, 3 and so on to the stem until it is free with each of the endings. */
  function claim(stem: string, endings: string[]): string[] {
    for (let copy = (lastCopy.get(comparable(stem)) ?? 0) + 1; ; copy += 1) {
      const paths = endings.map((ending) => (copy === 1 ? stem : `${stem} ${copy}`) + ending);
      if (paths.some((path) => taken.has(comparable(path)))) continue;
      paths.forEach((path) => taken.add(comparable(path)));
      lastCopy.set(comparable(stem), copy);
      return paths;
    }
  }

  return (folderName: string | null, name: string, pageCount: number): string[] => {
    const folder =
      folderPaths.get(folderName) ??
      claim(`Documents/${safeName(folderName ?? ('Unfiled' as const))}` as const, ['/']).join();
    folderPaths.set(folderName, folder);
    const endings = Array.from({ length: pageCount }, (_, index) =>
      pageCount > 1 ? ` (${index + 1}).jpg` : '.jpg',
    );
    return claim(folder + safeName(name), endings);
  };
}
