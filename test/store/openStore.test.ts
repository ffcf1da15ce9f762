import { MemoryFileStorage } from '../../dev/standIns/MemoryFileStorage';
import { encodeText } from '../../src/core/pack/packText';
import { openStore } from '../../src/store/openStore';
// Users have this format on their devices. Never edit the fixture: add one for each new version.
import version1Store from './fixtures/store-version-1.json';

function createDisk(storeText: string) {
  return new MemoryFileStorage([['store/store.json', encodeText(storeText)]]);
}

it('opens a version 1 store without losing a cell or value', async () => {
  const store = await openStore(createDisk(JSON.stringify(version1Store)));
  expect(store.getContent()).toMatchObject([version1Store.tables, version1Store.values]);
});

it('saves the same format that it opens', async () => {
  const disk = createDisk(JSON.stringify(version1Store));
  await openStore(disk);
  expect(JSON.parse(new TextDecoder().decode(disk.files.get('store/store.json')))).toMatchObject(
    version1Store,
  );
});

it('starts without usage consent', async () => {
  expect((await openStore(new MemoryFileStorage())).getValue('usageConsent')).toBe('unasked');
});

it('replaces an invalid value with its default', async () => {
  const disk = createDisk('{"formatVersion":1,"tables":{},"values":{"theme":"plaid","language":"de"}}');
  expect((await openStore(disk)).getValues()).toMatchObject({ theme: 'system', language: 'de' });
});

it.each([
  ['truncated', '{"formatVersion":1,"tab'],
  ['empty', ''],
  ['from a later format', '{"formatVersion":2,"tables":{},"values":{}}'],
])('backs up a file that is %s', async (_, storeText) => {
  const disk = createDisk(storeText);
  await openStore(disk);
  const [backup] = await disk.listDirectory('store/backups');
  expect(disk.files.get(`store/backups/${backup?.name}/store.json`)).toEqual(encodeText(storeText));
});

it('leaves a file that cannot be read untouched', async () => {
  const disk = createDisk(JSON.stringify(version1Store));
  disk.faults.isReadFailing = true;
  await expect(openStore(disk)).rejects.toThrow('EIO');
  expect(disk.faults.mutationCount).toBe(0);
});
