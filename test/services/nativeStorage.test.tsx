// These run on the in-memory native module that expo-file-system ships for Jest.
import { Paths } from 'expo-file-system';
import { MemoryFileStorage } from '../../dev/standIns/MemoryFileStorage';
import { AndroidCloudDrive } from '../../src/services/cloud/AndroidCloudDrive';
import { AppleCloudDrive } from '../../src/services/cloud/AppleCloudDrive';
import { DocumentLister } from '../../src/services/cloud/DocumentLister';
import { DeviceFileStorage } from '../../src/services/files/DeviceFileStorage';
import { createFakeCloudContainer } from './cloud/createFakeCloudContainer';
import { describeCloudDrive } from './cloud/describeCloudDrive';
import { describeFileStorage } from './files/describeFileStorage';

let directoryCount = 0;

function createDirectory() {
  return Paths.document.createDirectory(`test-${directoryCount++}`);
}

describeFileStorage('DeviceFileStorage', () => new DeviceFileStorage(createDirectory()));
describeCloudDrive('AppleCloudDrive', () => new AppleCloudDrive(createFakeCloudContainer()));
describeCloudDrive(
  'AndroidCloudDrive',
  () => new AndroidCloudDrive(new MemoryFileStorage(), async () => createDirectory()),
);

it('percent-encodes the characters that java.net.URI refuses', async () => {
  const fileStorage = new DeviceFileStorage(createDirectory());
  await fileStorage.writeFile('[BP] a/b|c^.txt', new Uint8Array());
  expect(await fileStorage.getFileUri('[BP] a/b|c^.txt')).toContain('/%5BBP%5D%20a/b%7Cc%5E.txt');
});

describe('iCloud', () => {
  it('is unavailable when the user is signed out', async () => {
    const container = createFakeCloudContainer();
    container.isCloudAvailable.mockResolvedValue(false);
    expect(await new AppleCloudDrive(container).getAvailability()).toBe('unavailable');
  });

  it('lists a container without a Documents directory as empty', async () => {
    expect(await new AppleCloudDrive(createFakeCloudContainer()).listRootNames()).toEqual([]);
  });

  it('reports a placeholder as downloading', async () => {
    const drive = new AppleCloudDrive(createFakeCloudContainer(['project/.index.json.icloud']));
    expect(await drive.readFile('project/index.json')).toEqual({ kind: 'downloading' });
  });

  it('starts the download of a placeholder', async () => {
    const container = createFakeCloudContainer(['project/.index.json.icloud']);
    await new AppleCloudDrive(container).readFile('project/index.json');
    expect(container.triggerSync).toHaveBeenCalledWith('project/index.json');
  });
});

describe('the Storage Access Framework', () => {
  it('still needs access after the picker was cancelled', async () => {
    const drive = new AndroidCloudDrive(new MemoryFileStorage(), () =>
      Promise.reject(new Error('cancelled')),
    );
    await drive.requestAccess();
    expect(await drive.getAvailability()).toBe('needsAccess');
  });

  it('remembers the chosen directory across a relaunch', async () => {
    const fileStorage = new MemoryFileStorage();
    await new AndroidCloudDrive(fileStorage, async () => createDirectory()).requestAccess();
    expect(await new AndroidCloudDrive(fileStorage).getAvailability()).toBe('available');
  });

  it('needs access again when the chosen directory is gone', async () => {
    const directory = createDirectory();
    const drive = new AndroidCloudDrive(new MemoryFileStorage(), async () => directory);
    await drive.requestAccess();
    directory.delete();
    expect(await drive.getAvailability()).toBe('needsAccess');
  });

  it('lists a document with an opaque URI by its display name', () => {
    const directory = createDirectory();
    directory.createFile('doc=4711', null);
    jest.spyOn(directory, 'info').mockReturnValue({ exists: true, files: ['index.json'] });
    expect([...new DocumentLister().listChildren(directory).keys()]).toEqual(['index.json']);
  });
});
