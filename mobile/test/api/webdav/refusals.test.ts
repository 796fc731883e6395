import type { CloudDrive } from '@/services/cloud-drive';
import {
  driveAnswering,
  emptyFolder,
  PAGE_ID,
  readManifest,
  SESSION,
  status,
} from './scripted-server';

const putChunk = (drive: CloudDrive) => drive.putChunk(SESSION, 0, new Uint8Array(10));

test.each<[string, (drive: CloudDrive) => Promise<unknown>]>([
  ['turning backup on', (drive) => drive.prepare()],
  ['looking for a backup', (drive) => drive.findManifest()],
  ['reading a manifest', readManifest],
  ['writing a manifest', (drive) => drive.putManifest('{}')],
  ['starting a page', (drive) => drive.startUpload(PAGE_ID, 10)],
  ['checking a page', (drive) => drive.queryOffset(SESSION)],
  ['sending a part', putChunk],
  ['deleting a page', (drive) => drive.delete(PAGE_ID)],
])('%s fails when a Wi-Fi login page answers 200', async (_what, call) => {
  const drive = await driveAnswering(() => new Response('<html>Log in to use this Wi-Fi</html>'));
  await expect(call(drive)).rejects.toMatchObject({ code: 'unexpected' });
});

test('an address that answers 404 to everything is an error, not an empty backup', async () => {
  const drive = await driveAnswering(() => status(404));
  await expect(drive.findManifest()).rejects.toMatchObject({ code: 'moved' });
});

test.each([
  [302, 'unexpected'],
  [401, 'revoked'],
  [403, 'forbidden'],
  [423, 'busy'],
  [500, 'unexpected'],
  [503, 'busy'],
])('a manifest that answers %i counts as %s', async (httpStatus, code) => {
  const drive = await driveAnswering(() => status(httpStatus));
  await expect(readManifest(drive)).rejects.toMatchObject({ code });
});

test.each([
  [401, 'revoked'],
  [403, 'read_only'],
  [405, 'refused'],
  [413, 'file_too_large'],
  [423, 'busy'],
  [500, 'refused'],
  [507, 'full'],
])('an upload that is answered with %i counts as %s', async (httpStatus, code) => {
  const drive = await driveAnswering(({ method }) =>
    method === 'PUT' ? status(httpStatus) : emptyFolder(),
  );
  await expect(putChunk(drive)).rejects.toMatchObject({ code });
});

test('a drive too full to make a folder says that it is full', async () => {
  const drive = await driveAnswering(({ method }) => status(method === 'MKCOL' ? 507 : 404));
  await expect(drive.startUpload(PAGE_ID, 10)).rejects.toMatchObject({ code: 'full' });
});

test.each([
  [429, { 'Retry-After': '120' }, 120_000],
  [
    429,
    { 'Retry-After': 'Mon, 15 Jun 2026 12:10:00 GMT', Date: 'Mon, 15 Jun 2026 12:00:00 GMT' },
    600_000,
  ],
  [429, {}, 60_000],
  [503, { 'Retry-After': '30' }, 30_000],
])('an answer of %i with %j means waiting %i ms', async (httpStatus, headers, waitMs) => {
  const drive = await driveAnswering(() => status(httpStatus, headers));
  await expect(drive.findManifest()).rejects.toMatchObject({ code: 'rate_limited', waitMs });
});
