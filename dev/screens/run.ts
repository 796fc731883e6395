import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import express from 'express';
import { type Browser, chromium } from 'playwright-core';
import { DEV_ROOT, publishCanvasKit, runExpo } from '../expo/run-expo';
import { writeCameraFeed } from './camera-feed';
import { TOURS } from './tours';
import { createWalker, type Walker } from './walker';

const VARIANTS = [
  { theme: 'marigold', viewport: { width: 390, height: 844 } },
  { theme: 'brass', viewport: { width: 390, height: 844 } },
  { theme: 'jamun', viewport: { width: 320, height: 640 } },
];

function findChromium(): string {
  const folders = process.env.PATH?.split(path.delimiter) ?? [];
  const onPath = folders.flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

/** Each tour starts from a fresh install. Any error that the app throws on the way fails it. */
async function walk(
  browser: Browser,
  url: string,
  { theme, viewport }: (typeof VARIANTS)[number],
  name: string,
  tour: (walker: Walker) => Promise<void>,
) {
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: 2,
    permissions: ['camera'],
    colorScheme: theme === 'marigold' ? 'light' : 'dark',
  });
  await context.addInitScript(`localStorage.settings ??= '{"theme":"${theme}"}'`);
  const page = await context.newPage();
  const errors: unknown[] = [];
  page.on('pageerror', (error) => errors.push(error));

  const walker = createWalker(page, path.join(DEV_ROOT, 'screenshots', theme), name);
  await page.goto(url);
  await tour(walker).catch(async (error: unknown) => {
    errors.push(error);
    await walker.picture('failure');
  });
  await context.close();

  console.log(`${theme}, ${name}: ${errors.length === 0 ? 'done' : 'FAILED'}`, ...errors);
  if (errors.length > 0) process.exitCode = 1;
}

async function main() {
  const { values: only } = parseArgs({
    options: { theme: { type: 'string' }, tour: { type: 'string' } },
  });
  const executablePath = findChromium();
  const scratch = mkdtempSync(path.join(tmpdir(), 'paperpeti-screens-'));
  const feed = path.join(scratch, 'camera.mjpeg');
  await writeCameraFeed(feed);
  rmSync(path.join(DEV_ROOT, 'screenshots'), { recursive: true, force: true });

  publishCanvasKit();
  runExpo(DEV_ROOT, ['export', '--platform', 'web']);
  const server = express()
    .use(express.static(path.join(DEV_ROOT, 'dist')))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;

  const browser = await chromium.launch({
    executablePath,
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${feed}`],
  });
  for (const variant of VARIANTS.filter(({ theme }) => theme === (only.theme ?? theme))) {
    for (const [name, tour] of Object.entries(TOURS)) {
      if (name === (only.tour ?? name)) await walk(browser, url, variant, name, tour);
    }
  }
  await browser.close();
  server.close();
  rmSync(scratch, { recursive: true });
}

void main();
