import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { blankForm } from '@/domain/document-form';
import { createTestLibrary } from '../support/test-library';

const SECRETS = {
  name: 'Biopsy',
  party: 'Oncology',
  note: 'Confidential',
  contactName: 'Dadima',
  typedTag: 'chemotherapy',
};

let folder: string;
let papers: ReturnType<typeof createTestLibrary>;

beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'paperpeti-'));
  papers = createTestLibrary({ path: path.join(folder, 'library.db') });
});

afterEach(() => {
  papers.sql.dispose();
  rmSync(folder, { recursive: true });
});

/** Looks through the raw bytes of the database and its write-ahead log. */
function secretsOnDisk(): string[] {
  const files = readdirSync(folder, { withFileTypes: true }).filter((entry) => entry.isFile());
  const text = files
    .map(({ name }) => readFileSync(path.join(folder, name), 'latin1'))
    .join()
    .toLowerCase();
  return Object.values(SECRETS).filter((secret) => text.includes(secret.toLowerCase()));
}

test("a saved document's text can be found in the database's files", async () => {
  await papers.save(SECRETS);

  expect(secretsOnDisk()).toEqual(Object.values(SECRETS));
});

test("Delete now leaves none of a document's text in the database's files", async () => {
  const id = await papers.save(SECRETS);
  await papers.library.trash.delete([id]);

  await papers.library.trash.erase([id]);

  expect(secretsOnDisk()).toEqual([]);
});

test("Delete all local data leaves no document's, draft's or folder's text in the database's files", async () => {
  await papers.save({
    ...SECRETS,
    folderId: (await papers.library.filing.createFolder(SECRETS.party)).id,
  });
  await papers.library.drafts.keepForm(await papers.startDraft(), {
    ...blankForm('INR'),
    ...SECRETS,
  });

  await papers.library.wipe();

  expect(secretsOnDisk()).toEqual([]);
});
