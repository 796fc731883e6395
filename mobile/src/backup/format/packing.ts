import {
  type DocumentVersion,
  type FolderVersion,
  isDeletion,
  type Manifest,
  MANIFEST_VERSION,
  type Records,
} from './records';

export const MANIFEST_BYTES = 64 * 1024;

type Contents = Records & Pick<Manifest, 'tags'>;

const bytesOf = (value: unknown) => new TextEncoder().encode(JSON.stringify(value)).length;

function withWhatItNames(version: DocumentVersion, known: Map<string, FolderVersion>): Contents {
  if (isDeletion(version)) return { documents: [version], folders: [], tags: [] };
  const folder = version.folderId && known.get(version.folderId);
  return { documents: [version], folders: folder ? [folder] : [], tags: version.tags };
}

/** Shares records out among manifests, each carrying the folders and tags that its documents name. */
export function packManifests(
  records: Records,
  knownFolders: Map<string, FolderVersion>,
  exportedAt: number,
): Manifest[] {
  const pieces: Contents[] = [
    ...records.folders.map((folder) => ({ documents: [], folders: [folder], tags: [] })),
    ...records.documents.map((version) => withWhatItNames(version, knownFolders)),
  ];

  const files: Contents[][] = [];
  let room = 0;
  for (const piece of pieces) {
    const bytes = bytesOf(piece);
    if (bytes > room) {
      files.push([]);
      room = MANIFEST_BYTES;
    }
    files.at(-1)?.push(piece);
    room -= bytes;
  }

  return files.map((file) => {
    const folders = file.flatMap((piece) => piece.folders);
    return {
      version: MANIFEST_VERSION,
      exportedAt,
      documents: file.flatMap((piece) => piece.documents),
      folders: [...new Map(folders.map((folder) => [folder.id, folder])).values()],
      tags: [...new Set(file.flatMap((piece) => piece.tags))],
    };
  });
}
