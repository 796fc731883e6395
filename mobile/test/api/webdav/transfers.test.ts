import {
  driveAnswering,
  MANIFEST_ID,
  PAGE_ID,
  readManifest,
  SESSION,
  status,
} from './scripted-server';

const MIB = 2 ** 20;

const range = (body: BodyInit, bytes = '0-9') =>
  new Response(body, { status: 206, headers: { 'Content-Range': `bytes ${bytes}/10` } });
const silence = () => new Promise<Response>(() => {});

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

async function outcomeAfter(milliseconds: number, call: Promise<unknown>) {
  const outcome = call.then(
    () => 'done',
    (error: unknown) => error,
  );
  await jest.advanceTimersByTimeAsync(milliseconds);
  return Promise.race([outcome, Promise.resolve('still waiting')]);
}

test('a new page costs one request to start and one for each part', async () => {
  const methods: unknown[] = [];
  const drive = await driveAnswering(({ method }) => {
    methods.push(method);
    return status(201);
  });
  await drive.putChunk(await drive.startUpload(PAGE_ID, 10), 0, new Uint8Array(10));
  expect(methods).toEqual(['MKCOL', 'PUT']);
});

test('a download carries on from the right byte on a drive that ignores ranges', async () => {
  const drive = await driveAnswering(() => new Response('0123456789'));
  expect(await readManifest(drive, 4)).toBe('456789');
});

test('a download that is given another range than it asked for fails', async () => {
  const drive = await driveAnswering(() => range('012345', '0-5'));
  await expect(readManifest(drive, 4)).rejects.toMatchObject({ code: 'unexpected' });
});

test('a download that ends early with no error counts as cut', async () => {
  const drive = await driveAnswering(() => range('0123'));
  await expect(readManifest(drive)).rejects.toMatchObject({ code: 'offline' });
});

test.each([
  ['never answers', silence],
  ['goes quiet in the middle of a file', () => range(new ReadableStream())],
])('a drive that %s is given up on after half a minute', async (_what, answer) => {
  const drive = await driveAnswering(answer);
  expect(await outcomeAfter(30_000, readManifest(drive))).toMatchObject({ code: 'offline' });
});

test('the largest part has time to cross a slow link that three uploads share', async () => {
  const milliseconds = (3 * MIB * 8) / 400;
  const drive = await driveAnswering(
    () => new Promise((resolve) => setTimeout(resolve, milliseconds, status(201))),
  );
  expect(await outcomeAfter(milliseconds, drive.putChunk(SESSION, 0, new Uint8Array(MIB)))).toBe(
    'done',
  );
});

test('stopping a backup closes the connection of the part that is being sent', async () => {
  const stop = new AbortController();
  const connections: unknown[] = [];
  const drive = await driveAnswering(({ signal }) => {
    connections.push(signal);
    return silence();
  }, stop.signal);

  const sending = drive.putChunk(SESSION, 0, new Uint8Array(10));
  stop.abort();

  await expect(sending).rejects.toMatchObject({ code: 'aborted' });
  expect(connections).toMatchObject([{ aborted: true }]);
});

test("a deleted file skips Nextcloud's bin", async () => {
  let sent: HeadersInit | undefined;
  const drive = await driveAnswering(({ headers }) => {
    sent = headers;
    return new Response(null, { status: 204 });
  });

  await drive.delete(MANIFEST_ID);

  expect(sent).toMatchObject({ 'X-NC-Skip-Trashbin': 'true' });
});
