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
  `${SITE}/login`,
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
