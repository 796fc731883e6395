import { t } from '@/i18n';

export const DRIVE_MESSAGES = {
  aborted: () => t('The transfer was stopped.'),
  full: () => t('Your drive is full. Delete other files from it or empty its bin, and try again.'),
  refused: () =>
    t('Your drive refused to store a file. It may be full: free some space and try again.'),
  read_only: () =>
    t('Your drive does not let this user make changes. Allow writing, or link it again.'),
  forbidden: () =>
    t('Your drive does not let this user in. Check its address and what the user may open.'),
  revoked: () => t('Your drive no longer accepts its app password. Link your drive again.'),
  expired: () => t('Your sign-in has expired. Sign in again.'),
  not_linked: () => t('No drive is linked to this account. Link your drive first.'),
  invalid_link: () => t('That drive link cannot be used. Link your drive again.'),
  /** The linked address now leads to nothing. */
  moved: () =>
    t('Your drive is no longer at its address. Try again later, or link your drive again.'),
  missing: () => t('A file is missing from your drive.'),
  file_too_large: () =>
    t('Your drive refused a file as too large. Raise its upload limit and try again.'),
  rate_limited: () =>
    t('Your drive has asked Paperpeti to wait a while. It will be asked again after that.'),
  drive_silent: () =>
    t(
      'Your drive is not answering, though this phone is online. Check that it is switched on, and that its certificate has not expired.',
    ),
  server_silent: () =>
    t("Paperpeti's server is not answering. Check that this connection reaches the internet."),
  busy: () => t('Your drive is busy. Try again in a little while.'),
  unexpected: () =>
    t(
      'Your drive did not answer as expected. If this Wi-Fi has a login page, log in and try again.',
    ),

  // Only checking a new link gives these.
  unreachable: () =>
    t(
      'That address could not be reached. Check its spelling, your connection, and that the drive has a valid certificate.',
    ),
  wrong_login: () => t('The drive did not accept that user name and app password.'),
  unsupported_login: () =>
    t('The drive does not offer Basic sign-in. Turn that on in its WebDAV settings.'),
  not_webdav: () =>
    t("No WebDAV drive answers there. Copy the WebDAV address from your drive's settings."),
  redirected: () =>
    t("That address leads on to another site. Copy the WebDAV address from your drive's settings."),
};
