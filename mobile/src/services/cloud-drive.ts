import type { DriveLink } from './accounts';

export interface DriveIdentity {
  /** Changes with the address or the user name, but not with the password. */
  id: string;
  host: string;
  username: string;
}

export interface ManifestFile {
  fileId: string;
  /** As the drive lists it. Some drives keep a cut upload, which is short and fails its hash. */
  size: number;
  /** What the file's name says that its bytes hash to. */
  sha256: string;
}

export interface Download {
  /** Of the whole page or manifest. */
  size: number;
  /** How many bytes the caller already holds. */
  from: number;
  /** Given the bytes in order as they arrive. They stay good if the download then fails. */
  onBytes: (bytes: Uint8Array) => void;
}

/**
 * The user's own drive. A file id is a path under its Paperpeti folder.
 * A call is one attempt: it rejects with a `DriveError`, and the caller decides whether to try again.
 */
export interface CloudDrive {
  /** Fetches the link, and sends nothing to the drive. Comes before every other call. */
  signIn(): Promise<DriveIdentity>;
  /** Proves that the drive can be written, and leaves the folders and README.txt in place. */
  prepare(): Promise<void>;
  /** Oldest first. Empty only when the drive itself says that it holds none. */
  findManifest(): Promise<ManifestFile[]>;
  /** Adds a file, and never replaces one. */
  putManifest(json: string): Promise<ManifestFile>;
  /** Takes a page's file id and resolves to its session URL. Parts already sent are kept. */
  startUpload(name: string, size: number): Promise<string>;
  /** How many bytes the drive holds with no gap. Null when the upload must be started again. */
  queryOffset(sessionUrl: string): Promise<number | null>;
  /**
   * Resolves to the file id that the page is best read by once it is whole. Rejects with `missing`
   * when the upload must be started again.
   */
  putChunk(sessionUrl: string, offset: number, bytes: Uint8Array): Promise<string>;
  /** Whether the drive lists every byte of a page. */
  hasPage(fileId: string, size: number): Promise<boolean>;
  /** Resolves once every byte was handed over. Checking their hash is the caller's job. */
  download(fileId: string, download: Download): Promise<void>;
  /** Does nothing when there is no such page or manifest. */
  delete(fileId: string): Promise<void>;
}

export interface Drives {
  /** Open one for each backup or restore. The signal stops its calls, present and future. */
  open(getLink: () => Promise<DriveLink | null>, signal?: AbortSignal): CloudDrive;
  /** Only reads. Takes a link as it was typed, and resolves to the link to keep. */
  check(link: DriveLink): Promise<DriveLink>;
}
