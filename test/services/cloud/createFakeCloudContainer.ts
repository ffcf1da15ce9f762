import { File } from 'expo-file-system';
import { listChildEntries, selectEntryPaths } from '../../../dev/standIns/flatPaths';

/** Stands in for react-native-cloud-storage's iCloud module, with the errors of its Swift source. */
export function createFakeCloudContainer(paths: readonly string[] = []) {
  const resolvePath = (path: string) => (path === '/' ? 'Documents' : `Documents/${path}`);
  const files = new Map(paths.map((path) => [resolvePath(path), new Uint8Array()]));
  const selectPaths = (path: string) => selectEntryPaths(files.keys(), resolvePath(path));

  function assertExists(path: string) {
    if (selectPaths(path).length === 0) throw new Error('ERR_FILE_NOT_FOUND');
  }

  return {
    isCloudAvailable: jest.fn(async () => true),
    triggerSync: jest.fn(async () => {}),
    exists: async (path: string) => selectPaths(path).length > 0,
    async readdir(path: string) {
      assertExists(path);
      return listChildEntries(files.keys(), resolvePath(path)).map((entry) => entry.name);
    },
    async downloadFile(path: string, localPath?: string) {
      assertExists(path);
      const localFile = new File(`file://${localPath}`);
      if (localFile.exists) throw new Error('ERR_FILE_EXISTS');
      await localFile.write(files.get(resolvePath(path))!);
    },
    async uploadFile(path: string, localPath: string) {
      files.set(resolvePath(path), await new File(`file://${localPath}`).bytes());
    },
    async unlink(path: string) {
      assertExists(path);
      for (const filePath of selectPaths(path)) files.delete(filePath);
    },
  };
}
