import type { BackupStatus } from '@/domain/backup-status';
import { errorMessage, UserError } from '@/domain/errors/user-error';
import type { BackupDependencies } from './dependencies';

export type Gate = ReturnType<typeof createGate>;
type Obstacle = Extract<BackupStatus, { phase: keyof typeof OBSTACLE_MESSAGES }>;

export const OBSTACLE_MESSAGES = {
  off: 'backup_off',
  lapsed: 'needs_premium',
  offline: 'offline',
  waiting_for_wifi: 'needs_wifi',
} as const;

/** Says whether backup may use the network at this moment. */
export function createGate({ settings, premium, network }: BackupDependencies) {
  let isMobileDataAllowed = false;

  async function findObstacle(): Promise<Obstacle | null> {
    const { backupEnabled, wifiOnly } = settings.getState();
    if (!backupEnabled) return { phase: 'off' };
    if (!(await premium.isActive())) return { phase: 'lapsed' };

    const connection = await network.connection();
    if (connection === 'none')
      return { phase: 'offline', message: errorMessage(new UserError('offline')) };
    const mustWait = connection === 'mobile' && wifiOnly && !isMobileDataAllowed;
    return mustWait ? { phase: 'waiting_for_wifi' } : null;
  }

  return {
    findObstacle,
    isOpen: async () => (await findObstacle()) === null,
    allowMobileData(isAllowed: boolean) {
      isMobileDataAllowed = isAllowed;
    },
  };
}
