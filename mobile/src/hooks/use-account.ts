import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { DriveLink } from '@/services/accounts';
import { useApp } from './use-app';

const DRIVE_LINK_KEY = ['online', 'drive link'];

const withoutPassword = (link: DriveLink | null) =>
  link && { address: link.address, username: link.username };

export function useSignIn() {
  const { session } = useApp();
  const status = useStore(session, (state) => state.status);
  const email = useStore(session, (state) => state.email);
  return { status, email, signedIn: status === 'signed_in' };
}

/** Where the linked drive is, or null if none is linked. Its password stays out of the screens. */
export function useLinkedDrive() {
  const { accounts } = useApp();
  const { email } = useSignIn();
  return useQuery({
    queryKey: [...DRIVE_LINK_KEY, email],
    queryFn: () => accounts.getDriveLink().then(withoutPassword),
  });
}

/** Returns a function to call once the drive link has been set or removed. */
export function useReportLinkChange(): (link: DriveLink | null) => void {
  const { backup, restorer, queryClient } = useApp();
  return (link) => {
    queryClient.setQueriesData({ queryKey: DRIVE_LINK_KEY }, withoutPassword(link));
    void backup.linkChanged();
    if (link && restorer.state.getState().phase === 'interrupted') void restorer.restore();
  };
}
