export type ContactChoice =
  | { outcome: 'picked'; id: string; name: string }
  | { outcome: 'cancelled' }
  /** Permission was denied, or the contact has no name that the app can read. */
  | { outcome: 'unavailable' };

export interface Contacts {
  pick(): Promise<ContactChoice>;
}
