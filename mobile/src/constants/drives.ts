export const WHICH_DRIVES =
  'Backup works with Nextcloud, ownCloud, a NAS or any other WebDAV drive. It does not work with Google Drive or iCloud.';

export const WHO_KEEPS_THE_LINK =
  "Our server keeps your drive's address, user name and app password, encrypted, so that a new phone can find your backup. Your documents go straight to the drive, and are as private there as the drive is.";
