import { driveAnswering, listing, MANIFEST_ID, SESSION } from './scripted-server';

const PART = '00000000-10-ab12.jpg';

const entry = (href: string, properties = '<d:getcontentlength>10</d:getcontentlength>') =>
  `<d:response><d:href>${href}</d:href><d:propstat><d:prop>${properties}</d:prop></d:propstat></d:response>`;
const folderOf = (...entries: string[]) =>
  `<?xml version="1.0"?>\n<d:multistatus xmlns:d="DAV:">${entries.join('\n')}</d:multistatus>\n`;

async function offsetListedAs(xml: string) {
  return (await driveAnswering(() => listing(xml))).queryOffset(SESSION);
}

test.each([
  ['no prefix', folderOf(entry(PART)).replace(/d:|:d/g, '')],
  ['a numbered prefix', folderOf(entry(PART)).replace(/\bd\b/g, 'ns0')],
  [
    'mixed prefixes',
    folderOf(entry(PART, '<lp1:getcontentlength xmlns:lp1="DAV:"> 10 </lp1:getcontentlength>')),
  ],
  ['a whole URL', folderOf(entry(`http://nas.example.com:5005/share/${PART}`))],
  ['escaped punctuation', folderOf(entry('/a&amp;b/00000000%2D10%2dab12%2Ejpg'))],
  ['a badly escaped neighbour', folderOf(entry('/dav/100%.txt'), entry(PART))],
  ['a neighbour with no properties', folderOf(entry('/dav/other', ''), entry(PART))],
])('a part is found in a listing with %s', async (_what, xml) => {
  expect(await offsetListedAs(xml)).toBe(10);
});

test.each([
  ['a part shorter than its name says', '<d:getcontentlength>4</d:getcontentlength>'],
  [
    'a folder that is given a length',
    '<d:resourcetype><d:collection/></d:resourcetype><d:getcontentlength>10</d:getcontentlength>',
  ],
])('%s confirms no byte', async (_what, properties) => {
  expect(await offsetListedAs(folderOf(entry(PART, properties)))).toBe(0);
});

test('a listing that is cut short is not taken for a shorter one', async () => {
  const cut = folderOf(entry(PART)).replace('</d:multistatus>', '');
  await expect(offsetListedAs(cut)).rejects.toMatchObject({ code: 'offline' });
});

test('a manifest listed with no length is an error, not an empty backup', async () => {
  const drive = await driveAnswering(() => listing(folderOf(entry(MANIFEST_ID, ''))));
  await expect(drive.findManifest()).rejects.toMatchObject({ code: 'unexpected' });
});

test("other programs' files among the manifests are passed over", async () => {
  const drive = await driveAnswering(() =>
    listing(folderOf(entry('.DS_Store'), entry(MANIFEST_ID))),
  );
  expect(await drive.findManifest()).toMatchObject([{ fileId: MANIFEST_ID, size: 10 }]);
});
