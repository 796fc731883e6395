import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { hasCode } from '@/domain/errors/user-error';
import type { Accounts, DriveLink } from '@/services/accounts';
import { useApp } from './use-app';

/** Null when none is linked. The drive's password stays out of the screens. */
export type LinkedDrive = Omit<DriveLink, 'password'> | 'unreadable' | null;

const LINK_QUERY = ['online', 'driveLink'];

const withoutPassword = (link: DriveLink | null) =>
  link && { address: link.address, username: link.username };

async function findLinkedDrive(accounts: Accounts): Promise<LinkedDrive> {
  try {
    return withoutPassword(await accounts.getDriveLink());
  } catch (error) {
    // Not a failure to retry: only linking again mends it.
    if (hasCode(error, 'link_unreadable')) return 'unreadable';
    throw error;
  }
}

export function useSignIn() {
  const { session } = useApp();
  const status = useStore(session, (state) => state.status);
  const email = useStore(session, (state) => state.email);
  return { status, email, signedIn: status === 'signed_in' };
}

export function useLinkedDrive() {
  const { accounts } = useApp();
  const { email, signedIn } = useSignIn();
  return useQuery({
    queryKey: [...LINK_QUERY, email],
    queryFn: () => findLinkedDrive(accounts),
    enabled: signedIn,
    // Read again after each sign-in, since a password reset drops the link.
    staleTime: 0,
  });
}

/** Returns a function to call once the drive link has been set or removed. */
export function useReportLinkChange(): (link: DriveLink | null) => void {
  const { backup, restorer, queryClient } = useApp();
  return (link) => {
    queryClient.setQueriesData({ queryKey: LINK_QUERY }, withoutPassword(link));
    void backup.linkChanged();
    if (link && restorer.state.getState().phase === 'interrupted') void restorer.restore();
  };
}
