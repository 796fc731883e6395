import { AccountError } from '@/domain/errors/account-error';
import type { DriveLink } from '@/services/accounts';
import { driveAnswering, drivesAnswering, emptyFolder, LINK, status } from './scripted-server';

const signIn = (getLink: () => Promise<DriveLink | null>) =>
  drivesAnswering(emptyFolder).open(getLink).signIn();

test.each([
  ['no connection', () => Promise.reject(new AccountError('offline')), 'offline'],
  ['an expired sign-in', () => Promise.reject(new AccountError('signed_out')), 'expired'],
  ['no linked drive', async () => null, 'not_linked'],
  [
    'a stored link that is not HTTPS',
    async () => ({ ...LINK, address: 'http://drive.example.com/' }),
    'invalid_link',
  ],
])('signing in to the drive names %s', async (_what, getLink, code) => {
  await expect(signIn(getLink)).rejects.toMatchObject({ code });
});

test.each([
  ['a new app password is the same drive', { password: 'renewed' }, true],
  ['another user is another drive', { username: 'ravi' }, false],
  ['another address is another drive', { address: 'https://nas.example.com/' }, false],
])('%s', async (_title, change, isSame) => {
  const before = await signIn(async () => LINK);
  const after = await signIn(async () => ({ ...LINK, ...change }));
  expect(after.id === before.id).toBe(isSame);
});

test('requests carry no cookie, follow no redirect and stay out of the cache', async () => {
  const requests: RequestInit[] = [];
  const drive = await driveAnswering((request) => {
    requests.push(request);
    return emptyFolder();
  });
  await drive.findManifest();
  expect(requests).toMatchObject([
    { credentials: 'omit', redirect: 'manual', headers: { 'Cache-Control': 'no-store' } },
  ]);
});

test.each(['', 'pages/', 'manifests/', '../Photos', 'pages/../../Photos'])(
  '"%s" is neither a page nor a manifest, and cannot be deleted',
  async (fileId) => {
    const drive = await driveAnswering(() => status(204));
    await expect(drive.delete(fileId)).rejects.toThrow('Not the file id');
  },
);
