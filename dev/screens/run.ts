import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import express from 'express';
import pLimit from 'p-limit';
import { type Browser, chromium } from 'playwright-core';
import { DEV_ROOT, publishCanvasKit, runExpo } from '../expo/run-expo';
import { writeCameraFeed } from './camera-feed';
import { TOURS } from './tours';
import { createWalker, type Walker } from './walker';
import { USUAL_WALKS, type Walk, WALKS } from './walks';

type Named<Value> = [name: string, value: Value];
type Tour = (walker: Walker) => Promise<void>;

function pick<Value>(all: Record<string, Value>, names: string[]): Named<Value>[] {
  return names.map((name) => {
    const value = all[name];
    if (!value) throw new Error(`"${name}" is not one of ${Object.keys(all).join(', ')}.`);
    return [name, value];
  });
}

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
async function takeTour(
  browser: Browser,
  url: string,
  [walkName, { viewport, fontScale, settings }]: Named<Walk>,
  [name, tour]: Named<Tour>,
) {
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: 2,
    permissions: ['camera'],
    locale: `${settings.language}-IN`,
    colorScheme: settings.theme === 'marigold' ? 'light' : 'dark',
  });
  await context.addInitScript(`
    localStorage.settings ??= '${JSON.stringify(settings)}';
    localStorage.fontScale = ${fontScale};
    // Without a language, Chromium draws some Tamil lines in a font that has only two of its letters.
    addEventListener('DOMContentLoaded', () => (document.documentElement.lang = '${settings.language}'));`);
  // Several copies of the app start at once, which is slow on a busy machine.
  context.setDefaultTimeout(120_000);
  const page = await context.newPage();
  const errors: unknown[] = [];
  page.on('pageerror', (error) => errors.push(error));

  const walker = createWalker(
    page,
    path.join(DEV_ROOT, 'screenshots', walkName),
    name,
    settings.language,
  );
  await page.goto(url);
  await tour(walker).catch(async (error: unknown) => {
    errors.push(error);
    await walker.picture('failure');
  });
  await context.close();

  console.log(`${walkName}, ${name}: ${errors.length === 0 ? 'done' : 'FAILED'}`, ...errors);
  if (errors.length > 0) process.exitCode = 1;
}

async function main() {
  const names = { type: 'string', multiple: true } as const;
  const { values: only } = parseArgs({
    options: { walk: names, theme: names, tour: names },
  });
  // Each theme has a walk of the same name.
  const walks = pick(WALKS, only.walk ?? only.theme ?? USUAL_WALKS);
  const tours = pick<Tour>(TOURS, only.tour ?? Object.keys(TOURS));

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
  // One more than there are cores, since a tour often waits for something to slide.
  const enqueue = pLimit(availableParallelism() + 1);
  await Promise.all(
    tours.flatMap((tour) => walks.map((walk) => enqueue(takeTour, browser, url, walk, tour))),
  );
  await browser.close();
  server.close();
  rmSync(scratch, { recursive: true });
}

void main();
