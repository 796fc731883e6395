// Only the local half of expo-notifications, so any call towards push fails its test.
import { Platform } from 'react-native';

interface Request {
  identifier: string;
  content: { title?: string; body?: string; data?: Record<string, unknown> };
}
type TimedRequest = Request & { trigger: { date: number; channelId: string } };
type Tap = { notification: { request: Request } };
type Handler = { handleNotification(): Promise<{ shouldShowBanner: boolean }> };

interface System {
  permission: { status: string; granted: boolean };
  channels: Map<string, { name: string }>;
  scheduled: Map<string, TimedRequest>;
  tapListeners: Set<(tap: Tap) => void>;
  lastTap: Tap | null;
  handler: Handler | null;
}

const freshSystem = (): System => ({
  permission: { status: 'undetermined', granted: false },
  channels: new Map(),
  scheduled: new Map(),
  tapListeners: new Set(),
  lastTap: null,
  handler: null,
});

export const system = freshSystem();

export function resetSystem() {
  Object.assign(system, freshSystem());
}

export function tapNotification(request: Request) {
  const tap = { notification: { request } };
  system.lastTap = tap;
  system.tapListeners.forEach((listener) => listener(tap));
}

export const PermissionStatus = { GRANTED: 'granted' };
export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const getPermissionsAsync = async () => system.permission;

/** The user agrees whenever the system asks. */
export async function requestPermissionsAsync() {
  const asks = Platform.OS === 'ios' || system.channels.size > 0;
  if (asks) system.permission = { status: 'granted', granted: true };
  return system.permission;
}

export async function setNotificationChannelAsync(id: string, channel: { name: string }) {
  system.channels.set(id, channel);
}

export async function scheduleNotificationAsync(request: TimedRequest) {
  if (request.trigger.date > Date.now()) system.scheduled.set(request.identifier, request);
  else if (Platform.OS === 'ios') throw new Error('time interval must be greater than 0');
}

/** Without their triggers, since iOS gives back a countdown in place of the date. */
export async function getAllScheduledNotificationsAsync(): Promise<Request[]> {
  return [...system.scheduled.values()].map(({ identifier, content }) => ({ identifier, content }));
}

export async function cancelScheduledNotificationAsync(id: string) {
  system.scheduled.delete(id);
}

export function setNotificationHandler(handler: Handler) {
  system.handler = handler;
}

export function addNotificationResponseReceivedListener(listener: (tap: Tap) => void) {
  system.tapListeners.add(listener);
  return { remove: () => system.tapListeners.delete(listener) };
}

export const getLastNotificationResponse = () => system.lastTap;

export function clearLastNotificationResponse() {
  system.lastTap = null;
}
