interface Currency {
  code: string;
  name: string;
  /** Written straight before the number. */
  sign: string;
}

export const RUPEE = 'INR';

export const CURRENCIES: readonly Currency[] = [
  { code: RUPEE, name: 'Indian rupee', sign: '₹' },
  { code: 'USD', name: 'US dollar', sign: '$' },
  { code: 'EUR', name: 'Euro', sign: '€' },
  { code: 'GBP', name: 'Pound sterling', sign: '£' },
  { code: 'AED', name: 'UAE dirham', sign: 'AED ' },
  { code: 'SAR', name: 'Saudi riyal', sign: 'SAR ' },
  { code: 'QAR', name: 'Qatari riyal', sign: 'QAR ' },
  { code: 'SGD', name: 'Singapore dollar', sign: 'S$' },
  { code: 'MYR', name: 'Malaysian ringgit', sign: 'RM' },
  { code: 'THB', name: 'Thai baht', sign: '฿' },
  { code: 'NPR', name: 'Nepalese rupee', sign: 'NPR ' },
  { code: 'LKR', name: 'Sri Lankan rupee', sign: 'LKR ' },
  { code: 'BDT', name: 'Bangladeshi taka', sign: '৳' },
  { code: 'AUD', name: 'Australian dollar', sign: 'A$' },
  { code: 'CAD', name: 'Canadian dollar', sign: 'C$' },
  { code: 'JPY', name: 'Japanese yen', sign: '¥' },
];
