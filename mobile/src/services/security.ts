export interface Biometrics {
  /** Whether a fingerprint or a face is set up. */
  isEnrolled(): Promise<boolean>;
  /** Whether the phone has any screen lock, a passcode alone included. */
  hasScreenLock(): Promise<boolean>;
  /** Shows the system's prompt, which falls back to the passcode by itself. Never rejects. */
  authenticate(reason: string): Promise<boolean>;
}

/** Keeps the app's content out of the app switcher and screenshots. */
export interface ScreenPrivacy {
  setEnabled(enabled: boolean): Promise<void>;
}
