/** A file in the system's cache. It is too large to hold in memory, so it is used a piece at a time. */
export interface CachedFile {
  uri: string;
  size(): number;
  append(bytes: Uint8Array): void;
  /** Shorter than `length` at the end of the file. */
  read(offset: number, length: number): Uint8Array<ArrayBuffer>;
  /** Does nothing when it has gone already. */
  delete(): void;
}

export interface PickedFolder {
  /** Never replaces a file that is there. */
  takeCopyOf(file: CachedFile): Promise<void>;
}

/** The files that everything is saved to and restored from. A picker gives null when the user cancels. */
export interface Archives {
  create(name: string): CachedFile;
  /** Resolves to a copy, so the user's own file is never touched. */
  pickFile(): Promise<CachedFile | null>;
  pickFolder(): Promise<PickedFolder | null>;
}
