import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { collectNotices } from './notices';
import { DEV_ROOT, runExpo } from './run-expo';

const MOBILE_ROOT = path.join(DEV_ROOT, '../mobile');
const NOTICES_FILE = path.join(MOBILE_ROOT, 'assets/notices.json');
const MAX_BYTES = 8_500_000;
const NEVER_SHIPPED =
  /^\/?(dev|mobile\/test|backend\/(?!src\/contract))|react-native-web|canvaskit/;

function readBundle(platform: string) {
  const folder = path.join(MOBILE_ROOT, 'dist/_expo/static/js', platform);
  const [name = ''] = readdirSync(folder).filter((file) => !file.endsWith('.map'));
  const { size } = statSync(path.join(folder, name));
  const { sources } = JSON.parse(readFileSync(path.join(folder, `${name}.map`), 'utf8')) as {
    sources: string[];
  };
  return { platform, size, sources };
}

/** Says how large a bundle is, and fails if it is too large or holds what must not ship. */
function check({ platform, size, sources }: ReturnType<typeof readBundle>) {
  const strays = sources.filter((source) => NEVER_SHIPPED.test(source));

  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB from ${sources.length} modules`);
  if (size > MAX_BYTES) throw new Error(`The ${platform} bundle is over ${MAX_BYTES / 1e6} MB.`);
  if (strays.length > 0)
    throw new Error(`The ${platform} bundle must not hold ${strays.join(', ')}`);
}

/** Fails if the notices that About shows are not those of what is bundled, unless asked to write them. */
function checkNotices(sources: string[]) {
  const notices = `${JSON.stringify(collectNotices(sources), null, 2)}\n`;
  if (process.argv.includes('--write-notices')) writeFileSync(NOTICES_FILE, notices);
  if (readFileSync(NOTICES_FILE, 'utf8') !== notices)
    throw new Error('The licence notices are out of date. Run `npm run notices`.');
}

// Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpo(MOBILE_ROOT, [
  'export',
  '--platform',
  'android',
  '--platform',
  'ios',
  '--source-maps',
  ...bytecode,
]);
const bundles = ['android', 'ios'].map(readBundle);
checkNotices(bundles.flatMap(({ sources }) => sources));
bundles.forEach(check);
