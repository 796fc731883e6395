import { describe } from 'node:test';
import { createFakeDrive } from '@paperpeti/mobile/test/fakes/fake-drive';
import { createFakeDrives } from '@paperpeti/mobile/test/fakes/fake-drives';
import { startDrive } from '../drive/server';
import { testDriveContract } from './drives/contract';
import { subjectsOn } from './drives/subject';

describe('the in-memory drive', () => {
  testDriveContract(async () => {
    const drive = createFakeDrive();
    return { ...drive, drives: createFakeDrives([drive]) };
  });
});

describe("npm's webdav-server", () => testDriveContract(subjectsOn(startDrive)));
