export const DRIVE_MESSAGES = {
  aborted: () => 'The transfer was stopped.',
  full: () => 'Your drive is full. Delete other files from it or empty its bin, and try again.',
  refused: () =>
    'Your drive refused to store a file. It may be full: free some space and try again.',
  read_only: () =>
    'Your drive does not let this user make changes. Allow writing, or link it again.',
  forbidden: () =>
    'Your drive does not let this user in. Check its address and what the user may open.',
  revoked: () => 'Your drive no longer accepts its app password. Link your drive again.',
  expired: () => 'Your sign-in has expired. Sign in again.',
  not_linked: () => 'No drive is linked to this account. Link your drive first.',
  invalid_link: () => 'That drive link cannot be used. Link your drive again.',
  /** The linked address now leads to nothing. */
  moved: () => 'Your drive is no longer at its address. Try again later, or link your drive again.',
  missing: () => 'A file is missing from your drive.',
  file_too_large: () =>
    'Your drive refused a file as too large. Raise its upload limit and try again.',
  rate_limited: () =>
    'Your drive has asked Paperpeti to wait a while. It will be asked again after that.',
  drive_silent: () =>
    'Your drive is not answering, though this phone is online. Check that it is switched on, and that its certificate has not expired.',
  server_silent: () =>
    "Paperpeti's server is not answering. Check that this connection reaches the internet.",
  busy: () => 'Your drive is busy. Try again in a little while.',
  unexpected: () =>
    'Your drive did not answer as expected. If this Wi-Fi has a login page, log in and try again.',

  // Only checking a new link gives these.
  unreachable: () =>
    'That address could not be reached. Check its spelling, your connection, and that the drive has a valid certificate.',
  wrong_login: () => 'The drive did not accept that user name and app password.',
  unsupported_login: () =>
    'The drive does not offer Basic sign-in. Turn that on in its WebDAV settings.',
  not_webdav: () =>
    "No WebDAV drive answers there. Copy the WebDAV address from your drive's settings.",
  redirected: () =>
    "That address leads on to another site. Copy the WebDAV address from your drive's settings.",
};
