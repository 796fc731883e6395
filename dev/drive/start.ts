import { mkdir } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { listen } from './local-drive';
import { createDriveServer } from './server';
import { DEV_DRIVE_PORT, DRIVE_LOGIN } from './settings';

const EVERY_INTERFACE = '0.0.0.0';

function ownAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address);
}

async function start() {
  const folder = join(__dirname, '..', '.drive');
  await mkdir(folder, { recursive: true });

  // With no DRIVE_HOST it listens on every interface, so that a phone on the same Wi-Fi can reach it.
  const chosenHost = process.env.DRIVE_HOST;
  await listen(createDriveServer(folder), DEV_DRIVE_PORT, chosenHost ?? EVERY_INTERFACE);

  for (const host of chosenHost ? [chosenHost] : ownAddresses()) {
    console.log(`Drive at http://${host}:${DEV_DRIVE_PORT}/`);
  }
  console.log(`Drive login: ${DRIVE_LOGIN.username} / ${DRIVE_LOGIN.password}`);
  console.log(`Its files are in ${folder}`);
}

start().catch((error: unknown) => {
  console.error('The drive could not start.', error);
  process.exitCode = 1;
});
