import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { TOKEN_SECRET } from './test-server';

export const ENVIRONMENT = {
  DATABASE_URL: 'postgres://paperpeti@db.invalid/paperpeti',
  TOKEN_SECRET,
  SMTP_URL: 'smtps://mail.invalid',
  MAIL_FROM: 'Paperpeti <codes@example.com>',
};

/** Runs the release entry point on a loopback port, and waits for its first log line. */
export async function spawnServer(databaseUrl: string, settings: Record<string, string> = {}) {
  const local = { DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0' };
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, ...ENVIRONMENT, ...local, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'close').then(() => child.exitCode);
  const log = createInterface(child.stdout);
  const firstLine = String(await Promise.race([once(log, 'line'), once(log, 'close')]));
  const { port } = JSON.parse(firstLine) as { port?: number };

  return {
    url: `http://127.0.0.1:${port}`,
    firstLine,
    exitCode,
    stop: () => {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
