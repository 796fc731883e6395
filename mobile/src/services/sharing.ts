export interface SharedFile {
  /** Already safe to use as a file name, with its extension. */
  name: string;
  mimeType: 'image/jpeg' | 'application/pdf' | 'text/csv' | 'application/json';
  bytes: Uint8Array;
}

export interface Sharing {
  /** Opens the share sheet. Resolves alike whether the user shares or cancels. */
  share(file: SharedFile): Promise<void>;
  /** The same, for a ZIP file that is in the cache already. */
  shareArchive(uri: string): Promise<void>;
  /** Leaves nothing to send from a share sheet that is still open above the app. */
  withdraw(): void;
}
