import { findAndroidLibraries, generateNativeProjects, type Element } from './native-projects';

const app = generateNativeProjects();

describe('Android', () => {
  const libraries = findAndroidLibraries();
  const application = app.manifest.manifest?.[0]?.application?.[0];
  const metaData = (name: string) =>
    application?.['meta-data']?.find((item) => item.$['android:name'] === name)?.$;

  const permissionsIn = (file: Element) => file.manifest?.[0]?.['uses-permission'] ?? [];
  const nameOf = (permission: Element) =>
    permission.$['android:name']?.replace(/^android\.permission\./, '');
  const blocked = permissionsIn(app.manifest)
    .filter((permission) => permission.$['tools:node'] === 'remove')
    .map(nameOf);

  test("Google's backup is off", () => {
    expect(application?.$['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'] as const)('a %s takes nothing', (route) => {
    const excluded = app.extractionRules['data-extraction-rules']?.[0]?.[route]?.[0]?.exclude;

    expect(application?.$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
    expect(excluded?.map((rule) => rule.$)).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
        domain,
        path: '.',
      })),
    );
  });

  test('the app and its libraries are left with only the permissions that it uses', () => {
    const asked = [app.manifest, ...libraries.manifests].flatMap(permissionsIn).map(nameOf);

    expect([...new Set(asked)].filter((name) => !blocked.includes(name)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      // Without this one, expo-screen-capture crashes the app at launch from Android 14.
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CONTACTS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  // These come with libraries that only Gradle downloads, so the test above cannot see them.
  test.each([
    ['receive push messages', 'com.google.android.c2dm.permission.RECEIVE'],
    [
      'learn which advert led to it',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
    ['run a foreground service', 'FOREGROUND_SERVICE'],
    ['read launcher badges', 'READ_APP_BADGE'],
  ])('the app may not %s', (_ability, permission) => {
    expect(blocked).toContain(permission);
  });

  test('the camera is built without ML Kit', () => {
    expect(app.gradleProperties).toContain('expo.camera.barcode-scanner-enabled=false');
    expect(libraries.builtFromSource).toContain('expo-camera');
  });

  test('Google Play is not asked to download ML Kit', () => {
    expect(metaData('com.google.mlkit.vision.DEPENDENCIES')?.['tools:node']).toBe('remove');
  });

  test.each([
    'firebase_messaging_auto_init_enabled',
    'firebase_analytics_collection_enabled',
    'firebase_data_collection_default_enabled',
    'expo.modules.updates.ENABLED',
  ])('nothing calls home at launch: %s is off', (name) => {
    expect(metaData(name)?.['android:value']).toBe('false');
  });

  test('only HTTPS is allowed', () => {
    expect(application?.$['android:usesCleartextTraffic']).toBe('false');
  });
});

describe('iOS', () => {
  const reasons = [...app.infoPlist.matchAll(/<key>NS(\w+)UsageDescription<\/key><string>(.*?)</g)];
  const beforeJavaScript = /didFinishLaunching.*ExpoReactNativeFactory\(/s.exec(
    app.appDelegate,
  )?.[0];

  test('the app has a scene, without which iOS 27 stops it at launch', () => {
    expect(app.infoPlist).toContain(
      '<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>',
    );
  });

  test('the app delegate leaves starting React Native to that scene', () => {
    expect(app.appDelegate).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
    expect(app.appDelegate).not.toContain('startReactNative');
  });

  test('no request is ever kept in the URL cache', () => {
    expect(beforeJavaScript).toContain(
      'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0',
    );
  });

  test('the database and pages are kept out of iCloud before any JavaScript runs', () => {
    expect(beforeJavaScript).toMatch(/\["SQLite","pages"\] {[^}]*isExcludedFromBackup = true/);
  });

  test('the app can ask only for what it uses', () => {
    expect(reasons.map(([, subject]) => subject).sort()).toEqual([
      'Camera',
      'Contacts',
      'FaceID',
      // For a drive at home, such as a NAS.
      'LocalNetwork',
      'PhotoLibrary',
    ]);
  });

  test("every request gives our own reason, and not a library's", () => {
    expect(reasons.filter(([, , words]) => !words?.startsWith('Paperpeti '))).toEqual([]);
  });

  test('the app has no entitlement, so neither push nor iCloud', () => {
    expect(app.entitlements).toContain('<plist version="1.0"><dict/></plist>');
  });

  test.each(['UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace'])(
    'pages do not show in the Files app through %s',
    (key) => {
      expect(app.infoPlist).not.toContain(key);
    },
  );

  test('only HTTPS is allowed, on the local network too', () => {
    expect(app.infoPlist).toContain(
      '<key>NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><false/></dict>',
    );
  });

  test('backup may go on in the background', () => {
    expect(app.infoPlist).toContain('<string>processing</string>');
    expect(app.infoPlist).toContain('<string>com.expo.modules.backgroundtask.processing</string>');
  });
});
