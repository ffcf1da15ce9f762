import { encodeText } from '../../../../src/core/pack/packText';
import { getCloudMainPath, launchPairedDevices, syncInOrder, type TestDevice } from '../testDevice';

function restoreCloudFiles({ cloudDisk }: TestDevice, snapshot: Map<string, Uint8Array>) {
  cloudDisk.files.clear();
  for (const [path, bytes] of snapshot) cloudDisk.files.set(path, bytes);
}

/** The phone edits main, and a second later the tablet does. */
async function editOnBothDevices() {
  const { phone, tablet, projectId } = await launchPairedDevices();
  await phone.saveFunction(projectId, 'main', 'say older');
  jest.advanceTimersByTime(1000);
  await tablet.saveFunction(projectId, 'main', 'say newer');
  return { phone, tablet, projectId };
}

const BOTH_VERSIONS = { main: 'say newer', 'main.conflict-1': 'say older' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps both versions when the older edit reaches the drive first', async () => {
  const { phone, tablet, projectId } = await editOnBothDevices();
  await syncInOrder(phone, tablet, tablet, phone);
  expect(await phone.readFunctions(projectId)).toEqual(BOTH_VERSIONS);
});

it('keeps both versions when the newer edit reaches the drive first', async () => {
  const { phone, tablet, projectId } = await editOnBothDevices();
  await syncInOrder(tablet, phone, phone, tablet);
  expect(await tablet.readFunctions(projectId)).toEqual(BOTH_VERSIONS);
});

it("keeps a conflict copy apart from another device's copy of the same name", async () => {
  const { phone, tablet, projectId } = await editOnBothDevices();
  await syncInOrder(phone, tablet, tablet);
  jest.advanceTimersByTime(1000);
  await phone.saveFunction(projectId, 'main', 'say again');
  await syncInOrder(phone, phone, tablet);
  expect(await tablet.readFunctions(projectId)).toEqual({
    main: 'say again',
    'main.conflict-1': 'say older',
    'main.conflict-2': 'say newer',
  });
});

it('counts the conflict copy on the project', async () => {
  const { phone, tablet, projectId } = await editOnBothDevices();
  await syncInOrder(phone, tablet);
  expect(tablet.repository.findProject(projectId)?.conflictCopyCount).toBe(1);
});

it('keeps both versions when the drive silently drops one upload', async () => {
  const { phone, tablet, projectId } = await editOnBothDevices();
  const snapshot = new Map(phone.cloudDisk.files);
  await syncInOrder(phone);
  restoreCloudFiles(phone, snapshot);
  await syncInOrder(tablet, phone);
  expect(await phone.readFunctions(projectId)).toEqual(BOTH_VERSIONS);
});

it("keeps both versions when the drive keeps one device's file with the other's index", async () => {
  const { phone, tablet, projectId } = await editOnBothDevices();
  await syncInOrder(tablet);
  await phone.cloudDrive.writeFile(getCloudMainPath(projectId), encodeText('say older'));
  await syncInOrder(phone, tablet);
  expect(await tablet.readFunctions(projectId)).toEqual(BOTH_VERSIONS);
});

it('keeps a file that one device edited while another deleted it', async () => {
  const { phone, tablet, projectId } = await launchPairedDevices();
  await phone.saveFunction(projectId, 'main', 'say new');
  jest.advanceTimersByTime(1000);
  await tablet.deleteFunction(projectId, 'main');
  await syncInOrder(tablet, phone, tablet);
  expect(await tablet.readFunctions(projectId)).toEqual({ main: 'say new' });
});

it('does not overwrite text that is typed during a download', async () => {
  const { phone, tablet, projectId } = await launchPairedDevices();
  await phone.saveFunction(projectId, 'main', 'say older');
  await syncInOrder(phone);
  jest.advanceTimersByTime(1000);
  jest.spyOn(tablet.cloudDrive, 'readFile').mockImplementation(async (path) => {
    if (path === getCloudMainPath(projectId)) await tablet.saveFunction(projectId, 'main', 'say newer');
    return phone.cloudDrive.readFile(path);
  });
  await syncInOrder(tablet);
  expect(await tablet.readFunctions(projectId)).toEqual({ main: 'say newer' });
});

it('keeps an edit made outside the app before overwriting it', async () => {
  const { phone, projectId } = await launchPairedDevices();
  await phone.cloudDrive.writeFile(getCloudMainPath(projectId), encodeText('say older'));
  await phone.saveFunction(projectId, 'main', 'say newer');
  await syncInOrder(phone);
  expect(await phone.readFunctions(projectId)).toEqual(BOTH_VERSIONS);
});
