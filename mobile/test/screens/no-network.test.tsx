import { createAccountsClient } from '@/api/accounts-client';
import { createWebDavDrives } from '@/api/webdav/drives';
import axios from 'axios';
import { createPhoneWithBackup, reboot } from '../support/test-phone';
import { capturePage, leaveFor, open, tap, type } from '../support/user';

/** Signed in with a drive linked, but backup off; on the real clients, over a network that only takes notes. */
async function openWatched() {
  const requests: unknown[] = [];
  function refuse(request: unknown) {
    requests.push(request);
    return Promise.reject(new Error('Network request failed'));
  }
  axios.defaults.adapter = refuse;
  globalThis.fetch = refuse;

  const before = await createPhoneWithBackup();
  await before.app.backup.turnOff();
  const phone = reboot(before, {
    connectAccounts: (keeper) =>
      createAccountsClient({
        baseUrl: 'https://api.example.com',
        keeper,
        cipher: { seal: refuse, open: refuse },
      }),
    drives: { ...before.drives, ...createWebDavDrives({ ...before, fetch: refuse }) },
  });
  return { phone: await open(phone), requests };
}

test('capturing, searching and exporting make no network call', async () => {
  const { phone, requests } = await openWatched();

  await capturePage();
  await type('Name', 'Rent');
  await tap('Save');
  await tap('Back');
  await tap('Search', 'tab');
  await type('Search documents', 'rent');
  await tap('Export');
  await tap('Export 1 document');
  await leaveFor(phone, 120);

  expect(phone.sharing.shared).toHaveLength(1);
  expect(requests).toEqual([]);
});

test('opening the Account screen does make one', async () => {
  const { requests } = await openWatched();
  await tap('Settings', 'tab');

  await tap(/Account and drive/);

  expect(requests).toHaveLength(1);
});
