import type { Unsubscribe } from '@/services/system';
import type { SessionStore } from '@/store/session-store';

/** Signing in or out, or expiry. The first reading of the stored sign-in is no change. */
export function onSignInChange(session: SessionStore, listener: () => void): Unsubscribe {
  return session.subscribe((now, before) => {
    const isChanged = now.status !== before.status || now.email !== before.email;
    if (isChanged && before.status !== 'unknown') listener();
  });
}
