import type { FileStorage } from '../../../src/services/files/FileStorage';
import { listFilePaths } from '../../../src/services/files/listFilePaths';

/** The contract that every FileStorage fulfils. */
export function describeFileStorage(name: string, createStorage: () => FileStorage) {
  describe(name, () => {
    let storage: FileStorage;
    const readNumbers = async (path: string) => [...(await storage.readFile(path))!];

    beforeEach(async () => {
      storage = createStorage();
      await storage.writeFile('root/a/file', Uint8Array.of(0, 255, 13));
    });

    it('reads the bytes that were written', async () => {
      expect(await readNumbers('root/a/file')).toEqual([0, 255, 13]);
    });

    it('replaces a file with shorter content', async () => {
      await storage.writeFile('root/a/file', Uint8Array.of(7));
      expect(await readNumbers('root/a/file')).toEqual([7]);
    });

    it('writes only the viewed part of a buffer', async () => {
      await storage.writeFile('root/view', Uint8Array.of(1, 2, 3).subarray(1, 2));
      expect(await readNumbers('root/view')).toEqual([2]);
    });

    it('tells an empty file from a missing one', async () => {
      await storage.writeFile('root/empty', new Uint8Array());
      expect(await readNumbers('root/empty')).toEqual([]);
      expect(await storage.readFile('root/missing')).toBeUndefined();
    });

    it('lists only direct children', async () => {
      expect(await storage.listDirectory('root')).toEqual([{ name: 'a', isDirectory: true }]);
    });

    it('lists a missing directory as empty', async () => {
      expect(await storage.listDirectory('missing')).toEqual([]);
    });

    it('keeps a name with characters that are special in a URI', async () => {
      await storage.writeFile('other/50% #1? 城', Uint8Array.of(1));
      expect(await listFilePaths(storage, 'other')).toEqual(['50% #1? 城']);
    });

    it('moves a file into a new directory', async () => {
      await storage.moveEntry('root/a/file', 'root/b/c');
      expect(await listFilePaths(storage, 'root')).toEqual(['b/c/file']);
    });

    it('moves a directory with its content', async () => {
      await storage.moveEntry('root/a', 'root/b');
      expect(await listFilePaths(storage, 'root')).toEqual(['b/a/file']);
    });

    it('refuses a move onto an existing directory', async () => {
      await storage.writeFile('root/b/a/other', Uint8Array.of(1));
      await expect(storage.moveEntry('root/a', 'root/b')).rejects.toThrow('exists');
    });

    it('deletes a directory but not a sibling with the same prefix', async () => {
      await storage.writeFile('root/ab/file', Uint8Array.of(1));
      await storage.deleteEntry('root/a');
      expect(await listFilePaths(storage, 'root')).toEqual(['ab/file']);
    });

    it('ignores the deletion of a missing entry', async () => {
      await expect(storage.deleteEntry('root/missing')).resolves.toBeUndefined();
    });

    it('has no URI for a missing file', async () => {
      expect(await storage.getFileUri('root/missing')).toBeUndefined();
    });

    it.each(['../outside', '/absolute', 'root/../../outside', 'root\\file'])(
      'refuses to write %s',
      async (path) => {
        await expect(storage.writeFile(path, Uint8Array.of(1))).rejects.toThrow('path must be relative');
      },
    );
  });
}
