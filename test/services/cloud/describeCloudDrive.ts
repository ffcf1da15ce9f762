import type { CloudDrive } from '../../../src/services/cloud/CloudDrive';

/** The contract that every CloudDrive fulfils. */
export function describeCloudDrive(name: string, createDrive: () => CloudDrive) {
  describe(name, () => {
    let drive: CloudDrive;

    async function readNumbers(path: string) {
      const result = await drive.readFile(path);
      return result.kind === 'found' ? [...result.bytes] : result.kind;
    }

    beforeEach(async () => {
      drive = createDrive();
      await drive.requestAccess();
      await drive.getAvailability();
      await drive.writeFile('project/pack/icon.png', Uint8Array.of(0, 255, 13));
    });

    it('is available once access was granted', async () => {
      expect(await drive.getAvailability()).toBe('available');
    });

    it('reads bytes that are not UTF-8', async () => {
      expect(await readNumbers('project/pack/icon.png')).toEqual([0, 255, 13]);
    });

    it('replaces a file with shorter content', async () => {
      await drive.writeFile('project/pack/icon.png', Uint8Array.of(7));
      expect(await readNumbers('project/pack/icon.png')).toEqual([7]);
    });

    it('keeps an empty file', async () => {
      await drive.writeFile('project/empty', new Uint8Array());
      expect(await readNumbers('project/empty')).toEqual([]);
    });

    it('reports a file in a missing directory as missing', async () => {
      expect(await readNumbers('other/index.json')).toBe('missing');
    });

    it('lists the names at its root in a later sync', async () => {
      await drive.getAvailability();
      expect(await drive.listRootNames()).toEqual(['project']);
    });

    it.each(['project/pack/icon.png', 'project/pack'])('deletes %s', async (path) => {
      await drive.deleteEntry(path);
      expect(await readNumbers('project/pack/icon.png')).toBe('missing');
    });

    it('ignores the deletion of a missing entry', async () => {
      await expect(drive.deleteEntry('other/pack')).resolves.toBeUndefined();
    });

    it('refuses to write outside its root', async () => {
      await expect(drive.writeFile('../outside', Uint8Array.of(1))).rejects.toThrow('path must be relative');
    });
  });
}
