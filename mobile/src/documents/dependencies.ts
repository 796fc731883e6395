import type { Database } from '@/db/database';
import type { ImageCompressor } from '@/services/photos';
import type { PageFiles, TemporaryFiles } from '@/services/storage';
import type { Clock, Crypto } from '@/services/system';
import type { PageStore } from './page-store';

export interface LibraryServices {
  files: PageFiles;
  temporaryFiles: TemporaryFiles;
  compressor: ImageCompressor;
  clock: Clock;
  crypto: Crypto;
}

export interface LibraryDependencies extends LibraryServices {
  db: Database;
  pageStore: PageStore;
}
