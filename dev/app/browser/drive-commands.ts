import type { FakeDrive } from '@paperpeti/mobile/test/fakes/fake-drive';
import type { FakeDrives } from '@paperpeti/mobile/test/fakes/fake-drives';
import type { Commands } from '../rig';

export function driveCommands(drive: FakeDrive, drives: FakeDrives): Commands {
  let delayMs = 0;
  drives.beforeCall(() => new Promise((resolve) => setTimeout(resolve, delayMs)));

  return {
    'Drive: slow': () => (delayMs = 300),
    'Drive: full': () => drive.refuse('full'),
    'Drive: access revoked': () => drive.refuse('revoked'),
    'Drive: lose a page': () => [...drive.files('pages/').keys()].slice(0, 1).forEach(drive.remove),
    'Drive: back to normal': () => {
      delayMs = 0;
      drive.refuse(null);
    },
  };
}
