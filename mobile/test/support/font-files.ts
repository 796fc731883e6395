import { existsSync } from 'node:fs';

const SCRIPTS = 'Devanagari Bengali Gujarati Gurmukhi Kannada Malayalam Oriya Tamil Telugu';

/** Inter, and Indian scripts where Debian's fonts-noto-core is installed. No test needs those. */
export const FONT_FILES = [
  require
    .resolve('@expo-google-fonts/inter/package.json')
    .replace('package.json', '400Regular/Inter_400Regular.ttf'),
  ...SCRIPTS.split(' ')
    .map((script) => `/usr/share/fonts/truetype/noto/NotoSans${script}-Regular.ttf`)
    .filter((file) => existsSync(file)),
];
