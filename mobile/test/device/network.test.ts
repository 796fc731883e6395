import { createNetwork } from '@/device/network';
import type { Connection } from '@/services/system';

type Listener = (state: { type: string }) => void;

const mockPhone = { state: { type: 'NONE', isConnected: false }, listeners: new Set<Listener>() };

jest.mock('expo-network', () => ({
  NetworkStateType: { NONE: 'NONE', WIFI: 'WIFI', ETHERNET: 'ETHERNET' },
  getNetworkStateAsync: async () => mockPhone.state,
  addNetworkStateListener(listener: Listener) {
    mockPhone.listeners.add(listener);
    return { remove: () => mockPhone.listeners.delete(listener) };
  },
}));

function announce(...types: string[]) {
  for (const type of types) mockPhone.listeners.forEach((listener) => listener({ type }));
}

test.each([
  ['Wi-Fi', 'wifi', { type: 'WIFI', isConnected: true }],
  ['a cable', 'wifi', { type: 'ETHERNET', isConnected: true }],
  ['mobile data', 'mobile', { type: 'CELLULAR', isConnected: true }],
  ['mobile data under a VPN on Android', 'mobile', { type: 'VPN', isConnected: true }],
  ['mobile data under a VPN on iOS', 'mobile', { type: 'UNKNOWN', isConnected: true }],
  ['Bluetooth tethering', 'mobile', { type: 'BLUETOOTH', isConnected: true }],
  ['a link that Android cannot name', 'mobile', { type: 'UNKNOWN', isConnected: false }],
  ['flight mode', 'none', { type: 'NONE', isConnected: false }],
])('%s counts as %s', async (_link, connection, state) => {
  mockPhone.state = state;

  expect(await createNetwork().connection()).toBe(connection);
});

test('a state that the phone repeats is reported once', () => {
  const heard: Connection[] = [];
  createNetwork().onChange((connection) => heard.push(connection));

  announce('WIFI', 'WIFI', 'NONE', 'CELLULAR', 'VPN');

  expect(heard).toEqual(['wifi', 'none', 'mobile']);
});

test('a listener that has left hears nothing', () => {
  const heard: Connection[] = [];
  const unsubscribe = createNetwork().onChange((connection) => heard.push(connection));

  unsubscribe();
  announce('WIFI');

  expect(heard).toEqual([]);
});
