import type { ContactChoice, Contacts } from '@/services/contacts';

export function createFakeContacts() {
  let choice: ContactChoice = { outcome: 'picked', id: 'contact-1', name: 'Amma' };
  const contacts: Contacts = { pick: async () => choice };
  return {
    ...contacts,
    deny() {
      choice = { outcome: 'unavailable' };
    },
  };
}
