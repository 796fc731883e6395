import { account } from './account';
import { backup } from './backup';
import { capture } from './capture';
import { library } from './library';
import { search } from './search';
import { settings } from './settings';

export const TOURS = { capture, library, search, settings, account, backup };
