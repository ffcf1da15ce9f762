import type { CloudAvailability, CloudDrive, CloudReadResult } from '../../src/services/cloud/CloudDrive';
import type { FileStorage } from '../../src/services/files/FileStorage';
import { MemoryFileStorage } from './MemoryFileStorage';

const ROOT_DIRECTORY = 'cloud-drive';

/** A cloud drive inside a FileStorage. Two instances on the same storage act as two devices. */
export class FakeCloudDrive implements CloudDrive {
  availability: CloudAvailability = 'available';
  /** The paths whose content has not reached this device. */
  readonly downloadingPaths = new Set<string>();

  constructor(private readonly fileStorage: FileStorage = new MemoryFileStorage()) {}

  async getAvailability(): Promise<CloudAvailability> {
    return this.availability;
  }

  async requestAccess(): Promise<void> {
    if (this.availability === 'needsAccess') this.availability = 'available';
  }

  async listRootNames(): Promise<string[]> {
    return (await this.fileStorage.listDirectory(ROOT_DIRECTORY)).map((entry) => entry.name);
  }

  async readFile(path: string): Promise<CloudReadResult> {
    if (this.downloadingPaths.has(path)) return { kind: 'downloading' };
    const bytes = await this.fileStorage.readFile(`${ROOT_DIRECTORY}/${path}`);
    return bytes ? { kind: 'found', bytes } : { kind: 'missing' };
  }

  writeFile(path: string, bytes: Uint8Array): Promise<void> {
    return this.fileStorage.writeFile(`${ROOT_DIRECTORY}/${path}`, bytes);
  }

  deleteEntry(path: string): Promise<void> {
    return this.fileStorage.deleteEntry(`${ROOT_DIRECTORY}/${path}`);
  }
}
