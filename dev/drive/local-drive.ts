import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import type { DriveLink } from '@/services/accounts';

export const LOOPBACK = '127.0.0.1';

/** A WebDAV server running on this machine. */
export interface LocalDrive {
  link: DriveLink;
  /** Where it keeps its files. */
  folder: string;
  stop: () => Promise<void>;
}

/** Resolves to the port, which is any free one unless one is given. */
export async function listen(server: Server, port = 0, host = LOOPBACK): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}
