import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.join(__dirname, '../..');
const LICENCE_FILE = /^(licen[cs]e|copying|notice)([.-].*)?$/i;
const PACKAGE_FOLDER = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

interface Notice {
  name: string;
  licence: string;
  /** Hermes stores equal strings once, so the paragraphs that licences share cost nothing. */
  paragraphs: string[];
}

interface PackageJson {
  name: string;
  license?: string;
  author?: string | { name: string };
  dependencies: Record<string, string>;
}

const read = (...parts: string[]) => readFileSync(path.join(ROOT, ...parts), 'utf8');
const readPackage = (folder: string) => JSON.parse(read(folder, 'package.json')) as PackageJson;

/** Undoes the file's own line breaks, which a phone's narrow screen would break again. */
function paragraphsOf(...file: string[]): string[] {
  return read(...file)
    .replace(/^\/\//gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean);
}

function mitLicence(holder: string): string[] {
  const terms = paragraphsOf('node_modules/react/LICENSE').slice(-3);
  return [`Copyright (c) ${holder}`, ...terms];
}

function noticeOf(folder: string): Notice {
  const { name, license: licence, author = `the authors of ${name}` } = readPackage(folder);
  const paragraphs = readdirSync(path.join(ROOT, folder))
    .filter((file) => LICENCE_FILE.test(file))
    .sort()
    .flatMap((file) => paragraphsOf(folder, file));

  if (licence && paragraphs.length > 0) return { name, licence, paragraphs };
  if (licence !== 'MIT') throw new Error(`${name} does not come with its licence.`);
  return {
    name,
    licence,
    paragraphs: mitLicence(typeof author === 'string' ? author : author.name),
  };
}

/** What our packages carry under a licence other than their own. */
function carriedNotices(): Notice[] {
  const inter = paragraphsOf('node_modules/@expo-google-fonts/inter/LICENSE_FONT');
  const skia = paragraphsOf('node_modules/canvaskit-wasm/LICENSE');
  return [
    { name: 'Inter', licence: 'OFL-1.1', paragraphs: inter },
    {
      name: 'Ionicons',
      licence: 'MIT',
      paragraphs: mitLicence('2015-present Ionic (http://ionic.io/)'),
    },
    { name: 'Skia', licence: 'BSD-3-Clause', paragraphs: skia },
  ];
}

/**
 * The notices of every package among a bundle's sources, and of the app's own dependencies, since
 * some of those are native code alone.
 */
export function collectNotices(sources: string[]): Notice[] {
  const bundled = sources.flatMap((source) => PACKAGE_FOLDER.exec(source)?.[0] ?? []);
  const linked = Object.keys(readPackage('mobile').dependencies)
    .filter((name) => !name.startsWith('@paperpeti/'))
    .map((name) => `node_modules/${name}`)
    .map((folder) => (existsSync(path.join(ROOT, 'mobile', folder)) ? `mobile/${folder}` : folder));

  const notices = [...new Set([...bundled, ...linked])].sort().map(noticeOf);
  const byName = new Map(notices.map((notice) => [notice.name, notice]));
  const sorted = [...byName.values()].sort((a, b) => (a.name < b.name ? -1 : 1));
  return [...carriedNotices(), ...sorted];
}
