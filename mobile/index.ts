import { createAccountsClient } from '@/api/accounts-client';
import { createWebDavDrives } from '@/api/webdav/drives';
import { createApp } from '@/create-app';
import { createDeviceServices, defineBackgroundBackup } from '@/device';
import { createCipher } from '@/device/cipher';
import { registerApp } from '@/register-app';

const device = createDeviceServices();

const app = createApp({
  ...device,
  connectAccounts: (keeper) =>
    createAccountsClient({
      baseUrl: process.env.EXPO_PUBLIC_API_URL,
      keeper,
      cipher: createCipher(),
    }),
  drives: createWebDavDrives({ fetch, clock: device.clock, crypto: device.crypto }),
});

defineBackgroundBackup(app.runBackgroundTask);
registerApp(app);
