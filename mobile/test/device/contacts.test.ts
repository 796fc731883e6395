import { createContacts } from '@/device/contacts';

type Picked = { id: string; name?: string; company?: string } | Error | null;

const mockPhone: { granted: boolean; picked: Picked } = { granted: true, picked: null };

jest.mock('expo-contacts/legacy', () => ({
  requestPermissionsAsync: async () => ({ granted: mockPhone.granted }),
  async presentContactPickerAsync() {
    if (mockPhone.picked instanceof Error) throw mockPhone.picked;
    return mockPhone.picked;
  },
}));

function pick(picked: Picked, { granted = true } = {}) {
  Object.assign(mockPhone, { picked, granted });
  return createContacts().pick();
}

test.each([
  ['a person', { name: 'Asha Rao' }, 'Asha Rao'],
  ['a shop', { company: 'Sharma Medicals' }, 'Sharma Medicals'],
])('%s is linked by name', async (_who, card, name) => {
  expect(await pick({ id: '7', ...card })).toEqual({ outcome: 'picked', id: '7', name });
});

test('closing the picker links nobody', async () => {
  expect(await pick(null)).toEqual({ outcome: 'cancelled' });
});

test('with permission denied, contacts are unavailable', async () => {
  const choice = await pick({ id: '7', name: 'Asha Rao' }, { granted: false });

  expect(choice).toEqual({ outcome: 'unavailable' });
});

test.each([
  ['a nameless contact on iOS', { id: '7' }],
  ['a nameless contact on Android', { id: '7', name: 'null null' }],
  ['a phone with no contacts app', new Error('No activity found')],
])('%s leaves the name to be typed', async (_case, picked) => {
  expect(await pick(picked)).toEqual({ outcome: 'unavailable' });
});
