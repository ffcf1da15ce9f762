import { FakeCloudDrive } from '../../../dev/standIns/FakeCloudDrive';
import { MemoryFileStorage } from '../../../dev/standIns/MemoryFileStorage';
import { webCryptoProvider } from '../../../dev/standIns/webCryptoProvider';
import { createPackFiles } from '../../../src/core/pack/createPackFiles';
import { getFunctionPath } from '../../../src/core/pack/packPaths';
import { encodeText } from '../../../src/core/pack/packText';
import { openStorage } from '../../../src/features/storage/openStorage';
import type { NewProject } from '../../../src/features/storage/ProjectRepository';

export type TestDevice = Awaited<ReturnType<typeof launchDevice>>;

export function createFiles(functions: Record<string, string> = { main: 'say old' }) {
  const { createUuid } = webCryptoProvider;
  const files = createPackFiles({ name: 'Castle', iconBytes: Uint8Array.of(1, 2, 3, 4), createUuid });
  for (const [name, text] of Object.entries(functions)) files.set(getFunctionPath(name), encodeText(text));
  return files;
}

/** Opens the app's storage on `disk`. Devices that share a `cloudDisk` share a cloud drive. */
export async function launchDevice({
  disk = new MemoryFileStorage(),
  cloudDisk = new MemoryFileStorage(),
} = {}) {
  const cloudDrive = new FakeCloudDrive(cloudDisk);
  const storage = await openStorage({ fileStorage: disk, cloudDrive, cryptoProvider: webCryptoProvider });
  const { repository } = storage;
  return {
    ...storage,
    disk,
    cloudDisk,
    cloudDrive,
    async createProject(overrides: Partial<NewProject> = {}) {
      return (await repository.createProject({ files: createFiles(), ...overrides })).id;
    },
    async saveFunction(projectId: string, name: string, text: string) {
      const project = await repository.openProject(projectId);
      project.applyChanges([{ kind: 'writeText', path: getFunctionPath(name), text }]);
      await project.flush();
    },
    async deleteFunction(projectId: string, name: string) {
      const project = await repository.openProject(projectId);
      project.applyChanges([{ kind: 'delete', path: getFunctionPath(name) }]);
      await project.flush();
    },
    async readFunctions(projectId: string) {
      const { functions } = (await repository.openProject(projectId)).source;
      return Object.fromEntries([...functions].map(([name, { text }]) => [name, text]));
    },
  };
}

/** Launches the app again on copies of the device's disks, without their injected faults. */
export function relaunchDevice({ disk, cloudDisk }: TestDevice) {
  return launchDevice({
    disk: new MemoryFileStorage(disk.files),
    cloudDisk: new MemoryFileStorage(cloudDisk.files),
  });
}

export async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) await device.cloudSync.syncProjects();
}

/** Two devices that both hold one synchronized cloud project. */
export async function launchPairedDevices() {
  const phone = await launchDevice();
  const tablet = await launchDevice({ cloudDisk: phone.cloudDisk });
  const projectId = await phone.createProject({ storage: 'cloud' });
  await syncInOrder(phone, tablet);
  return { phone, tablet, projectId };
}

/** The path of a project's main function on the cloud drive. */
export function getCloudMainPath(projectId: string) {
  return `${projectId}/pack/functions/main.mcfunction`;
}
