import { DEV_ROOT, publishCanvasKit, runExpo } from './run-expo';

publishCanvasKit();
runExpo(DEV_ROOT, ['start', ...process.argv.slice(2)]);
