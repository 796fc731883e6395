import type { Walker } from '../walker';

export async function search({
  page,
  translate,
  find,
  tap,
  longPress,
  type,
  see,
  inSight,
  picture,
  command,
}: Walker) {
  await tap('Start');
  await command('Load the sample library');
  await tap('Search', 'tab');
  await picture('everything');
  await tap(/Total /);
  await picture('spending');
  await page.getByText(translate('In all')).scrollIntoViewIfNeeded();
  await picture('spending-figures');
  await tap('Back');
  await tap('Sort');
  await picture('sort-sheet');
  await tap(/^Amount/, 'radio');
  await type('Search documents', 'kiraya tax');
  await see('Close matches');
  await picture('close-match');
  await type('Search documents', 'passport');
  await picture('no-match');
  await type('Search documents', 'tax');
  await longPress(/^School fees/);
  await picture('selection');
  await tap('Stop selecting');

  await command('Store: no connection');
  await tap('Export');
  await picture('paywall-offline');
  await command('Store: refuse');
  await tap('Retry');
  await picture('paywall');
  await tap(/^Buy/);
  await picture('paywall-refused');
  await command('Store: sell');
  await tap(/^Buy/);
  await tap('Close');

  await tap('Filters');
  await type('Minimum amount', '50000');
  await type('Maximum amount', '1000');
  await tap('Apply');
  await picture('filter-sheet-error');
  await type('Minimum amount', '1000');
  await type('Maximum amount', '50000');
  await tap('This financial year');
  await tap('tax');
  await find('Apply').hover();
  await picture('filter-sheet');
  await tap('Apply');
  await picture('filtered');
  await inSight('Remove filter Tag: tax');
  await tap('Export');
  await picture('export-sheet');
}
