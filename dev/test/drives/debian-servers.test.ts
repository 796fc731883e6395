import { describe } from 'node:test';
import { startApache, startNginx, startRclone } from '../../drive/debian-servers';
import { testDriveContract } from './contract';
import { subjectsOn } from './subject';

describe('Apache', () => testDriveContract(subjectsOn(startApache)));
describe('nginx', () => testDriveContract(subjectsOn(startNginx)));
describe('rclone', () => testDriveContract(subjectsOn(startRclone)));
