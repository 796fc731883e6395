export const DEV_DRIVE_PORT = 4001;

// webdav-server refuses any login whose base64 holds a "/" or a "+". This one's holds neither.
export const DRIVE_LOGIN = { username: 'asha', password: 'drive-password' };
