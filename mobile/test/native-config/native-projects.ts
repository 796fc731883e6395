import { execFileSync } from 'node:child_process';
import { copyFileSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { XMLParser } from 'fast-xml-parser';

const MOBILE = resolve(__dirname, '../..');
const EXPO = dirname(require.resolve('expo/package.json'));

/** An XML element: its attributes, and its children by name. */
export type Element = { $: Record<string, string | undefined> } & Partial<
  Record<ElementName, Element[]>
>;

type ElementName =
  | 'manifest'
  | 'application'
  | 'meta-data'
  | 'uses-permission'
  | 'data-extraction-rules'
  | 'cloud-backup'
  | 'device-transfer'
  | 'exclude';

function readXml(path: string): Element {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    attributesGroupName: '$',
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  return parser.parse(readFileSync(path, 'utf8')) as Element;
}

function runExpo(program: 'cli' | 'autolinking', args: string[], cwd: string): string {
  return execFileSync(process.execPath, [join(EXPO, 'bin', program), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Generates both native projects as a release does, in a scratch folder, and reads them. */
export function generateNativeProjects() {
  const root = mkdtempSync(join(tmpdir(), 'paperpeti-'));
  const read = (path: string) => readFileSync(join(root, path), 'utf8');
  const readPlist = (path: string) => read(path).replace(/>\s+</g, '><');

  try {
    // Expo may rewrite these two, so they are copies.
    for (const name of ['app.json', 'package.json'])
      copyFileSync(join(MOBILE, name), join(root, name));
    for (const name of ['assets', 'locales', 'plugins'])
      symlinkSync(join(MOBILE, name), join(root, name), 'junction');
    symlinkSync(dirname(EXPO), join(root, 'node_modules'), 'junction');
    runExpo('cli', ['prebuild', '--no-install'], root);

    return {
      manifest: readXml(join(root, 'android/app/src/main/AndroidManifest.xml')),
      extractionRules: readXml(
        join(root, 'android/app/src/main/res/xml/data_extraction_rules.xml'),
      ),
      gradleProperties: read('android/gradle.properties'),
      infoPlist: readPlist('ios/Paperpeti/Info.plist'),
      entitlements: readPlist('ios/Paperpeti/Paperpeti.entitlements'),
      appDelegate: read('ios/Paperpeti/AppDelegate.swift'),
    };
  } finally {
    rmSync(root, { recursive: true });
  }
}

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
  configuration?: { buildFromSource?: string[] };
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

/** The libraries that Gradle links into the Android app, and whose manifests it merges with ours. */
export function findAndroidLibraries() {
  const ask = (command: string): unknown =>
    JSON.parse(runExpo('autolinking', [command, '--platform', 'android', '--json'], MOBILE));
  const { modules, configuration } = ask('resolve') as ExpoModules;
  const { dependencies } = ask('react-native-config') as ReactNativeModules;

  const libraries = [
    ...modules.flatMap((library) => library.projects),
    ...Object.values(dependencies).map((library) => library.platforms.android),
  ];
  return {
    builtFromSource: configuration?.buildFromSource,
    manifests: libraries
      .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(readXml),
  };
}
