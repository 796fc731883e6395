import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { test, type TestContext } from 'node:test';
import { seededRandom } from '@paperpeti/mobile/test/support/seeded-random';
import { sessionUrlOf } from '@/api/webdav/names';
import { pageFileId } from '@/domain/drive-layout';
import type { Subject } from './subject';

const PAGE = Buffer.from(seededRandom(1).bytes(1_000_000));
const PAGE_ID = pageFileId(randomUUID(), randomUUID());
const SESSION = sessionUrlOf(PAGE_ID, PAGE.length);
const MANIFEST = '{"documents":[{"name":"बिजली ₹500"}]}';

/** What every `CloudDrive` does, fake or real. */
export function testDriveContract(makeSubject: (t: TestContext) => Promise<Subject>) {
  async function setUp(t: TestContext) {
    const subject = await makeSubject(t);
    const stop = new AbortController();
    const drive = subject.drives.open(async () => subject.link, stop.signal);
    await drive.signIn();

    const put = (from: number, to: number) =>
      drive.putChunk(SESSION, from, PAGE.subarray(from, to));
    async function upload(...parts: [from: number, to: number][]) {
      assert.equal(await drive.startUpload(PAGE_ID, PAGE.length), SESSION);
      for (const part of parts) await put(...part);
    }
    async function download(fileId: string, size: number, held: Uint8Array[] = []) {
      const from = Buffer.concat(held).length;
      await drive.download(fileId, { size, from, onBytes: (bytes) => held.push(bytes) });
      return Buffer.concat(held);
    }
    return { ...subject, drive, stop, put, upload, download };
  }

  test('a new drive has no backup, and looking for one writes nothing', async (t) => {
    const { drive, files } = await setUp(t);
    assert.deepEqual(await drive.findManifest(), []);
    assert.equal(files().size, 0);
  });

  test('turning backup on leaves only a README, however often it is done', async (t) => {
    const { drive, files } = await setUp(t);
    await drive.prepare();
    await drive.prepare();
    assert.deepEqual([...files().keys()], ['README.txt']);
  });

  test('a page sent whole is a plain JPEG on the drive', async (t) => {
    const { upload, files } = await setUp(t);
    await upload([0, PAGE.length]);
    const [path = ''] = files().keys();
    assert.match(path, new RegExp(`^${PAGE_ID}/0+-1000000-\\w+\\.jpg$`));
    assert(PAGE.equals(Buffer.concat([...files().values()])));
  });

  test('a page sent whole is found and read by the file id that its chunk gave', async (t) => {
    const { drive, upload, put, download } = await setUp(t);
    await upload();
    const fileId = await put(0, PAGE.length);
    assert(await drive.hasPage(fileId, PAGE.length));
    assert(PAGE.equals(await download(fileId, PAGE.length)));
  });

  test('a whole page of another length than recorded is missing', async (t) => {
    const { upload, put, download } = await setUp(t);
    await upload();
    await assert.rejects(download(await put(0, PAGE.length), PAGE.length + 1), { code: 'missing' });
  });

  test('a page sent in overlapping parts comes back byte for byte', async (t) => {
    const { upload, download } = await setUp(t);
    await upload(
      [0, 100_000],
      [100_000, 150_000],
      [150_000, 700_000],
      [100_000, 400_000],
      [600_000, PAGE.length],
    );
    assert(PAGE.equals(await download(PAGE_ID, PAGE.length)));
  });

  test('the confirmed offset stops at a gap', async (t) => {
    const { drive, upload } = await setUp(t);
    await upload([0, 1000], [2000, 3000]);
    assert.equal(await drive.queryOffset(SESSION), 1000);
  });

  test('starting an upload again keeps the parts already sent', async (t) => {
    const { drive, upload } = await setUp(t);
    await upload([0, 1000]);
    await upload();
    assert.equal(await drive.queryOffset(SESSION), 1000);
  });

  test('a cut upload carries on from the last whole part', async (t) => {
    const { drive, upload, put, download, dropAfter } = await setUp(t);
    await upload([0, 500_000]);
    dropAfter(200_000);
    await assert.rejects(put(500_000, PAGE.length), { code: 'offline' });

    assert.equal(await drive.queryOffset(SESSION), 500_000);
    await put(500_000, PAGE.length);
    assert(PAGE.equals(await download(PAGE_ID, PAGE.length)));
  });

  test('a cut download carries on from the bytes that it had', async (t) => {
    const { upload, download, dropAfter } = await setUp(t);
    await upload([0, 300_000], [300_000, PAGE.length]);
    const held: Uint8Array[] = [];
    dropAfter(700_000);
    await assert.rejects(download(PAGE_ID, PAGE.length, held), { code: 'offline' });

    assert(Buffer.concat(held).length >= 300_000);
    assert(PAGE.equals(await download(PAGE_ID, PAGE.length, held)));
  });

  test('a download can start in the middle of a part', async (t) => {
    const { upload, download } = await setUp(t);
    await upload([0, PAGE.length]);
    assert(PAGE.equals(await download(PAGE_ID, PAGE.length, [PAGE.subarray(0, 123_457)])));
  });

  test('a page that was only partly sent is missing', async (t) => {
    const { upload, download } = await setUp(t);
    await upload([0, 1000]);
    await assert.rejects(download(PAGE_ID, PAGE.length), { code: 'missing' });
  });

  test('an upload whose page was deleted must be started again', async (t) => {
    const { drive, upload, put } = await setUp(t);
    await upload([0, 1000]);
    await drive.delete(PAGE_ID);
    assert.equal(await drive.queryOffset(SESSION), null);
    await assert.rejects(put(1000, 2000), { code: 'missing' });
  });

  test('deleting a page that is not there does nothing', async (t) => {
    const { drive } = await setUp(t);
    await assert.doesNotReject(drive.delete(PAGE_ID));
  });

  test('three pages can start at once on a new drive', async (t) => {
    const { drive } = await setUp(t);
    const ids = [1, 2, 3].map(() => pageFileId(randomUUID(), randomUUID()));
    const sessions = await Promise.all(ids.map((id) => drive.startUpload(id, 1000)));
    assert.deepEqual(await Promise.all(sessions.map((each) => drive.queryOffset(each))), [0, 0, 0]);
  });

  test('each manifest is a new file, listed oldest first', async (t) => {
    const { drive } = await setUp(t);
    const written = [await drive.putManifest(MANIFEST), await drive.putManifest(MANIFEST)];
    assert.deepEqual(await drive.findManifest(), written);
  });

  test('a manifest comes back as it was written, and matches the hash in its name', async (t) => {
    const { drive, download } = await setUp(t);
    const { fileId, size, sha256 } = await drive.putManifest(MANIFEST);
    const bytes = await download(fileId, size);
    assert.equal(bytes.toString(), MANIFEST);
    assert.equal(createHash('sha256').update(bytes).digest('hex'), sha256);
  });

  test('a cut manifest leaves the earlier ones readable', async (t) => {
    const { drive, dropAfter } = await setUp(t);
    const earlier = await drive.putManifest(MANIFEST);
    dropAfter(20_000);
    await assert.rejects(drive.putManifest(MANIFEST.repeat(1000)), { code: 'offline' });
    assert.deepEqual((await drive.findManifest())[0], earlier);
  });

  test('a deleted manifest is missing', async (t) => {
    const { drive, download } = await setUp(t);
    const { fileId, size } = await drive.putManifest(MANIFEST);
    await drive.delete(fileId);
    await assert.rejects(download(fileId, size), { code: 'missing' });
  });

  test('a stopped backup sends nothing more', async (t) => {
    const { drive, stop, files } = await setUp(t);
    stop.abort();
    await assert.rejects(drive.putManifest(MANIFEST), { code: 'aborted' });
    assert.equal(files().size, 0);
  });

  test('an app password that no longer works means that access was revoked', async (t) => {
    const { drives, link } = await setUp(t);
    const drive = drives.open(async () => ({ ...link, password: 'withdrawn' }));
    await drive.signIn();
    await assert.rejects(drive.findManifest(), { code: 'revoked' });
  });

  test('linking accepts the right login, and writes nothing', async (t) => {
    const { drives, link, files } = await setUp(t);
    assert.deepEqual(await drives.check(link), link);
    assert.equal(files().size, 0);
  });

  test('linking names a wrong password', async (t) => {
    const { drives, link } = await setUp(t);
    await assert.rejects(drives.check({ ...link, password: 'mistyped' }), {
      code: 'wrong_login',
    });
  });
}
