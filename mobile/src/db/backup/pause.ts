import type { Setback } from '@/domain/backup-status';
import type { Sql } from '@/services/sql';

type Pause = Extract<Setback, { phase: 'paused' }>;

export async function readPause(sql: Sql): Promise<{ pause: Pause; pausedAt: number } | null> {
  const [row] = await sql.all<Pause & { pausedAt: number }>(
    "SELECT 'paused' AS phase, reason, message, paused_at AS pausedAt FROM backup_pause",
  );
  if (!row) return null;
  const { pausedAt, ...pause } = row;
  return { pause, pausedAt };
}

export function clearPause(sql: Sql): Promise<void> {
  return sql.exec('DELETE FROM backup_pause');
}

export async function writePause(sql: Sql, { reason, message }: Pause, now: number): Promise<void> {
  await clearPause(sql);
  await sql.run('INSERT INTO backup_pause VALUES (?, ?, ?)', [reason, message, now]);
}
