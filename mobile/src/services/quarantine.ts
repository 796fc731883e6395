/** Where a database that will not open is kept, with its pages, until the user deletes them. */
export interface Quarantine {
  /** Moves the database in, so that the next one to open is new. It must be closed. */
  addDatabase(): Promise<void>;
  /** Moves every page file in. After a kill, another call moves the rest. */
  addPages(): Promise<void>;
  /** In bytes. */
  size(): Promise<number>;
  clear(): Promise<void>;
}
