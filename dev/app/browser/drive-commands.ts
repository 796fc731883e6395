import type { FakeDrive } from '@paperpeti/mobile/test/fakes/fake-drive';
import type { FakeDrives } from '@paperpeti/mobile/test/fakes/fake-drives';
import type { Commands } from '../rig';

export function driveCommands(drive: FakeDrive, drives: FakeDrives): Commands {
  let callsUntilStall = Infinity;
  const stalledCalls: (() => void)[] = [];
  drives.beforeCall(async () => {
    callsUntilStall -= 1;
    if (callsUntilStall < 0) await new Promise<void>((resume) => stalledCalls.push(resume));
  });

  return {
    'Drive: stall now': () => (callsUntilStall = 0),
    'Drive: stall part of the way': () => (callsUntilStall = 12),
    'Drive: full': () => drive.refuse('full'),
    'Drive: access revoked': () => drive.refuse('revoked'),
    'Drive: lose a page': () => [...drive.files('pages/').keys()].slice(0, 1).forEach(drive.remove),
    'Drive: back to normal': () => {
      callsUntilStall = Infinity;
      stalledCalls.splice(0).forEach((resume) => resume());
      drive.refuse(null);
    },
  };
}
