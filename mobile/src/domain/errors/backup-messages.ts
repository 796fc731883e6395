import { formatBytes } from '../numbers';

export const BACKUP_MESSAGES = {
  backup_off: () => 'Turn backup on first.',
  needs_premium: () => 'Backup needs Premium. Subscribe to back up your documents.',
  needs_wifi: () => 'Backup is set to Wi-Fi only. Connect to Wi-Fi, or turn that off.',
  restore_under_way: () => 'A restore is under way. Pause it or let it finish, and try again.',
  backup_unreadable: () =>
    'Your drive holds a backup, but its list of documents could not be read. Try again, or use Check backup on the phone that made it.',
  backup_gone: () =>
    'The backup is no longer on your drive. Put its folder back, or stop this restore.',
  target_changed: () =>
    'The account or its drive has just changed, so nothing was done. Look again.',
  not_all_deleted: () =>
    'Your drive would not delete some old files. If this goes on, check that they are not locked and that this user may delete.',
  image_damaged: () =>
    'A page is damaged on this phone. Edit the document and photograph that page again.',
  details_invalid: () =>
    'One of its details cannot be stored. Edit the document and check its dates.',
  upload_stalled: () =>
    'The connection dropped each time that a page was sent. Retry on a better one.',
  upload_garbled: () =>
    'A page did not read back from your drive as it was sent. Check the drive, and retry.',
  newer_backup: () => 'This backup was made by a newer Paperpeti. Update the app to use it.',
  no_room: ({ bytes }: { bytes: number }) =>
    `Free ${formatBytes(bytes)} on this phone to make room for the restore.`,
};
