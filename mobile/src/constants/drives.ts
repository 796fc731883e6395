import { t } from '@/i18n';

export const whichDrives = () =>
  t(
    'Backup works with Nextcloud, ownCloud, a NAS or any other WebDAV drive. It does not work with Google Drive or iCloud.',
  );

export const whoKeepsTheLink = () =>
  t(
    "This phone locks your drive's address, user name and app password with a key made from your account's password. Our server keeps only the locked copy, so that a new phone can find your backup.",
  );

export const whereDocumentsGo = () =>
  t(
    'Your documents go straight to your own drive, never to our server. Paperpeti does not encrypt them there, so they are as private as the drive is.',
  );
