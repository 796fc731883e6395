import { createCloudDrive } from '@/api/webdav/cloud-drive';
import { DriveError } from '@/domain/errors/drive-error';
import type { DriveLink } from '@/services/accounts';
import type { CloudDrive, Drives } from '@/services/cloud-drive';
import type { Network } from '@/services/system';
import type { FakeDrive } from './fake-drive';
import { createFakeCrypto } from './fake-system';

export interface DriveCall {
  method: keyof CloudDrive;
  /** The call's first argument: a file id, a session URL or a manifest's JSON. */
  target?: string;
}

/** May wait, change anything, or throw to make the call fail. */
type Hook = (call: DriveCall) => unknown;

export type FakeDrives = ReturnType<typeof createFakeDrives>;

/** One phone's way to the given drives. With a network, calls fail while it has no connection. */
export function createFakeDrives(drives: FakeDrive[], network?: Pick<Network, 'connection'>) {
  const crypto = createFakeCrypto();
  const hooks = { before: new Set<Hook>(), after: new Set<Hook>() };

  const driveAt = (link: DriveLink) => drives.find((drive) => drive.link.address === link.address);
  const isOffline = async () => (await network?.connection()) === 'none';
  const accepts = (drive: FakeDrive, { username, password }: DriveLink) =>
    username === drive.link.username && password === drive.link.password;

  /** Returns a function that takes the hook away again. */
  const addHook = (when: keyof typeof hooks) => (hook: Hook) => {
    hooks[when].add(hook);
    return () => void hooks[when].delete(hook);
  };

  const open: Drives['open'] = (getLink, signal) => {
    let linked: { drive: FakeDrive; link: DriveLink } | undefined;
    const nextNumber = () => linked?.drive.server.nextNumber() ?? 0;

    const direct = createCloudDrive({
      getLink,
      openFolder(link) {
        const drive = driveAt(link);
        if (!drive) throw new DriveError('offline');
        linked = { drive, link };
        return drive.server.folder;
      },
      clock: { now: nextNumber },
      crypto: { ...crypto, randomId: () => String(nextNumber()) },
    });

    function refusal() {
      if (!linked) return null;
      const { drive, link } = linked;
      return accepts(drive, link) ? drive.server.refusalOfEveryCall() : 'revoked';
    }

    async function attempt<Result>(call: DriveCall, work: () => Promise<Result>) {
      for (const hook of hooks.before) await hook(call);
      if (signal?.aborted) throw new DriveError('aborted');
      if (await isOffline()) throw new DriveError('offline');
      const reason = call.method === 'signIn' ? null : refusal();
      if (reason) throw new DriveError(reason);
      const result = await work();
      for (const hook of hooks.after) await hook(call);
      return result;
    }

    return {
      signIn: () => attempt({ method: 'signIn' }, () => direct.signIn()),
      prepare: () => attempt({ method: 'prepare' }, () => direct.prepare()),
      findManifest: () => attempt({ method: 'findManifest' }, () => direct.findManifest()),
      hasPage: (target, size) =>
        attempt({ method: 'hasPage', target }, () => direct.hasPage(target, size)),
      putManifest: (target) =>
        attempt({ method: 'putManifest', target }, () => direct.putManifest(target)),
      startUpload: (target, size) =>
        attempt({ method: 'startUpload', target }, () => direct.startUpload(target, size)),
      queryOffset: (target) =>
        attempt({ method: 'queryOffset', target }, () => direct.queryOffset(target)),
      putChunk: (target, offset, bytes) =>
        attempt({ method: 'putChunk', target }, () => direct.putChunk(target, offset, bytes)),
      download: (target, download) =>
        attempt({ method: 'download', target }, () => direct.download(target, download)),
      delete: (target) => attempt({ method: 'delete', target }, () => direct.delete(target)),
    };
  };

  const check: Drives['check'] = async (link) => {
    const drive = driveAt(link);
    if (!drive || (await isOffline())) throw new DriveError('unreachable');
    if (!accepts(drive, link)) throw new DriveError('wrong_login');
    return link;
  };

  return {
    open,
    check,
    beforeCall: addHook('before'),
    /** Runs once the drive has done the work, so a hook that throws loses only the reply. */
    afterCall: addHook('after'),
    loseNextReply(method: keyof CloudDrive) {
      const removeHook = addHook('after')((call) => {
        if (call.method !== method) return;
        removeHook();
        throw new DriveError('offline');
      });
    },
  };
}
