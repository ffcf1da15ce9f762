import type { FileStorage } from './FileStorage';

/** Lists every file below `directoryPath`, as paths relative to it. */
export async function listFilePaths(fileStorage: FileStorage, directoryPath: string): Promise<string[]> {
  const paths: string[] = [];
  for (const { name, isDirectory } of await fileStorage.listDirectory(directoryPath)) {
    if (!isDirectory) {
      paths.push(name);
      continue;
    }
    for (const path of await listFilePaths(fileStorage, `${directoryPath}/${name}`)) {
      paths.push(`${name}/${path}`);
    }
  }
  return paths;
}
