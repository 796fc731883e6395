/** The app's private folder of images. Files go by name, since the folder's path can change. */
export interface PageFiles {
  uri(name: string): string;
  /** Writes all of the bytes or none. A name always holds the same bytes, so writing it again is harmless. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Moves a temporary file here, which takes no more room. */
  moveIn(uri: string, name: string): Promise<void>;
  read(name: string): Promise<Uint8Array>;
  /** Does nothing when there is no such file. */
  delete(name: string): Promise<void>;
  list(): Promise<string[]>;
  freeBytes(): Promise<number>;
}

/** The copies that the camera, the gallery, contacts and sharing leave in the system's cache. */
export interface TemporaryFiles {
  /** Leaves an image in the cache, where a view or the compressor can read it, and returns its address. */
  writeJpeg(bytes: Uint8Array): Promise<string>;
  /** Deletes one copy. Never fails. */
  discard(uri: string): Promise<void>;
  /** Deletes the copies made before a time. */
  sweep(options: { madeBefore: number }): Promise<void>;
  /** Deletes every copy, and empties the image caches in memory and on disk. */
  clear(): Promise<void>;
}

export interface KeyValueStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
