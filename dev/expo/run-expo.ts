import { spawnSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';

export const DEV_ROOT = path.join(__dirname, '..');

/**
 * Runs Expo's command line, and fails if it does. It needs no internet unless `EXPO_OFFLINE=0` is
 * set, which Expo Go on an iPhone requires.
 */
export function runExpo(project: string, args: string[]): void {
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: project,
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** The browser fetches CanvasKit from the folder that Expo serves as it is. */
export function publishCanvasKit(): void {
  cpSync(path.dirname(require.resolve('canvaskit-wasm/full')), path.join(DEV_ROOT, 'public'), {
    recursive: true,
  });
}
