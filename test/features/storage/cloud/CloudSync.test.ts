import { decodeText, encodeText } from '../../../../src/core/pack/packText';
import { getCloudMainPath, launchDevice, launchPairedDevices, syncInOrder } from '../testDevice';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('changes', () => {
  it('lists a project from another device', async () => {
    const { tablet } = await launchPairedDevices();
    expect(tablet.repository.listProjects()).toMatchObject([{ name: 'Castle', storage: 'cloud' }]);
  });

  it('keeps a device project off the drive', async () => {
    const phone = await launchDevice();
    await phone.createProject();
    await syncInOrder(phone);
    expect(phone.cloudDisk.files.size).toBe(0);
  });

  it('delivers an edit', async () => {
    const { phone, tablet, projectId } = await launchPairedDevices();
    await tablet.saveFunction(projectId, 'main', 'say new');
    await syncInOrder(tablet, phone);
    expect(await phone.readFunctions(projectId)).toEqual({ main: 'say new' });
  });

  it('delivers the deletion of a file', async () => {
    const { phone, tablet, projectId } = await launchPairedDevices();
    await phone.deleteFunction(projectId, 'main');
    await syncInOrder(phone, tablet);
    expect(await tablet.readFunctions(projectId)).toEqual({});
  });

  it('delivers a new name', async () => {
    const { phone, tablet, projectId } = await launchPairedDevices();
    await phone.repository.renameProject(projectId, 'Fort');
    await syncInOrder(phone, tablet);
    expect(tablet.repository.findProject(projectId)?.name).toBe('Fort');
  });

  it('merges edits of different files', async () => {
    const { phone, tablet, projectId } = await launchPairedDevices();
    await phone.saveFunction(projectId, 'main', 'say new');
    await tablet.saveFunction(projectId, 'roof', 'say roof');
    await syncInOrder(phone, tablet, phone);
    expect(await phone.readFunctions(projectId)).toEqual({ main: 'say new', roof: 'say roof' });
  });

  it('writes nothing to the drive when nothing changed', async () => {
    const { phone, tablet } = await launchPairedDevices();
    const { mutationCount } = phone.cloudDisk.faults;
    await syncInOrder(phone, tablet, phone);
    expect(phone.cloudDisk.faults.mutationCount).toBe(mutationCount);
  });
});

describe('a slow or damaged drive', () => {
  it('does not list a project until all of its files have arrived', async () => {
    const { phone, projectId } = await launchPairedDevices();
    const newDevice = await launchDevice({ cloudDisk: phone.cloudDisk });
    newDevice.cloudDrive.downloadingPaths.add(getCloudMainPath(projectId));
    await syncInOrder(newDevice);
    expect(newDevice.repository.listProjects()).toEqual([]);
  });

  it('keeps the old version of a file that has arrived in part', async () => {
    const { phone, tablet, projectId } = await launchPairedDevices();
    await phone.saveFunction(projectId, 'main', 'say new');
    await syncInOrder(phone);
    await phone.cloudDrive.writeFile(getCloudMainPath(projectId), encodeText('say n'));
    await syncInOrder(tablet);
    expect(await tablet.readFunctions(projectId)).toEqual({ main: 'say old' });
  });

  it('accepts a file that still differs from the index after an hour', async () => {
    const { phone, projectId } = await launchPairedDevices();
    await phone.cloudDrive.writeFile(getCloudMainPath(projectId), encodeText('say outside'));
    jest.advanceTimersByTime(HOUR_MS);
    const newDevice = await launchDevice({ cloudDisk: phone.cloudDisk });
    await syncInOrder(newDevice);
    expect(await newDevice.readFunctions(projectId)).toEqual({ main: 'say outside' });
  });

  it('uploads a project again after the drive was emptied', async () => {
    const { phone, projectId } = await launchPairedDevices();
    phone.cloudDisk.files.clear();
    await syncInOrder(phone);
    expect(await phone.cloudDrive.readFile(getCloudMainPath(projectId))).toMatchObject({ kind: 'found' });
  });

  it('ignores an index that names a path outside the project', async () => {
    const { phone, projectId } = await launchPairedDevices();
    const indexPath = `cloud-drive/${projectId}/index.json`;
    const indexText = decodeText(phone.cloudDisk.files.get(indexPath)!);
    phone.cloudDisk.files.set(
      indexPath,
      encodeText(indexText.replace('pack_icon.png', '../../../store.json')),
    );
    const newDevice = await launchDevice({ cloudDisk: phone.cloudDisk });
    const readFile = jest.spyOn(newDevice.cloudDrive, 'readFile');
    await syncInOrder(newDevice);
    expect(readFile.mock.calls).toEqual([[`${projectId}/index.json`]]);
  });

  it('reports a full drive', async () => {
    const { phone, projectId } = await launchPairedDevices();
    await phone.saveFunction(projectId, 'main', 'say new');
    phone.cloudDisk.faults.isDiskFull = true;
    await syncInOrder(phone);
    expect(phone.cloudSync.hasFailedSync.getValue()).toBe(true);
  });
});

