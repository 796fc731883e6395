import { createStore } from 'zustand/vanilla';
import { UserError } from '@/domain/errors/user-error';
import { t } from '@/i18n';
import type { Biometrics } from '@/services/security';
import type { AppPhase, Clock, Lifecycle, Unsubscribe } from '@/services/system';
import type { SettingsStore } from './settings-store';

const LOCK_AFTER_MS = 60_000;
const TIME_TO_DRAW_MS = 100;
const TIME_TO_PAUSE_MS = 2000;

/** Both matter only while the lock is turned on. */
interface LockState {
  locked: boolean;
  /** The app is not in front, and what it shows may end up in the app switcher. */
  away: boolean;
}

interface Dependencies {
  biometrics: Biometrics;
  lifecycle: Lifecycle;
  clock: Clock;
  settings: SettingsStore;
  warn: (message: string) => void;
}

export type LockStore = ReturnType<typeof createLockStore>;

export function createLockStore({ biometrics, lifecycle, clock, settings, warn }: Dependencies) {
  const { setState, ...store } = createStore<LockState>(() => ({ locked: true, away: false }));
  const thisMoment = () => ({ now: clock.now(), uptime: clock.uptime() });
  let left: ReturnType<typeof thisMoment> | null = null;
  let prompt: Promise<boolean> | null = null;
  // The prompt itself takes the app out of the front, so asking on every return would never end.
  let promptOnReturn = true;

  /** The clock can be set back and uptime stops in sleep, so neither is trusted alone. */
  function wasAwayTooLong(): boolean {
    if (!left) return false;
    const byClock = clock.now() - left.now;
    return byClock < 0 || Math.max(byClock, clock.uptime() - left.uptime) >= LOCK_AFTER_MS;
  }

  async function askSystem(reason: string): Promise<boolean> {
    if (await biometrics.hasScreenLock()) return biometrics.authenticate(reason);
    // No prompt can succeed now, and only someone who knew the passcode could have removed it.
    warn(t('This phone has no screen lock. Set one to protect your papers again.'));
    return true;
  }

  async function confirmOwner(reason: string): Promise<boolean> {
    prompt ??= askSystem(reason).finally(() => (prompt = null));
    if (!(await prompt)) return false;
    // Time spent at the system's passcode screen is not time away.
    left &&= thisMoment();
    setState({ locked: false });
    return true;
  }

  const unlock = () => confirmOwner(t('Unlock Paperpeti'));

  function enter(phase: AppPhase) {
    if (phase === 'background') left ??= thisMoment();
    if (phase !== 'active') return setState({ away: true });

    if (wasAwayTooLong()) {
      setState({ locked: true });
      promptOnReturn = true;
    }
    left = null;
    setState({ away: false });
    if (promptOnReturn && settings.getState().lockEnabled) void unlock();
    promptOnReturn = false;
  }

  async function untilInSight(): Promise<void> {
    const isInSight = ({ locked, away }: LockState) => !locked && !away;
    if (isInSight(store.getState())) return;
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe((state) => {
        if (!isInSight(state)) return;
        unsubscribe();
        resolve();
      });
    });
  }

  const uncoverIfInFront = () => setState({ away: lifecycle.phase() !== 'active' });

  return {
    ...store,
    unlock,
    confirmOwner,

    /**
     * Covers the app, and then opens one of the system's pickers or share sheets. Those can leave
     * half of the app in sight, and Android draws no cover once it has paused the app for one.
     */
    async behindCover<Result>(open: () => Promise<Result>): Promise<Result> {
      if (!settings.getState().lockEnabled) return open();
      // A large file can be ready only after the app has locked, and its sheet would lie over the lock.
      await untilInSight();
      setState({ away: true });
      await new Promise((resolve) => setTimeout(resolve, TIME_TO_DRAW_MS));
      // On iOS the app stays in front, and a picker may answer long after it has closed, or never.
      const timer = setTimeout(uncoverIfInFront, TIME_TO_PAUSE_MS);
      try {
        return await open();
      } finally {
        clearTimeout(timer);
        uncoverIfInFront();
      }
    },

    /** Call it once the settings are loaded. */
    start(): Unsubscribe {
      enter(lifecycle.phase());
      const stopListening = lifecycle.onChange(enter);
      // Android can close the screens and keep the process. Opening them again is a cold start.
      return () => {
        stopListening();
        promptOnReturn = true;
        setState({ locked: true });
      };
    },

    /** Changes nothing when the prompt is cancelled or fails. */
    async setEnabled(lockEnabled: boolean): Promise<void> {
      if (lockEnabled && !(await biometrics.isEnrolled())) {
        throw new UserError('no_biometrics');
      }
      if (await confirmOwner(lockEnabled ? t('Turn on app lock') : t('Turn off app lock'))) {
        await settings.update({ lockEnabled });
      }
    },
  };
}
