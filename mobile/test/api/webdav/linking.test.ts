import { drivesAnswering, emptyFolder, LINK, status, type Answer } from './scripted-server';

const SITE = 'https://cloud.example.com';

const check = (answer: Answer, address = SITE) =>
  drivesAnswering(answer).check({ ...LINK, address });

const nextcloudAt =
  (site: string): Answer =>
  ({ url }) =>
    url.startsWith(`${site}/remote.php/`) ? emptyFolder() : status(405);

test.each([
  'cloud.example.com',
  ' HTTPS://Cloud.Example.com/ ',
  `${SITE}/index.php/apps/files/`,
  `${SITE}/apps/dashboard`,
  `${SITE}/apps/files/?dir=/`,
  `${SITE}/apps/files/files/214?dir=/Photos&openfile=true`,
  `${SITE}/index.php/apps/files/#/`,
  `${SITE}/#/`,
  `${SITE}/f/214`,
  `${SITE}/login?redirect_url=/apps/files/`,
  `${SITE}/remote.php/dav`,
])('typing "%s" finds the files of a Nextcloud site', async (typed) => {
  expect(await check(nextcloudAt(SITE), typed)).toEqual({
    ...LINK,
    address: `${SITE}/remote.php/webdav/`,
  });
});

test('the WebDAV address of a chosen folder is kept', async () => {
  const address = `${SITE}/remote.php/dav/files/asha/Backups/`;
  expect(await check(nextcloudAt(SITE), address)).toMatchObject({ address });
});

const FILES = `${SITE}/remote.php/webdav/`;

const nextcloudWith =
  (...folders: string[]): Answer =>
  ({ url }) =>
    url.startsWith(FILES) && folders.some((folder) => (FILES + folder).startsWith(url))
      ? emptyFolder()
      : status(404);

test.each([
  [`${FILES}Paperpeti`, ''],
  [`${FILES}My Papers/Paperpeti/`, 'My%20Papers/'],
  [`${SITE}/apps/files/?dir=/Paperpeti`, ''],
  [`${SITE}/apps/files/files/9?dir=/My%20Papers/Paperpeti`, 'My%20Papers/'],
])('the address of the backup folder itself, %s, finds the backup', async (typed, parent) => {
  const link = await check(nextcloudWith(`${parent}Paperpeti/manifests/`), typed);

  expect(link.address).toBe(FILES + parent);
});

test.each([
  ['is empty', ['Paperpeti/']],
  ['holds a backup folder', ['Paperpeti/manifests/', 'Paperpeti/Paperpeti/manifests/']],
])('a folder that the user named Paperpeti is kept when it %s', async (_what, folders) => {
  const address = `${FILES}Paperpeti/`;

  expect(await check(nextcloudWith(...folders), address)).toMatchObject({ address });
});

test('a drive served at /paperpeti/ links, whatever the rest of its site answers', async () => {
  const address = `${SITE}/paperpeti/`;
  const answer: Answer = ({ url }) => (url === address ? emptyFolder() : status(405));

  expect(await check(answer, address)).toMatchObject({ address });
});

test('a busy drive is not taken for one with no backup in its Paperpeti folder', async () => {
  const answer: Answer = ({ url }) => (url.endsWith('/manifests/') ? status(503) : emptyFolder());

  await expect(check(answer, `${FILES}Paperpeti/`)).rejects.toMatchObject({ code: 'busy' });
});

test.each([
  ['that is part of the password is kept', ` ${LINK.password} `],
  ['that came along with a paste is dropped', LINK.password],
])('a space at either end %s', async (_what, password) => {
  const login = `Basic ${btoa(`${LINK.username}:${password}`)}`;
  const drives = drivesAnswering(({ headers }) =>
    new Headers(headers).get('Authorization') === login ? emptyFolder() : status(401),
  );

  const link = await drives.check({ ...LINK, password: ` ${LINK.password} ` });

  expect(link.password).toBe(password);
});

test('a site that leads on to its own Nextcloud folder is followed there', async () => {
  const answer: Answer = (request) =>
    request.url === `${SITE}/`
      ? status(302, { Location: '/nextcloud/index.php/login' })
      : nextcloudAt(`${SITE}/nextcloud`)(request);
  expect(await check(answer)).toMatchObject({ address: `${SITE}/nextcloud/remote.php/webdav/` });
});

test.each(['https://other.example.com/dav/', 'http://cloud.example.com/dav/', 'https://'])(
  'the password does not follow a redirect to %s',
  async (Location) => {
    const answer: Answer = ({ url }) =>
      url.startsWith(SITE) ? status(301, { Location }) : emptyFolder();
    await expect(check(answer)).rejects.toMatchObject({ code: 'redirected' });
  },
);

test.each<[string, Answer, string]>([
  ['nothing answers', () => Promise.reject(new TypeError('fetch failed')), 'unreachable'],
  ['the login is refused', () => status(401), 'wrong_login'],
  [
    'only Digest sign-in is offered',
    () => status(401, { 'WWW-Authenticate': 'Digest realm="nas"' }),
    'unsupported_login',
  ],
  ['the user may not open the folder', () => status(403), 'forbidden'],
  ['the drive is down for maintenance', () => status(503), 'busy'],
  ['an ordinary website answers', () => new Response('<html>Welcome</html>'), 'not_webdav'],
  ['the site redirects for ever', () => status(302, { Location: 'deeper/' }), 'not_webdav'],
])('linking says so when %s', async (_what, answer, code) => {
  await expect(check(answer)).rejects.toMatchObject({ code });
});

test('an address that is not HTTPS is refused', async () => {
  await expect(check(emptyFolder, 'http://cloud.example.com')).rejects.toThrow(
    'must start with https://',
  );
});
