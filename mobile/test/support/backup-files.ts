import type { Phone } from './backup-world';

/** Saves everything into a folder, and returns the files in order. */
export async function saveFiles({ fileSaver, archives }: Phone): Promise<Uint8Array[]> {
  archives.folder.clear();
  await fileSaver.saveToFolder();
  return [...archives.folder.values()];
}

export async function saveFile(phone: Phone): Promise<Uint8Array> {
  const [file] = await saveFiles(phone);
  if (!file) throw new Error(`Saving stopped: ${JSON.stringify(phone.fileSaver.state.getState())}`);
  return file;
}

/** Picks the file, restores it if that is offered, and returns how it ended. */
export async function restoreFile({ fileRestorer, archives }: Phone, file: Uint8Array) {
  archives.willPick(file);
  await fileRestorer.choose();
  await fileRestorer.restore();
  return fileRestorer.state.getState();
}
