import { setImmediate as waitForSave } from 'node:timers/promises';
import { MemoryFileStorage } from '../../dev/standIns/MemoryFileStorage';
import { encodeText } from '../../src/core/pack/packText';
import { openStore } from '../../src/store/openStore';
// Users have this format on their devices. Never edit the fixture: add one for each new version.
import version1Store from './fixtures/store-version-1.json';

function createDisk(storeText: string) {
  return new MemoryFileStorage([['store/store.json', encodeText(storeText)]]);
}

it('opens a version 1 store without losing a cell or value', async () => {
  const { store } = await openStore(createDisk(JSON.stringify(version1Store)));
  expect(store.getContent()).toMatchObject([version1Store.tables, version1Store.values]);
});

it('saves the same format that it opens', async () => {
  const disk = createDisk(JSON.stringify(version1Store));
  const { store } = await openStore(disk);
  store.setRow('labProgress', 'new', { stepIndex: 1 });
  await waitForSave();
  expect(JSON.parse(new TextDecoder().decode(disk.files.get('store/store.json')))).toMatchObject(
    version1Store,
  );
});

it('starts without usage consent', async () => {
  expect((await openStore(new MemoryFileStorage())).store.getValue('usageConsent')).toBe('unasked');
});

it('replaces an invalid value with its default', async () => {
  const disk = createDisk('{"formatVersion":1,"tables":{},"values":{"theme":"plaid","language":"de"}}');
  expect((await openStore(disk)).store.getValues()).toMatchObject({ theme: 'system', language: 'de' });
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

it('reports that a corrupt file reset the store', async () => {
  expect((await openStore(createDisk('{'))).wasReset).toBe(true);
});

it('reports no reset on a fresh install', async () => {
  expect((await openStore(new MemoryFileStorage())).wasReset).toBe(false);
});

describe('on a full disk', () => {
  async function openOnFullDisk() {
    const disk = createDisk(JSON.stringify(version1Store));
    disk.faults.isDiskFull = true;
    return { disk, ...(await openStore(disk)) };
  }

  it('reports no failure before the first change', async () => {
    expect((await openOnFullDisk()).hasFailedSave.getValue()).toBe(false);
  });

  it('reports a change that could not be saved', async () => {
    const { store, hasFailedSave } = await openOnFullDisk();
    store.setValue('editorFontSize', 21);
    await waitForSave();
    expect(hasFailedSave.getValue()).toBe(true);
  });

  it('saves that change on a retry once there is space', async () => {
    const { disk, store, flush } = await openOnFullDisk();
    store.setValue('editorFontSize', 21);
    await waitForSave();
    disk.faults.isDiskFull = false;
    await flush();
    expect((await openStore(disk)).store.getValue('editorFontSize')).toBe(21);
  });
});
