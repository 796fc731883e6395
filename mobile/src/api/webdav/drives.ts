import { AccountError } from '@/domain/errors/account-error';
import { DriveError } from '@/domain/errors/drive-error';
import { hasCode } from '@/domain/errors/user-error';
import { driveLinkSchema } from '@/domain/link-form';
import type { DriveLink } from '@/services/accounts';
import type { Drives } from '@/services/cloud-drive';
import type { Clock, Crypto } from '@/services/system';
import { createCloudDrive } from './cloud-drive';
import { findWebDavAddress } from './find-address';
import { createSender, type Fetch } from './http';
import { createWebDavFolder } from './webdav-folder';

interface Dependencies {
  fetch: Fetch;
  clock: Pick<Clock, 'now'>;
  crypto: Crypto;
  /** For a drive on a developer's own machine. */
  allowHttp?: boolean;
}

export function createWebDavDrives({ fetch, clock, crypto, allowHttp }: Dependencies): Drives {
  const schema = driveLinkSchema({ allowHttp });

  function validated(link: DriveLink): DriveLink {
    const result = schema.safeParse(link);
    if (!result.success) throw new DriveError('invalid_link');
    return result.data;
  }

  async function locate(link: DriveLink): Promise<DriveLink> {
    return { ...link, address: await findWebDavAddress(createSender(fetch, link), link.address) };
  }

  return {
    open(getLink, signal) {
      const openFolder = (stored: DriveLink) => {
        const link = validated(stored);
        return createWebDavFolder(createSender(fetch, link, signal), link.address);
      };
      return createCloudDrive({ getLink, openFolder, clock, crypto });
    },

    async check(typed) {
      const { data: link, error } = schema.safeParse(typed);
      if (error) throw new AccountError('invalid_input', { rule: error.issues[0]?.message });

      return locate(link).catch((failure: unknown) => {
        // A space at either end can be part of the password, or have come along with a paste.
        const password = link.password.trim();
        if (password === link.password || !hasCode(failure, 'wrong_login')) throw failure;
        return locate({ ...link, password });
      });
    },
  };
}
