import { ruleMessage } from '@/domain/errors/account-messages';
import { driveLinkSchema } from '@/domain/link-form';

const { address, username } = driveLinkSchema().shape;

test.each([
  ['cloud.example.com', 'https://cloud.example.com/'],
  ['nas.example.com:5006/home', 'https://nas.example.com:5006/home/'],
  [' Https://Cloud.Example.com:443/Dav// ', 'https://cloud.example.com/Dav/'],
  ['https://example.com/My Papers', 'https://example.com/My%20Papers/'],
  ['https://example.com/My%20Papers/', 'https://example.com/My%20Papers/'],
])('the address "%s" is read as %s', (typed, read) => {
  expect(address.parse(typed)).toBe(read);
});

test.each([
  ['a blank address', address, '', /Enter your drive address/],
  ['two words', address, 'my drive', /drive address like/],
  ['a missing colon', address, 'https//cloud.example.com', /drive address like/],
  ['an email', address, 'asha@example.com', /user name and password out/],
  ['plain HTTP', address, 'http://cloud.example.com', /must start with https/],
  ['FTP', address, 'ftp://cloud.example.com', /must start with https/],
  ['an endless address', address, `example.com/${'आ'.repeat(200)}`, /too long/],
  ['a user name with a colon', username, 'asha:rao', /colon/],
])('%s is refused with its cause', (_what, field, typed, cause) => {
  expect(ruleMessage(field.safeParse(typed).error?.issues[0]?.message)).toMatch(cause);
});

test("a developer's own http:// drive can be allowed", () => {
  const { shape } = driveLinkSchema({ allowHttp: true });

  expect(shape.address.parse('http://localhost:4001')).toBe('http://localhost:4001/');
});
