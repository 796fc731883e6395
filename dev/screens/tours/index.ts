import { account } from './account';
import { backup } from './backup';
import { capture } from './capture';
import { files } from './files';
import { library } from './library';
import { search } from './search';
import { settings } from './settings';
import { sharing } from './sharing';

export const TOURS = { capture, library, search, sharing, settings, account, backup, files };
