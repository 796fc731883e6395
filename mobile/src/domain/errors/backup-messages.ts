import { t } from '@/i18n';
import { formatBytes } from '../numbers';

export const BACKUP_MESSAGES = {
  backup_off: () => t('Turn backup on first.'),
  needs_premium: () => t('Backup needs Premium. Subscribe to back up your documents.'),
  needs_wifi: () => t('Backup is set to Wi-Fi only. Connect to Wi-Fi, or turn that off.'),
  restore_under_way: () => t('A restore is under way. Pause it or let it finish, and try again.'),
  backup_unreadable: () =>
    t(
      'Your drive holds a backup, but its list of documents could not be read. Try again, or use Check backup on the phone that made it.',
    ),
  backup_gone: () =>
    t('The backup is no longer on your drive. Put its folder back, or stop this restore.'),
  target_changed: () =>
    t('The account or its drive has just changed, so nothing was done. Look again.'),
  not_all_deleted: () =>
    t(
      'Your drive would not delete some old files. If this goes on, check that they are not locked and that this user may delete.',
    ),
  image_damaged: () =>
    t('A page is damaged on this phone. Edit the document and photograph that page again.'),
  details_invalid: () =>
    t('One of its details cannot be stored. Edit the document and check its dates.'),
  upload_stalled: () =>
    t('The connection dropped each time that a page was sent. Retry on a better one.'),
  upload_garbled: () =>
    t('A page did not read back from your drive as it was sent. Check the drive, and retry.'),
  newer_backup: () => t('This backup was made by a newer Paperpeti. Update the app to use it.'),
  no_room: ({ bytes }: { bytes: number }) =>
    t('Free {size} on this phone to make room for the restore.', { size: formatBytes(bytes) }),
  no_room_to_save: ({ bytes }: { bytes: number }) =>
    t('Free {size} on this phone to make room for the file.', { size: formatBytes(bytes) }),
  folder_refused: () =>
    t('The file could not be put in that folder. It may be full or read-only, so choose another.'),
  file_unreadable: () =>
    t(
      'That file could not be read. If it is in a cloud app, download it first, and choose it again.',
    ),
  file_foreign: () =>
    t('That file was not saved by Paperpeti. Choose a ZIP file whose name starts with Paperpeti.'),
  file_nested: () =>
    t('That file has your Paperpeti files inside it. Unpack it, and choose them one at a time.'),
  file_encrypted: () =>
    t('That file has a password. Unpack it on a computer, and zip it again without one.'),
  file_damaged: () => t("That file's list of documents is damaged. Try another copy of the file."),
  file_cut: () =>
    t(
      'That file is cut short, as happens when a copy or a download stops part of the way. Get it again to restore the rest.',
    ),
  file_unsafe_path: () =>
    t(
      'Part of that file points outside the file, and was passed over. Someone may have changed it.',
    ),
  file_entry_too_large: () =>
    t('Part of that file would unpack to more than any page can be, and was passed over.'),
  file_entry_damaged: () =>
    t('Part of that file is damaged, or unpacks to more than it should, and was passed over.'),
};
