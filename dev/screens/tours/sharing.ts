import type { Walker } from '../walker';

const FILE_NAME = /\.(jpg|pdf)$/;

export async function sharing({
  page,
  translate,
  tap,
  type,
  see,
  inSight,
  picture,
  command,
}: Walker) {
  async function pictureFile(name: string) {
    await see(FILE_NAME);
    await page.getByRole('img', { name: translate('Preview') }).scrollIntoViewIfNeeded();
    await picture(name);
  }

  async function dragOverNumber() {
    const card = await page.getByAltText(translate('The page to cover')).last().boundingBox();
    if (!card) throw new Error('The page to cover is not on screen.');
    const moveTo = (x: number, y: number) =>
      page.mouse.move(card.x + x * card.width, card.y + y * card.height, { steps: 5 });
    await moveTo(0.33, 0.37);
    await page.mouse.down();
    await moveTo(0.56, 0.47);
    await page.mouse.up();
  }

  await tap('Start');
  await command('Load the sample library');
  await tap('Folders', 'tab');
  await tap(/^Family IDs, /);
  await tap(/^Driving licence/);
  await tap('Share image');
  await pictureFile('image');
  await inSight('20 KB');
  await tap('Cover part of a page');
  await dragOverNumber();
  await picture('cover');
  await tap('Done');
  await tap(/^Purpose stamp/);
  await tap('Hotel');
  await picture('stamp-sheet');
  await tap('Stamp it');
  await tap(/^Both sides/, 'switch');
  await pictureFile('covered-and-stamped');
  for (const step of ['Back', 'Discard', 'Back', 'Back']) await tap(step);

  await tap(/^Home, /);
  await tap('Send as one PDF');
  await type('Name of the PDF', 'Bills for the landlord');
  await tap(/Water bill/, 'checkbox');
  await picture('contents');
  await tap('Next');
  await pictureFile('list');
  await tap('100 KB');
  await see(FILE_NAME);
  await picture('too-small');
}
