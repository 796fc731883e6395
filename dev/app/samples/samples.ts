import { type Day, shiftDays } from '@/domain/day';
import type { DocumentForm } from '@/domain/document-form';

export interface Sample extends Partial<Omit<DocumentForm, 'folderId'>> {
  name: string;
  folder?: string;
  /** The heading of the drawn page, which can be in Latin letters only. */
  heading: string;
  pages?: number;
}

/** A household's papers. Every name and number is made up. */
export function sampleLibrary(today: Day): Sample[] {
  const inDays = (days: number) => shiftDays(today, days);
  return [
    {
      name: 'PAN card',
      heading: 'Permanent Account Number',
      type: 'personal',
      referenceNo: 'AAAPZ0000Z',
      folder: 'Family IDs',
      tags: ['tax'],
    },
    {
      name: 'Driving licence',
      heading: 'Driving Licence',
      type: 'personal',
      referenceNo: 'KA00 20070000000',
      secondaryDate: inDays(64),
      folder: 'Family IDs',
      pages: 2,
    },
    {
      name: 'मकान की रजिस्ट्री और स्टाम्प शुल्क की रसीद, उप-पंजीयक कार्यालय जयपुर, दूसरी मंज़िल का फ़्लैट, सभी गवाहों के हस्ताक्षर',
      heading: 'Stamp Duty Receipt',
      amount: '99999999.99',
      primaryDate: inDays(-420),
      party: 'Sub-Registrar, Jaipur',
      folder: 'Home',
      tags: ['tax', 'property'],
    },
    {
      name: 'Washing machine',
      heading: 'Tax Invoice',
      type: 'warranty_invoice',
      amount: '28990',
      primaryDate: inDays(-708),
      secondaryDate: inDays(22),
      orderId: 'OD4471920553',
      folder: 'Home',
      tags: ['appliances'],
    },
    {
      name: 'School fees, second term',
      heading: 'Fee Receipt',
      amount: '42500',
      primaryDate: inDays(-95),
      party: 'Vidya Niketan School',
      tags: ['tax', 'school'],
      note: 'Tuition counts under section 80C.',
    },
    {
      name: 'Hotel in Dubai',
      heading: 'Guest Folio',
      amount: '1240',
      currency: 'AED',
      primaryDate: inDays(-70),
      party: 'Creekside Inn',
      folder: 'Travel',
      tags: ['reimburse'],
    },
    {
      name: 'Blood test report',
      heading: 'Laboratory Report',
      type: 'medical',
      amount: '1850',
      primaryDate: inDays(-33),
      party: 'Arogya Diagnostics',
      folder: 'Medical',
      tags: ['claim'],
      contactName: 'Amma',
      pages: 3,
    },
    {
      name: 'Pressure cooker',
      heading: 'Proof of Delivery',
      type: 'delivery',
      orderId: '402-5518-7730',
      primaryDate: inDays(-19),
      party: 'India Post',
    },
    {
      name: 'Water bill',
      heading: 'Water Supply Bill',
      amount: '486',
      primaryDate: inDays(-17),
      secondaryDate: inDays(-2),
      party: 'City Water Board',
      folder: 'Home',
      tags: ['utilities'],
    },
    {
      name: 'Train to Chennai',
      heading: 'Reservation Slip',
      type: 'ticket',
      primaryDate: inDays(9),
      referenceNo: '4521873690',
      party: 'KSR Bengaluru',
      folder: 'Travel',
    },
    {
      name: 'किराया रसीद',
      heading: 'Rent Receipt',
      amount: '18000',
      primaryDate: inDays(-5),
      folder: 'Home',
      tags: ['tax', 'rent'],
    },
    {
      name: 'Electricity bill',
      heading: 'Electricity Bill',
      amount: '2340.50',
      primaryDate: inDays(-4),
      secondaryDate: inDays(3),
      party: 'City Power Supply',
      folder: 'Home',
      tags: ['utilities'],
      note: 'Meter reading checked against the meter.',
      pages: 2,
    },
  ];
}
