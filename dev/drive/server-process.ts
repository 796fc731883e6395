import { spawn, type ChildProcess } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { chown, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { listen, LOOPBACK, type LocalDrive } from './local-drive';

/** Not ASCII, and with a colon in the password, so that every run proves that such logins work. */
export const LOGIN = { username: 'आशा', password: 'चाबी: £+/?' };

const NOBODY = { uid: 65534, gid: 65534 };
const STARTING_TRIES = 200;

interface Place {
  port: number;
  /** For the server's own files. */
  home: string;
  /** For the drive's files. */
  folder: string;
  configFile: string;
  passwordFile: string;
}

interface Launch {
  args: string[];
  config: string;
}

/** Runs a server from the system's packages as a drive at /dav/, wholly inside a temporary folder. */
export async function startServerProcess(
  program: { command: string; packages: string },
  describeLaunch: (place: Place) => Launch,
): Promise<LocalDrive> {
  // Apache will not serve as root, and nginx's workers would lose their right to the folder.
  const user = process.getuid?.() === 0 ? NOBODY : null;
  const place = await makePlace(user);
  const { args, config } = describeLaunch(place);
  await writeFile(place.configFile, config);

  const env = {
    PATH: `${process.env.PATH}:/usr/sbin`,
    HOME: place.home,
    NODE_ENV: process.env.NODE_ENV,
  };
  const server = spawn(program.command, args, {
    ...user,
    env,
    cwd: place.home,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let log = '';
  server.stderr.on('data', (text) => (log += String(text)));
  server.on('error', (error) => (log += error.message));
  const closed = new Promise((resolve) => server.on('close', resolve));

  async function stop() {
    server.kill();
    await closed;
    await rm(place.home, { recursive: true });
  }

  const address = `http://${LOOPBACK}:${place.port}/dav/`;
  if (await comesUp(server, address))
    return { link: { address, ...LOGIN }, folder: place.folder, stop };
  await stop();
  throw new Error(
    `${program.command} did not start. It needs Debian's ${program.packages}.\n${log}`,
  );
}

async function makePlace(owner: typeof NOBODY | null): Promise<Place> {
  const home = await mkdtemp(join(tmpdir(), 'paperpeti-drive-'));
  const folder = join(home, 'dav');
  const passwordFile = join(home, 'passwords');
  const hash = createHash('sha1').update(LOGIN.password).digest('base64');

  await mkdir(folder);
  await writeFile(passwordFile, `${LOGIN.username}:{SHA}${hash}\n`);
  if (owner) for (const path of [home, folder]) await chown(path, owner.uid, owner.gid);
  return { port: await freePort(), home, folder, passwordFile, configFile: join(home, 'config') };
}

async function freePort(): Promise<number> {
  const server = createServer();
  const port = await listen(server);
  await once(server.close(), 'close');
  return port;
}

async function comesUp(server: ChildProcess, address: string): Promise<boolean> {
  for (let tries = 0; tries < STARTING_TRIES && server.exitCode === null; tries++) {
    const reply = await fetch(address, { method: 'HEAD' }).catch(() => null);
    if (reply) return true;
    await sleep(50);
  }
  return false;
}
