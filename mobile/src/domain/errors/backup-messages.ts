import { formatBytes } from '../numbers';

export const BACKUP_MESSAGES = {
  backup_off: () => 'Turn backup on first.',
  needs_premium: () => 'Backup needs Premium. Subscribe to back up your documents.',
  needs_wifi: () => 'Backup is set to Wi-Fi only. Connect to Wi-Fi, or turn that off.',
  restore_under_way: () => 'A restore is under way. Pause it or let it finish, and try again.',
  backup_unreadable: () =>
    'Your drive holds a backup, but its list of documents could not be read. Try again, or use Check backup on the phone that made it.',
  newer_backup: () => 'This backup was made by a newer Paperpeti. Update the app to use it.',
  no_room: ({ bytes }: { bytes: number }) =>
    `Free ${formatBytes(bytes)} on this phone to make room for the restore.`,
};
