import { type FolderEntry, type FolderVersion, isDeletion } from './manifest';
import { caseless } from './text';

/** A folder that this phone shows as part of another of the same name. */
export interface JoinedFolder extends FolderEntry {
  intoId: string;
}

/** Of the folders that share a name, the first is kept and the others are joined to it. */
export function joinNamesakes(folders: FolderVersion[]) {
  const idByName = new Map<string, string>();
  const kept: FolderVersion[] = [];
  const joined: JoinedFolder[] = [];

  for (const folder of folders) {
    if (isDeletion(folder)) {
      kept.push(folder);
      continue;
    }
    const intoId = idByName.get(caseless(folder.name));
    if (intoId) {
      joined.push({ ...folder, intoId });
    } else {
      idByName.set(caseless(folder.name), folder.id);
      kept.push(folder);
    }
  }
  return { kept, joined };
}
