import { LOOPBACK } from './local-drive';
import { LOGIN, startServerProcess } from './server-process';

const APACHE_MODULES = [
  'mpm_event',
  'auth_basic',
  'authn_core',
  'authn_file',
  'authz_core',
  'authz_user',
  'dir',
  'dav',
  'dav_fs',
];

const loadApacheModule = (name: string) =>
  `LoadModule ${name}_module /usr/lib/apache2/modules/mod_${name}.so`;

export function startApache() {
  return startServerProcess({ command: 'apache2', packages: 'apache2-bin' }, (place) => ({
    // -X keeps it to one process. Otherwise it stops by signalling its whole group, us included.
    args: ['-f', place.configFile, '-X'],
    config: `
      ${APACHE_MODULES.map(loadApacheModule).join('\n')}
      ServerName ${LOOPBACK}
      Listen ${LOOPBACK}:${place.port}
      ServerRoot "${place.home}"
      DocumentRoot "${place.home}"
      DefaultRuntimeDir "${place.home}"
      PidFile apache.pid
      ErrorLog error.log
      DavLockDB locks
      KeepAliveTimeout 300
      <Location />
        AuthType Basic
        AuthName drive
        AuthUserFile "${place.passwordFile}"
        Require valid-user
      </Location>
      <Location /dav>
        Dav On
      </Location>
    `,
  }));
}

export function startNginx() {
  const packages = 'nginx and libnginx-mod-http-dav-ext';
  return startServerProcess({ command: 'nginx', packages }, (place) => ({
    args: ['-c', place.configFile, '-p', place.home, '-e', 'stderr'],
    config: `
      load_module /usr/lib/nginx/modules/ngx_http_dav_ext_module.so;
      daemon off;
      pid nginx.pid;
      events {}
      http {
        access_log off;
        client_body_temp_path uploads;
        proxy_temp_path unused;
        fastcgi_temp_path unused;
        uwsgi_temp_path unused;
        scgi_temp_path unused;
        server {
          listen ${LOOPBACK}:${place.port};
          root "${place.home}";
          auth_basic drive;
          auth_basic_user_file "${place.passwordFile}";
          location /dav/ {
            dav_methods PUT DELETE MKCOL;
            dav_ext_methods PROPFIND OPTIONS;
          }
        }
      }
    `,
  }));
}

export function startRclone() {
  return startServerProcess({ command: 'rclone', packages: 'rclone' }, (place) => ({
    args: [
      'serve',
      'webdav',
      place.folder,
      `--config=${place.configFile}`,
      `--addr=${LOOPBACK}:${place.port}`,
      '--baseurl=/dav',
      `--user=${LOGIN.username}`,
      `--pass=${LOGIN.password}`,
    ],
    config: '',
  }));
}
