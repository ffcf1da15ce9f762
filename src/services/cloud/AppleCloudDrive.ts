import { File, Paths } from 'expo-file-system';
import type { CloudStorage } from 'react-native-cloud-storage';
import { assertSafeRelativePath } from '../files/safePaths';
import type { CloudAvailability, CloudDrive, CloudReadResult } from './CloudDrive';

export type CloudContainer = Pick<
  CloudStorage,
  'isCloudAvailable' | 'exists' | 'readdir' | 'triggerSync' | 'downloadFile' | 'uploadFile' | 'unlink'
>;

/** Until a file is downloaded, iCloud lists a placeholder named `.<name>.icloud` instead. */
const PLACEHOLDER_NAME_PATTERN = /^\.(.+)\.icloud$/;

/** The app's iCloud container. The library reads only UTF-8, so bytes pass through a temporary file. */
export class AppleCloudDrive implements CloudDrive {
  private transferCount = 0;

  constructor(private readonly container: CloudContainer) {}

  /** Available means signed in. Without a network, iOS queues the writes. */
  async getAvailability(): Promise<CloudAvailability> {
    return (await this.container.isCloudAvailable()) ? 'available' : 'unavailable';
  }

  /** The container needs no choice from the user. */
  async requestAccess(): Promise<void> {}

  async listRootNames(): Promise<string[]> {
    const names = (await this.container.exists('/')) ? await this.container.readdir('/') : [];
    return names.map((name) => name.replace(PLACEHOLDER_NAME_PATTERN, '$1'));
  }

  async readFile(path: string): Promise<CloudReadResult> {
    assertSafeRelativePath(path);
    const { container } = this;
    const isDownloaded = await container.exists(path);
    if (!isDownloaded && !(await container.exists(getPlaceholderPath(path)))) return { kind: 'missing' };
    // Also fetches a newer version of a downloaded file. It rejects for a file that iCloud has yet to register.
    await container.triggerSync(path).catch(() => undefined);
    if (!isDownloaded) return { kind: 'downloading' };
    return this.withTemporaryFile(async (file, localPath) => {
      await container.downloadFile(path, localPath);
      return { kind: 'found', bytes: await file.bytes() };
    });
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    assertSafeRelativePath(path);
    await this.withTemporaryFile(async (file, localPath) => {
      await file.write(bytes);
      await this.container.uploadFile(path, localPath, { mimeType: 'application/octet-stream' });
    });
  }

  async deleteEntry(path: string): Promise<void> {
    assertSafeRelativePath(path);
    for (const entryPath of [path, getPlaceholderPath(path)]) {
      if (await this.container.exists(entryPath)) await this.container.unlink(entryPath);
    }
  }

  private async withTemporaryFile<Result>(
    operation: (file: File, localPath: string) => Promise<Result>,
  ): Promise<Result> {
    const file = new File(Paths.cache, `icloud-transfer-${Date.now()}-${this.transferCount++}`);
    try {
      return await operation(file, decodeURIComponent(file.uri.replace('file://', '')));
    } finally {
      if (file.exists) file.delete();
    }
  }
}

function getPlaceholderPath(path: string): string {
  return path.replace(/[^/]+$/, '.$&.icloud');
}
