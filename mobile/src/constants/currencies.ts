import { t } from '@/i18n';

interface Currency {
  code: string;
  name: () => string;
  /** Written straight before the number. */
  sign: string;
}

export const RUPEE = 'INR';

export const CURRENCIES: readonly Currency[] = [
  { code: RUPEE, name: () => t('Indian rupee'), sign: '₹' },
  { code: 'USD', name: () => t('US dollar'), sign: '$' },
  { code: 'EUR', name: () => t('Euro'), sign: '€' },
  { code: 'GBP', name: () => t('Pound sterling'), sign: '£' },
  { code: 'AED', name: () => t('UAE dirham'), sign: 'AED ' },
  { code: 'SAR', name: () => t('Saudi riyal'), sign: 'SAR ' },
  { code: 'QAR', name: () => t('Qatari riyal'), sign: 'QAR ' },
  { code: 'SGD', name: () => t('Singapore dollar'), sign: 'S$' },
  { code: 'MYR', name: () => t('Malaysian ringgit'), sign: 'RM' },
  { code: 'THB', name: () => t('Thai baht'), sign: '฿' },
  { code: 'NPR', name: () => t('Nepalese rupee'), sign: 'NPR ' },
  { code: 'LKR', name: () => t('Sri Lankan rupee'), sign: 'LKR ' },
  { code: 'BDT', name: () => t('Bangladeshi taka'), sign: '৳' },
  { code: 'AUD', name: () => t('Australian dollar'), sign: 'A$' },
  { code: 'CAD', name: () => t('Canadian dollar'), sign: 'C$' },
  { code: 'JPY', name: () => t('Japanese yen'), sign: '¥' },
];
