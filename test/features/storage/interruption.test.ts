import { readPackTitle } from '../../../src/core/pack/packTitle';
import {
  createFiles,
  launchDevice,
  launchPairedDevices,
  relaunchDevice,
  syncInOrder,
  type TestDevice,
} from './testDevice';

interface Scenario {
  /** The disk that fails. */
  readonly diskName: 'disk' | 'cloudDisk';
  readonly device: TestDevice;
  readonly runOperation: (device: TestDevice) => Promise<unknown>;
  readonly readOutcome: (device: TestDevice) => Promise<unknown>;
}

type Fault = 'interruptAfter' | 'fillDiskAfter';

/** Fails the operation at each of its writes in turn, relaunches, and returns the distinct outcomes. */
async function collectOutcomes(fault: Fault, { diskName, device, runOperation, readOutcome }: Scenario) {
  const outcomes = new Map<string, unknown>();
  for (let mutationCount = 0; ; mutationCount++) {
    const failingDevice = await relaunchDevice(device);
    const { faults } = failingDevice[diskName];
    const lastPermittedMutation = faults.mutationCount + mutationCount;
    faults[fault](mutationCount);
    await Promise.allSettled([runOperation(failingDevice)]);
    await jest.advanceTimersByTimeAsync(0);
    const outcome = await readOutcome(await relaunchDevice(failingDevice));
    outcomes.set(JSON.stringify(outcome), outcome);
    if (faults.mutationCount <= lastPermittedMutation) return [...outcomes.values()];
  }
}

async function readAllFunctions(device: TestDevice) {
  const readSortedFunctions = async (projectId: string) =>
    Object.fromEntries(Object.entries(await device.readFunctions(projectId)).sort());
  return Promise.all(device.repository.listProjects().map(({ id }) => readSortedFunctions(id)));
}

async function readThroughNewDevice(device: TestDevice) {
  const newDevice = await launchDevice({ cloudDisk: device.cloudDisk });
  await syncInOrder(device, device, newDevice);
  return readAllFunctions(newDevice);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  ['the app is killed', 'interruptAfter'],
  ['the disk fills up', 'fillDiskAfter'],
] as const)('when %s at any write', (_, fault) => {
  it('creates or imports a whole project or none', async () => {
    const functions = { main: 'say a', roof: 'say b' };
    const outcomes = await collectOutcomes(fault, {
      diskName: 'disk',
      device: await launchDevice(),
      runOperation: (device) => device.createProject({ files: createFiles(functions) }),
      readOutcome: readAllFunctions,
    });
    expect(outcomes).toEqual([[], [functions]]);
  });

  it('saves the rename of a function together with its calls', async () => {
    const device = await launchDevice();
    const oldFunctions = { main: 'function roof', roof: 'say roof' };
    const projectId = await device.createProject({ files: createFiles(oldFunctions) });
    const outcomes = await collectOutcomes(fault, {
      diskName: 'disk',
      device,
      async runOperation({ repository }) {
        const project = await repository.openProject(projectId);
        project.applyChanges([
          { kind: 'move', path: 'functions/roof.mcfunction', destinationPath: 'functions/top.mcfunction' },
          { kind: 'writeText', path: 'functions/main.mcfunction', text: 'function top' },
        ]);
        await project.flush();
      },
      readOutcome: readAllFunctions,
    });
    expect(outcomes).toEqual([[oldFunctions], [{ main: 'function top', top: 'say roof' }]]);
  });

  it('renames a project together with its manifest', async () => {
    const device = await launchDevice();
    const projectId = await device.createProject();
    const outcomes = await collectOutcomes(fault, {
      diskName: 'disk',
      device,
      runOperation: ({ repository }) => repository.renameProject(projectId, 'Fort'),
      readOutcome: async ({ repository }) => [
        repository.findProject(projectId)?.name,
        readPackTitle((await repository.openProject(projectId)).readFiles()).name,
      ],
    });
    expect(outcomes).toEqual([
      ['Castle', 'Castle'],
      ['Fort', 'Fort'],
    ]);
  });

  it('keeps the old or the new preference', async () => {
    const device = await launchDevice();
    device.store.setValue('theme', 'light');
    await jest.advanceTimersByTimeAsync(0);
    const outcomes = await collectOutcomes(fault, {
      diskName: 'disk',
      device,
      runOperation: async ({ store }) => store.setValue('theme', 'dark'),
      readOutcome: async ({ store }) => store.getValue('theme'),
    });
    expect(outcomes).toEqual(['light', 'dark']);
  });

  describe.each(['disk', 'cloudDisk'] as const)('to the %s', (diskName) => {
    it('finishes a move to the cloud drive on retry', async () => {
      const device = await launchDevice();
      const projectId = await device.createProject();
      const moveProject = ({ cloudSync }: TestDevice) => cloudSync.moveProject(projectId, 'cloud');
      const outcomes = await collectOutcomes(fault, {
        diskName,
        device,
        runOperation: moveProject,
        readOutcome: (relaunchedDevice) =>
          moveProject(relaunchedDevice).then(() => readThroughNewDevice(relaunchedDevice)),
      });
      expect(outcomes).toEqual([[{ main: 'say old' }]]);
    });

    it('loses nothing in a move to the device', async () => {
      const { phone, projectId } = await launchPairedDevices();
      const outcomes = await collectOutcomes(fault, {
        diskName,
        device: phone,
        runOperation: ({ cloudSync }) => cloudSync.moveProject(projectId, 'device'),
        readOutcome: (device) => syncInOrder(device).then(() => readAllFunctions(device)),
      });
      expect(outcomes).toEqual([[{ main: 'say old' }]]);
    });

    it.each([
      ['older', -1000, { main: 'say tablet', 'main.conflict-1': 'say phone' }],
      ['newer', 1000, { main: 'say phone', 'main.conflict-1': 'say tablet' }],
    ])('finishes the sync of a conflict with its own edit the %s', async (_, offsetMs, expectedFunctions) => {
      const { phone, tablet, projectId } = await launchPairedDevices();
      jest.advanceTimersByTime(2000);
      await tablet.saveFunction(projectId, 'main', 'say tablet');
      await syncInOrder(tablet);
      jest.setSystemTime(Date.now() + offsetMs);
      await phone.saveFunction(projectId, 'main', 'say phone');
      const outcomes = await collectOutcomes(fault, {
        diskName,
        device: phone,
        runOperation: syncInOrder,
        readOutcome: readThroughNewDevice,
      });
      expect(outcomes).toEqual([[expectedFunctions]]);
    });
  });
});

it('purges a whole project or none when the app is killed at any write', async () => {
  const device = await launchDevice();
  const projectId = await device.createProject();
  const outcomes = await collectOutcomes('interruptAfter', {
    diskName: 'disk',
    device,
    runOperation: ({ repository }) => repository.purgeProject(projectId),
    readOutcome: readAllFunctions,
  });
  expect(outcomes).toEqual([[{ main: 'say old' }], []]);
});
