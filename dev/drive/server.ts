import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { v2 as webdav } from 'webdav-server';
import { listen, LOOPBACK, type LocalDrive } from './local-drive';
import { DRIVE_LOGIN } from './settings';

const FOR_THE_BROWSER_PREVIEW = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, PUT, DELETE, MKCOL, PROPFIND',
  'Access-Control-Allow-Headers': 'Authorization, Cache-Control, Content-Type, Depth, Range',
  'Access-Control-Expose-Headers': 'Content-Range',
};

/** Serves a folder over WebDAV, once it is told to listen. */
export function createDriveServer(folder: string) {
  const users = new webdav.SimpleUserManager();
  users.addUser(DRIVE_LOGIN.username, DRIVE_LOGIN.password);
  const drive: { executeRequest: RequestListener } = new webdav.WebDAVServer({
    requireAuthentification: true,
    httpAuthentication: new webdav.HTTPBasicAuthentication(users),
    rootFileSystem: new webdav.PhysicalFileSystem(folder),
    headers: FOR_THE_BROWSER_PREVIEW,
  });

  return createServer({ keepAliveTimeout: 300_000 }, (request, response) => {
    // A browser's preflight carries no login.
    if (request.method === 'OPTIONS') response.writeHead(204, FOR_THE_BROWSER_PREVIEW).end();
    else drive.executeRequest(request, response);
  });
}

/** An empty drive on a free loopback port. Stopping it deletes its files. */
export async function startDrive(): Promise<LocalDrive> {
  const folder = await mkdtemp(join(tmpdir(), 'paperpeti-drive-'));
  const server = createDriveServer(folder);
  const port = await listen(server);

  return {
    link: { address: `http://${LOOPBACK}:${port}/`, ...DRIVE_LOGIN },
    folder,
    async stop() {
      server.close().closeAllConnections();
      await rm(folder, { recursive: true, maxRetries: 3 });
    },
  };
}
