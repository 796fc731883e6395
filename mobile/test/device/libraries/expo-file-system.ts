// expo-file-system in memory. Where the platforms differ it follows Android, which is stricter.

interface Entry {
  /** A folder has none. */
  bytes?: Uint8Array;
  modifiedAt: number;
}

export const disk = {
  entries: new Map<string, Entry>(),
  freeBytes: Infinity,
  now: 0,

  reset() {
    disk.entries = new Map(['/files', '/cache'].map((path) => [path, { modifiedAt: 0 }]));
    disk.freeBytes = Infinity;
    disk.now = 0;
  },

  /** Makes a file as another native module would, and returns its address. */
  put(path: string, bytes: Uint8Array = Uint8Array.of(1)): string {
    const file = new File(`file://${path}`);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    file.write(bytes);
    return file.uri;
  },

  filePaths: (): string[] =>
    [...disk.entries].filter(([, entry]) => entry.bytes).map(([path]) => path),
};

/** The address that the user will pick. Null when they cancel. */
export const picker = { choice: null as string | null };

type Part = string | { uri: string };

function join(parts: Part[]): string {
  const [first = '', ...rest] = parts.map((part) => (typeof part === 'string' ? part : part.uri));
  const names = rest.map((name) => name.replace(/[%\\ ?#]/g, encodeURIComponent));
  return [first.replace(/\/$/, ''), ...names].join('/');
}

abstract class Location {
  abstract uri: string;

  protected get path(): string {
    if (/[[\]|^]/.test(this.uri)) throw new Error('Illegal character in path');
    return decodeURIComponent(new URL(this.uri).pathname).replace(/\/$/, '');
  }

  protected get entry(): Entry {
    const entry = disk.entries.get(this.path);
    if (!entry) throw new Error(`${this.uri} does not exist`);
    return entry;
  }

  get name(): string {
    return Paths.basename(this.uri);
  }

  get exists(): boolean {
    return disk.entries.has(this.path);
  }

  get parentDirectory(): Directory {
    return new Directory(this.uri.replace(/[^/]+\/?$/, ''));
  }

  info() {
    return { modificationTime: this.entry.modifiedAt };
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const path of disk.entries.keys()) {
      if (`${path}/`.startsWith(`${this.path}/`)) disk.entries.delete(path);
    }
  }

  protected store(bytes?: Uint8Array) {
    if (!this.parentDirectory.exists) throw new Error('No such file or directory');
    disk.entries.set(this.path, { bytes, modifiedAt: disk.now });
  }
}

export class File extends Location {
  uri: string;

  constructor(...parts: Part[]) {
    super();
    this.uri = join(parts);
  }

  get size() {
    return this.exists ? this.bytesSync().length : null;
  }

  bytesSync(): Uint8Array {
    return this.entry.bytes ?? new Uint8Array();
  }

  async bytes() {
    return this.bytesSync();
  }

  static pickFileAsync = async () => ({
    result: picker.choice && new File(picker.choice),
    canceled: !picker.choice,
  });

  create() {
    this.store(new Uint8Array());
  }

  open() {
    const handle = {
      offset: 0,
      readBytes: (count: number) => this.bytesSync().slice(handle.offset, handle.offset + count),
      writeBytes: (bytes: Uint8Array) => this.store(Uint8Array.of(...this.bytesSync(), ...bytes)),
      close() {},
    };
    return handle;
  }

  async copy(target: File | Directory) {
    const copy = target instanceof File ? target : new File(target, this.name);
    if (copy.exists) throw new Error('Destination already exists');
    copy.write(this.bytesSync());
  }

  async move(target: File) {
    this.moveSync(target);
  }

  /** Like the system call beneath it, this fails only when not one byte fits. */
  write(bytes: Uint8Array) {
    this.store(bytes.slice(0, disk.freeBytes));
    if (disk.freeBytes === 0) throw new Error('No space left on device');
  }

  moveSync(target: File, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw new Error('Destination already exists');
    target.store(this.bytesSync());
    this.delete();
    this.uri = target.uri;
  }
}

export class Directory extends Location {
  uri: string;

  constructor(...parts: Part[]) {
    super();
    this.uri = `${join(parts)}/`;
  }

  static async pickDirectoryAsync() {
    if (!picker.choice) throw new Error('The file picker was cancelled by the user');
    return new Directory(picker.choice);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error('It already exists');
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    this.store();
  }

  list(): (File | Directory)[] {
    return [...disk.entries]
      .filter(([path]) => path.replace(/\/[^/]+$/, '') === this.path)
      .map(([path, { bytes }]) => {
        const name = path.slice(this.path.length + 1);
        return bytes ? new File(this, name) : new Directory(this, name);
      });
  }
}

/** From the legacy module. */
export const readDirectoryAsync = async (uri: string) =>
  new Directory(uri).list().map((entry) => entry.name);

export const FileMode = { ReadOnly: 'r', Append: 'wa' };

export const Paths = {
  document: new Directory('file:///files'),
  cache: new Directory('file:///cache'),
  basename: (uri: string) => decodeURIComponent(uri.split('/').findLast(Boolean) ?? ''),
};
