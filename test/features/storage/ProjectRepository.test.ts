import { findManifest } from '../../../src/core/pack/manifest';
import { encodeText } from '../../../src/core/pack/packText';
import { createFiles, launchDevice, relaunchDevice } from './testDevice';

const DAY_MS = 86_400_000;

async function launchWithProject() {
  const device = await launchDevice();
  return { device, repository: device.repository, projectId: await device.createProject() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('creating', () => {
  it('keeps every byte across a relaunch', async () => {
    const device = await launchDevice();
    const files = createFiles().set('__proto__/data.bin', Uint8Array.of(0xef, 0xbb, 0xbf, 0xff, 13, 10));
    const projectId = await device.createProject({ files });
    const project = await (await relaunchDevice(device)).repository.openProject(projectId);
    expect(project.readFiles()).toEqual(files);
  });

  it('takes its name from the manifest', async () => {
    const { repository, projectId } = await launchWithProject();
    expect(repository.findProject(projectId)).toMatchObject({ name: 'Castle', namespace: 'castle' });
  });

  it('leaves no file behind when the disk is full', async () => {
    const device = await launchDevice();
    device.disk.faults.isDiskFull = true;
    await expect(device.createProject()).rejects.toThrow('ENOSPC');
    expect([...device.disk.files.keys()]).toEqual([]);
  });

  it('leaves no file behind when cancelled midway', async () => {
    const { repository, disk } = await launchDevice();
    const signal = {
      get aborted() {
        return disk.files.size > 2;
      },
    };
    await expect(repository.createProject({ files: createFiles() }, { signal })).rejects.toThrow('cancelled');
    expect([...disk.files.keys()]).toEqual([]);
  });

  it('finds a project by its pack UUID in either letter case', async () => {
    const { repository, projectId } = await launchWithProject();
    const packUuid = repository.findProject(projectId)!.packUuid!.toUpperCase();
    expect(repository.findProjectByPackUuid(packUuid)?.id).toBe(projectId);
  });
});

describe('opening', () => {
  it('gives concurrent callers the same instance', async () => {
    const { repository, projectId } = await launchWithProject();
    const [first, second] = await Promise.all([
      repository.openProject(projectId),
      repository.openProject(projectId),
    ]);
    expect(first).toBe(second);
  });

  it('reports a failed save until a retry succeeds', async () => {
    const { device, projectId } = await launchWithProject();
    device.disk.faults.isDiskFull = true;
    await device.saveFunction(projectId, 'main', 'say new');
    expect(device.openProjects.hasFailedSave.getValue()).toBe(true);
    device.disk.faults.isDiskFull = false;
    await device.openProjects.flushAll();
    expect(device.openProjects.hasFailedSave.getValue()).toBe(false);
  });

  it('opens a project while the disk is full', async () => {
    const { device, projectId } = await launchWithProject();
    const { disk, persistedStore } = await relaunchDevice(device);
    await persistedStore.flush();
    disk.faults.isDiskFull = true;
    expect(await (await launchDevice({ disk })).readFunctions(projectId)).toEqual({ main: 'say old' });
  });
});

describe('renaming', () => {
  it('renames the pack in its manifest', async () => {
    const { repository, projectId } = await launchWithProject();
    await repository.renameProject(projectId, 'Fort "Knox"');
    expect(findManifest((await repository.openProject(projectId)).readFiles())?.name).toBe('Fort "Knox"');
  });

  it('renames a project whose manifest is unreadable', async () => {
    const device = await launchDevice();
    const projectId = await device.createProject({
      files: createFiles().set('manifest.json', encodeText('{')),
    });
    await device.repository.renameProject(projectId, 'Fort');
    expect(device.repository.findProject(projectId)?.name).toBe('Fort');
  });
});

describe('duplicating', () => {
  it('gives the copy another pack UUID', async () => {
    const { repository, projectId } = await launchWithProject();
    const copy = await repository.duplicateProject(projectId, 'Castle 2');
    expect(copy.packUuid).not.toBe(repository.findProject(projectId)?.packUuid);
  });

  it('includes unsaved edits', async () => {
    const { device, repository, projectId } = await launchWithProject();
    const project = await repository.openProject(projectId);
    project.applyChanges([{ kind: 'writeText', path: 'functions/main.mcfunction', text: 'say new' }]);
    const copy = await repository.duplicateProject(projectId, 'Castle 2');
    expect(await device.readFunctions(copy.id)).toEqual({ main: 'say new' });
  });
});

describe('deleting', () => {
  it('takes the project off the list', async () => {
    const { repository, projectId } = await launchWithProject();
    await repository.deleteProject(projectId);
    expect(repository.listProjects()).toEqual([]);
  });

  it('restores a project on its 30th day', async () => {
    const { device, projectId } = await launchWithProject();
    await device.repository.deleteProject(projectId);
    jest.advanceTimersByTime(30 * DAY_MS - 1);
    const { repository } = await relaunchDevice(device);
    await repository.restoreProject(projectId);
    expect(repository.listProjects()).toMatchObject([{ name: 'Castle' }]);
  });

  it('removes the files after 30 days', async () => {
    const { device, projectId } = await launchWithProject();
    await device.repository.deleteProject(projectId);
    jest.advanceTimersByTime(30 * DAY_MS);
    expect(await (await relaunchDevice(device)).disk.listDirectory('projects')).toEqual([]);
  });

  it('stops reporting the failed save of a purged project', async () => {
    const { device, repository, projectId } = await launchWithProject();
    device.disk.faults.isDiskFull = true;
    await device.saveFunction(projectId, 'main', 'say new');
    await repository.purgeProject(projectId);
    expect(device.openProjects.hasFailedSave.getValue()).toBe(false);
  });

  it('purges a project when the disk is too full to move it', async () => {
    const device = await launchDevice();
    const projectId = await device.createProject();
    jest.spyOn(device.disk, 'moveEntry').mockRejectedValue(new Error('ENOSPC'));
    await device.repository.purgeProject(projectId);
    expect(await device.disk.listDirectory('projects')).toEqual([]);
  });

  it('removes the rows that belong to a purged project', async () => {
    const { device, repository, projectId } = await launchWithProject();
    device.store.setRow('editorSessions', projectId, { splitEnabled: true });
    device.store.setRow('builderRuns', 'run', { projectId });
    await repository.purgeProject(projectId);
    expect(device.store.getTables()).toEqual({});
  });
});

describe('recovering', () => {
  it('rebuilds the list when the store file is corrupt', async () => {
    const { device, repository } = await launchWithProject();
    const idleDevice = await relaunchDevice(device);
    idleDevice.disk.files.set('store/store.json', encodeText('{"tab'));
    expect((await relaunchDevice(idleDevice)).repository.listProjects()).toEqual(repository.listProjects());
  });

  it('lists a project of which only the pack files remain', async () => {
    const { device, projectId } = await launchWithProject();
    const idleDevice = await relaunchDevice(device);
    idleDevice.disk.files.delete('store/store.json');
    idleDevice.disk.files.delete(`projects/${projectId}/project.json`);
    expect((await relaunchDevice(idleDevice)).repository.listProjects()).toMatchObject([{ name: 'Castle' }]);
  });

  it('remembers the last export across a relaunch', async () => {
    const { device, repository, projectId } = await launchWithProject();
    const exportRecord = { version: '1.0.2', contentHash: 'abc' };
    await repository.recordExport(projectId, exportRecord);
    expect((await relaunchDevice(device)).repository.findLastExport(projectId)).toEqual(exportRecord);
  });
});

it('keeps an attachment across a relaunch', async () => {
  const { device, repository, projectId } = await launchWithProject();
  await repository.saveAttachment(projectId, 'run.json', Uint8Array.of(1));
  const relaunchedDevice = await relaunchDevice(device);
  expect(await relaunchedDevice.repository.readAttachment(projectId, 'run.json')).toEqual(Uint8Array.of(1));
});
