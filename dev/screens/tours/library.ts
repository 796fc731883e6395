import type { Walker } from '../walker';

export async function library({ page, translate, find, tap, longPress, picture, command }: Walker) {
  await tap('Start');
  await tap('Open the calendar');
  await picture('coming-up-empty');
  await tap('Back');
  await command('Load the sample library');
  for (const name of [/^किराया/, /^Electricity bill,/]) {
    await tap(name);
    await tap('Pin to Home');
    await tap('Back');
  }
  await picture('home');

  await tap(/^Coming up/);
  await picture('coming-up');
  await tap('Back');

  await tap(/^Electricity bill,/);
  await picture('detail');
  await find(/^Paid/, 'switch').scrollIntoViewIfNeeded();
  await picture('detail-facts');
  await tap('View full screen');
  await page.getByAltText(translate('Page 1')).last().dblclick({ force: true, delay: 40 });
  await picture('viewer-zoomed');
  await tap('Back');
  await tap('Move');
  await picture('move-sheet');
  await tap('Close');
  await tap('Delete');
  await picture('delete-question');
  await tap('Delete');
  await picture('undo-toast');

  await tap('Folders', 'tab');
  await find('Undo').waitFor({ state: 'hidden' });
  await picture('folders');
  await tap('Actions for Home');
  await picture('folder-actions');
  await tap('Close');
  await tap(/^Home, /);
  await picture('folder');
  await tap(/^मकान/);
  await picture('detail-longest');
  await tap('Back');
  await longPress(/^Water bill/);
  await tap('Select all');
  await picture('selection');
  await tap('Tags');
  await picture('retag-sheet');
  await tap('Close');
  await tap('Back');

  await tap('Tags');
  await picture('tags');
  await tap('Actions for tax');
  await tap('Rename');
  await picture('rename-tag');
  await tap('Cancel');
  await tap('Back');
  await tap('People');
  await picture('people');
  await tap(/^Amma/);
  await picture('person');
  await tap('Back');
  await tap('Back');
  await tap(/^Recently deleted/);
  await picture('recently-deleted');
  await tap('Recover all');
  await picture('recently-deleted-empty');
}
