// The newer picker gives only an id, whose name iOS withholds when access is limited.
import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import type { ContactChoice, Contacts } from '@/services/contacts';

const UNAVAILABLE: ContactChoice = { outcome: 'unavailable' };

/** Android joins a missing first name to a missing last name. */
const NAMELESS = 'null null' as const;

async function pickContact(): Promise<ContactChoice> {
  const { granted } = await requestPermissionsAsync();
  if (!granted) return UNAVAILABLE;
  const contact = await presentContactPickerAsync();
  if (!contact) return { outcome: 'cancelled' };
  const name = [contact.name, contact.company].find((text) => text?.trim() && text !== NAMELESS);
  return name ? { outcome: 'picked', id: contact.id, name: name.trim() } : UNAVAILABLE;
}

export function createContacts(): Contacts {
  return { pick: () => pickContact().catch(() => UNAVAILABLE) };
}