describe('an unavailable drive', () => {
  it.each([
    ['cloud', true],
    ['device', false],
  ] as const)('opens a %s project with isReadOnly %s', async (storage, isReadOnly) => {
    const phone = await launchDevice();
    const projectId = await phone.createProject({ storage });
    phone.cloudDrive.availability = 'unavailable';
    await syncInOrder(phone);
    expect((await phone.repository.openProject(projectId)).isReadOnly).toBe(isReadOnly);
  });

  it('makes an open project editable when the drive returns', async () => {
    const { phone, projectId } = await launchPairedDevices();
    phone.cloudDrive.availability = 'unavailable';
    await syncInOrder(phone);
    const project = await phone.repository.openProject(projectId);
    phone.cloudDrive.availability = 'available';
    await syncInOrder(phone);
    expect(project.isReadOnly).toBe(false);
  });

  it('refuses a move', async () => {
    const { phone, projectId } = await launchPairedDevices();
    phone.cloudDrive.availability = 'unavailable';
    await expect(phone.cloudSync.moveProject(projectId, 'device')).rejects.toThrow('unavailable');
  });
});

describe('moving and deleting', () => {
  it("takes another device's latest edit along to the device", async () => {
    const { phone, tablet, projectId } = await launchPairedDevices();
    await tablet.saveFunction(projectId, 'main', 'say new');
    await syncInOrder(tablet);
    await phone.cloudSync.moveProject(projectId, 'device');
    expect(await phone.readFunctions(projectId)).toEqual({ main: 'say new' });
  });

  it('leaves other devices their own copy of a moved project', async () => {
    const { phone, tablet, projectId } = await launchPairedDevices();
    await phone.cloudSync.moveProject(projectId, 'device');
    await syncInOrder(tablet);
    expect(tablet.repository.listProjects()).toMatchObject([{ storage: 'device' }]);
  });

  it('moves a project back to the drive', async () => {
    const { phone, projectId } = await launchPairedDevices();
    await phone.cloudSync.moveProject(projectId, 'device');
    await phone.cloudSync.moveProject(projectId, 'cloud');
    const newDevice = await launchDevice({ cloudDisk: phone.cloudDisk });
    await syncInOrder(newDevice);
    expect(await newDevice.readFunctions(projectId)).toEqual({ main: 'say old' });
  });

  it('deletes a project on other devices too', async () => {
    const { phone, tablet, projectId } = await launchPairedDevices();
    await phone.repository.deleteProject(projectId);
    await syncInOrder(phone, tablet);
    expect(tablet.repository.listProjects()).toEqual([]);
  });

  it('keeps a project that was edited after another device deleted it', async () => {
    const { phone, tablet, projectId } = await launchPairedDevices();
    await phone.repository.deleteProject(projectId);
    await syncInOrder(phone);
    jest.advanceTimersByTime(31 * 24 * HOUR_MS);
    await tablet.saveFunction(projectId, 'main', 'say new');
    await syncInOrder(tablet);
    expect(tablet.repository.listProjects()).toMatchObject([{ name: 'Castle' }]);
  });

  it('restores a project that another device deleted', async () => {
    const { phone, tablet, projectId } = await launchPairedDevices();
    await phone.repository.deleteProject(projectId);
    await syncInOrder(phone, tablet);
    await tablet.repository.restoreProject(projectId);
    await syncInOrder(tablet, phone);
    expect(phone.repository.listProjects()).toMatchObject([{ name: 'Castle' }]);
  });

  it('takes the files of a deleted project off the drive after 30 days', async () => {
    const { phone, projectId } = await launchPairedDevices();
    await phone.repository.deleteProject(projectId);
    jest.advanceTimersByTime(30 * 24 * HOUR_MS);
    await syncInOrder(phone);
    expect(await phone.cloudDrive.readFile(getCloudMainPath(projectId))).toEqual({ kind: 'missing' });
  });
});
