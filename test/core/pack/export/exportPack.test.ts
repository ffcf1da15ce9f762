import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { ClassicLevel } from 'classic-level';
import JSZip from 'jszip';
import { parseUncompressed } from 'prismarine-nbt';
import { exportPack, getExportFileName } from '../../../../src/core/pack/export/exportPack';
import { importArchive } from '../../../../src/core/pack/import/importArchive';
import { completeTask } from '../../../../src/core/scheduler';
import { createTestPack, createUuid, HEADER_UUID } from '../packFixtures';

describe('.mcpack', () => {
  it('imports again as identical files', async () => {
    const largeText = Array.from({ length: 20_000 }, (_, index) => `say ${index}`).join('\r\n');
    const files = createTestPack({ 'functions/城.mcfunction': largeText, 'scripts/empty.js': '' });
    const archive = await completeTask(exportPack(files, { format: 'mcpack', name: 'Castle' }));
    expect(await completeTask(importArchive(archive, { createUuid }))).toHaveProperty('packs.0.files', files);
  });

  it('leaves conflict copies out', async () => {
    const files = createTestPack({ 'functions/main.conflict-1.mcfunction': 'say old' });
    const { bytes } = await completeTask(exportPack(files, { format: 'mcpack', name: 'Castle' }));
    expect(Object.keys((await JSZip.loadAsync(bytes)).files)).toEqual([
      'manifest.json',
      'pack_icon.png',
      'functions/main.mcfunction',
    ]);
  });

  it.each([
    ['Cozy Cottage', 'Cozy_Cottage.mcpack'],
    ['../a/b: 100%', 'a_b_100.mcpack'],
    ['§6城', '城.mcpack'],
    ['🏰', 'pack.mcpack'],
  ])('names the file of %j %s', (name, expectedFileName) => {
    expect(getExportFileName({ format: 'mcpack', name })).toBe(expectedFileName);
  });
});

describe('.mcworld', () => {
  const databaseDirectory = mkdtempSync(join(tmpdir(), 'world-db-'));
  let zip: JSZip;
  let levelData: Buffer;
  const readTags = () => parseUncompressed(levelData.subarray(8), 'little').value;

  beforeAll(async () => {
    const { bytes } = await completeTask(
      exportPack(createTestPack(), { format: 'mcworld', name: 'Château 🏰' }),
    );
    zip = await JSZip.loadAsync(bytes);
    levelData = await zip.file('level.dat')!.async('nodebuffer');
  });
  afterAll(() => rmSync(databaseDirectory, { recursive: true }));

  it('starts level.dat with the Bedrock header', () => {
    expect([levelData.readInt32LE(0), levelData.readInt32LE(4)]).toEqual([10, levelData.length - 8]);
  });

  it('is a flat creative world with cheats on', () => {
    expect(readTags()).toMatchObject({
      Generator: { type: 'int', value: 2 },
      GameType: { type: 'int', value: 1 },
      commandsEnabled: { type: 'byte', value: 1 },
      cheatsEnabled: { type: 'byte', value: 1 },
    });
  });

  it('writes each tag with the type that the game expects', () => {
    expect(readTags()).toMatchObject({
      LastPlayed: { type: 'long' },
      lastOpenedWithVersion: { type: 'list', value: { type: 'int', value: [1, 20, 0, 0, 1] } },
      abilities: { value: { flySpeed: { type: 'float' } } },
    });
  });

  it('names the level without emoji', () => {
    expect(readTags().LevelName?.value).toBe('Château');
  });

  it('contains the pack', async () => {
    expect(await zip.file('behavior_packs/chateau/functions/main.mcfunction')!.async('text')).toBe(
      'say hi\n',
    );
  });

  it('activates the pack', async () => {
    const activePacks = JSON.parse(await zip.file('world_behavior_packs.json')!.async('text'));
    expect(activePacks).toEqual([{ pack_id: HEADER_UUID, version: [1, 0, 0] }]);
  });

  it('holds an empty database that LevelDB opens', async () => {
    for (const entry of zip.file(/^db\//)) {
      writeFileSync(join(databaseDirectory, basename(entry.name)), await entry.async('nodebuffer'));
    }
    const database = new ClassicLevel(databaseDirectory, { createIfMissing: false });
    const keys = await database.keys().all();
    await database.close();
    expect(keys).toEqual([]);
  });
});
