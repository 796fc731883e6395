import { createFakeBackgroundSchedule } from '@paperpeti/mobile/test/fakes/fake-system';
import { Skia } from '@shopify/react-native-skia';
import Constants from 'expo-constants';
import { createAccountsClient } from '@/api/accounts-client';
import { createWebDavDrives } from '@/api/webdav/drives';
import { createDeviceServices } from '@/device';
import { createCipher } from '@/device/cipher';
import { createNotifications } from '@/device/notifications';
import { DEV_API_PORT } from '../api/settings';
import { createRig, type Rig } from './rig';

export function createPhoneRig(): Rig {
  const device = createDeviceServices();
  // On a phone, localhost is the phone. The API runs on the machine that served the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);

  return createRig(
    {
      ...device,
      // Expo Go has no background tasks.
      backgroundSchedule: createFakeBackgroundSchedule(),
      // On Android it cannot make a notification channel either.
      notifications: createNotifications({ ownChannel: false }),
      connectAccounts: (keeper) =>
        createAccountsClient({
          baseUrl: `http://${hostname}:${DEV_API_PORT}`,
          keeper,
          cipher: createCipher(),
        }),
      drives: createWebDavDrives({ ...device, fetch, allowHttp: true }),
    },
    Skia,
  );
}
