import { spawnSync } from 'node:child_process';
import { cpSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { FONT_FILES } from '@paperpeti/mobile/test/support/font-files';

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

/** The browser fetches CanvasKit and its fonts from the folder that Expo serves as it is. */
export function publishCanvasKit(): void {
  const folder = path.join(DEV_ROOT, 'public');
  cpSync(path.dirname(require.resolve('canvaskit-wasm/full')), folder, { recursive: true });
  for (const file of FONT_FILES) cpSync(file, path.join(folder, path.basename(file)));
  const names = FONT_FILES.map((file) => path.basename(file));
  writeFileSync(path.join(folder, 'fonts.json'), JSON.stringify(names));
}
