import type { Unsubscribe } from './system';

export interface LocalNotification {
  id: string;
  documentId: string;
  /** Milliseconds since 1970. */
  at: number;
  title: string;
  body: string;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  listScheduled(): Promise<LocalNotification[]>;
  /** Replaces a scheduled notification that has the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Takes those already shown out of the notification tray. */
  dismissShown(): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  onTap(listener: (documentId: string) => void): Unsubscribe;
}
