export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since 1970. The user can set it to anything. */
  now(): number;
  /** Milliseconds that only ever go up, but may stand still while the phone sleeps. */
  uptime(): number;
}

export interface Crypto {
  /** A lower-case version 4 UUID. */
  randomId(): string;
  /** In lower-case hexadecimal. */
  sha256(bytes: Uint8Array): Promise<string>;
}

/** Only iOS has `inactive`: the app switcher, or a system prompt over the app. */
export type AppPhase = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  phase(): AppPhase;
  onChange(listener: (phase: AppPhase) => void): Unsubscribe;
}

/** `mobile` is any link that is not known to be Wi-Fi or Ethernet, a VPN included. */
export type Connection = 'wifi' | 'mobile' | 'none';

export interface Network {
  connection(): Promise<Connection>;
  onChange(listener: (connection: Connection) => void): Unsubscribe;
}

/** Asks the system to wake the app now and then, so that backup can go on. */
export interface BackgroundSchedule {
  setEnabled(enabled: boolean): Promise<void>;
}

/** Keeps the screen on, since the system stops an app's work soon after it goes dark. */
export interface WakeLock {
  /** The screen stays on while any holder has it. Repeating a call changes nothing. */
  setHeld(holder: string, isHeld: boolean): void;
}
