import { createBackgroundSchedule, defineBackgroundBackup } from '@/device/background-backup';

type Task = () => Promise<string>;

const mockSystem = {
  status: 'available',
  defined: new Map<string, Task>(),
  registered: new Set<string>(),
};

jest.mock('expo-task-manager', () => ({
  defineTask: (name: string, task: Task) => mockSystem.defined.set(name, task),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  BackgroundTaskStatus: { Restricted: 'restricted' },
  getStatusAsync: async () => mockSystem.status,
  async registerTaskAsync(name: string) {
    if (!mockSystem.defined.has(name)) throw new Error(`Task '${name}' is not defined.`);
    mockSystem.registered.add(name);
  },
  unregisterTaskAsync: async (name: string) => mockSystem.registered.delete(name),
}));

const schedule = createBackgroundSchedule();

const wakeApp = () =>
  Promise.all([...mockSystem.registered].map(async (name) => mockSystem.defined.get(name)?.()));

beforeEach(() => {
  mockSystem.status = 'available';
  mockSystem.defined.clear();
  mockSystem.registered.clear();
});

test.each([
  ['finishes', 'success', () => Promise.resolve()],
  ['fails', 'failed', () => Promise.reject(new Error('No connection'))],
])('a backup that %s in the background tells the system: %s', async (_end, result, backUp) => {
  defineBackgroundBackup(backUp);
  await schedule.setEnabled(true);

  expect(await wakeApp()).toEqual([result]);
});

test('with backup turned off, the app is no longer woken', async () => {
  defineBackgroundBackup(async () => {});
  await schedule.setEnabled(true);

  await schedule.setEnabled(false);

  expect(await wakeApp()).toEqual([]);
});

test('backup can be turned on where the system allows no background work', async () => {
  mockSystem.status = 'restricted';

  await expect(schedule.setEnabled(true)).resolves.toBeUndefined();
});
