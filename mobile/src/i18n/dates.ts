import type { Locale, LocalizeFnOptions } from 'date-fns/locale';
import { enUS } from 'date-fns/locale/en-US';
import { t } from '.';
import { firstLetter } from './letters';

type Names = [long: string, short: string];

export const monthNames = (): Names[] => [
  [t('January'), t('Jan')],
  [t('February'), t('Feb')],
  [t('March'), t('Mar')],
  [t('April'), t('Apr')],
  [t('May'), t('May')],
  [t('June'), t('Jun')],
  [t('July'), t('Jul')],
  [t('August'), t('Aug')],
  [t('September'), t('Sep')],
  [t('October'), t('Oct')],
  [t('November'), t('Nov')],
  [t('December'), t('Dec')],
];

export const weekdayNames = (): Names[] => [
  [t('Sunday'), t('Sun')],
  [t('Monday'), t('Mon')],
  [t('Tuesday'), t('Tue')],
  [t('Wednesday'), t('Wed')],
  [t('Thursday'), t('Thu')],
  [t('Friday'), t('Fri')],
  [t('Saturday'), t('Sat')],
];

const nameFrom = (list: () => Names[]) => (index: number, options?: LocalizeFnOptions) => {
  const [long = '', short = ''] = list()[index] ?? [];
  if (options?.width === 'narrow') return firstLetter(short);
  return options?.width === 'wide' ? long : short;
};

/** For date-fns, which has no Marathi of its own. It follows the app's language. */
export const DATE_LOCALE: Locale = {
  ...enUS,
  localize: { ...enUS.localize, month: nameFrom(monthNames), day: nameFrom(weekdayNames) },
};
