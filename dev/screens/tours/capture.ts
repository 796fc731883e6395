import type { Walker } from '../walker';

export async function capture({
  page,
  translate,
  find,
  tap,
  type,
  see,
  inSight,
  picture,
  command,
}: Walker) {
  await see('Private, and works offline');
  await picture('welcome');
  await tap('Start');
  await picture('home-empty');
  await tap('Folders', 'tab');
  await picture('starter-folders');

  await tap('Capture');
  await find('Turn the light on').waitFor();
  await picture('camera');
  await tap('Take photo');
  await tap('Show page 1');
  await find('Adjust').waitFor();
  await picture('crop-review');

  await tap('Adjust');
  await picture('adjust-corners');
  await find('Bottom right corner').hover();
  await page.mouse.down();
  await find('Bottom right corner').hover({ position: { x: 26, y: 26 } });
  await picture('adjust-magnifier');
  await page.mouse.up();
  await tap('Black and white', 'radio');
  await page.getByAltText(translate('The page as it will be saved')).waitFor();
  await picture('adjust-filter');
  await tap('Done');

  await tap('Next');
  await picture('form-empty');
  await inSight('Add page');
  await type('Amount', '444,50');
  await tap('Save');
  await picture('form-errors');
  await type('Name', 'Groceries');
  await type('Amount', '1,250.50');
  await tap('Currency: INR');
  await picture('currency-sheet');
  await tap('Close');
  await tap(/^Bill date/);
  await picture('date-sheet');
  await tap(/choose a year/);
  await picture('date-sheet-years');
  await tap('Today');
  await type('Due date', '8/1/24');
  await see('Already paid');
  await picture('form-old-bill');

  await tap(/^Folder/);
  await tap('New folder');
  await type('Folder name', 'Kitchen');
  await picture('new-folder');
  await tap('Create');
  await type('Tags', 'food, monthly, ');
  await command('Deny contacts');
  await tap('Link person');
  await picture('form-filing');
  await tap('Back');
  await picture('discard-question');
  await tap('Keep editing');

  await page.reload();
  await see('is not saved yet');
  await picture('home-draft');
  await tap('Continue');

  await tap('Ticket', 'radio');
  await tap('Save');
  await picture('unused-fields-question');
  await tap('Cancel');
  await tap('Receipt/bill', 'radio');
  await tap('Save');
  await see('Add another like this');
  await picture('saved');
  await tap('Back');

  await tap('Capture');
  await tap('Separate documents', 'checkbox');
  for (const number of [1, 2, 3]) {
    await tap('Take photo');
    await see(`${number} of 100`);
  }
  await picture('camera-pile');
  await tap('Next');
  await tap('Join page 2 to the one above');
  await find('Remove page 3').waitFor();
  await picture('pile');
  await tap(/^Person/);
  await picture('pile-person');
  await tap('Close');
  await tap('Save 2 documents');
  await see('2 documents need details');
  await picture('home-needs-details');
  await tap('2 documents need details');
  await type('Name', 'gr');
  await find('Groceries').waitFor();
  await picture('form-suggestion');

  await page.context().clearPermissions();
  await page.reload();
  await tap('Settings', 'tab');
  await see(/^[1-9][\d.]* [KM]B$/);
  await tap(/^Uncropped photos/);
  await picture('clear-uncropped-photos');
  await tap('Cancel');
  await tap('Capture');
  await see('not allowed to use the camera');
  await picture('camera-denied');

  await page.goto(`${page.url()}?damaged-database`);
  await see('could not be opened');
  await picture('database-error');
}
