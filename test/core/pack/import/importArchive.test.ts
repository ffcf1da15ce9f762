import { importArchive } from '../../../../src/core/pack/import/importArchive';
import { IMPORT_LIMITS, type ImportLimits } from '../../../../src/core/pack/import/importLimits';
import type { ImportResult } from '../../../../src/core/pack/import/importResult';
import { readText } from '../../../../src/core/pack/packText';
import { completeTask } from '../../../../src/core/scheduler';
import {
  addPathPrefix,
  createManifest,
  createPackContents,
  createTestPack,
  createUuid,
  createZip,
  type FileContents,
} from '../packFixtures';

const RESOURCE_PACK = {
  'manifest.json': createManifest({ header: { name: 'Art' }, module: { type: 'resources' } }),
};
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';

function importFile(name: string, content: string | Uint8Array, limits: Partial<ImportLimits> = {}) {
  const bytes = Uint8Array.from(Buffer.from(content));
  return completeTask(
    importArchive({ name, bytes }, { createUuid, limits: { ...IMPORT_LIMITS, ...limits } }),
  );
}

async function importZip(contents: FileContents, limits?: Partial<ImportLimits>) {
  return importFile('Download.zip', await createZip(contents), limits);
}

/** Imports an uncompressed archive whose bytes were changed after it was written. */
async function importAlteredZip(contents: FileContents, alterText: (text: string) => string) {
  const archiveText = Buffer.from(await createZip(contents, 'STORE')).toString('latin1');
  return importFile('Download.zip', Buffer.from(alterText(archiveText), 'latin1'));
}

function getPacks(result: ImportResult) {
  if (result.kind !== 'found') throw new Error(`Expected packs, got ${JSON.stringify(result)}`);
  return result.packs;
}

const getFiles = (result: ImportResult) => getPacks(result)[0]!.files;
const getNames = (result: ImportResult) => getPacks(result).map(({ name }) => name);

describe('layouts', () => {
  it('skips a directory that is written as an empty file', async () => {
    expect(getFiles(await importZip(createPackContents({ functions: '' })))).toEqual(createTestPack());
  });

  it('refuses a file that has the path of a directory', async () => {
    expect(await importZip(createPackContents({ functions: 'say hi' }))).toEqual({ kind: 'duplicateEntry' });
  });

  it.each(['', 'Castle/', 'download/Castle/', './', '/'])('finds a manifest under %j', async (prefix) => {
    expect(getFiles(await importZip(addPathPrefix(prefix, createPackContents())))).toEqual(createTestPack());
  });

  it('converts backslashes', async () => {
    const result = await importZip({
      'BP\\manifest.json': createManifest(),
      'BP\\functions\\a.mcfunction': '',
    });
    expect([...getFiles(result).keys()]).toEqual(['manifest.json', 'functions/a.mcfunction']);
  });

  it('opens nested archives', async () => {
    const addOn = await createZip({ 'bp.mcpack': await createZip(createPackContents()) });
    expect(getFiles(await importZip({ 'castle.mcaddon': addOn }))).toEqual(createTestPack());
  });

  it('keeps an archive inside a pack as a file', async () => {
    const result = await importZip(createPackContents({ 'old.zip': await createZip(createPackContents()) }));
    expect(getFiles(result).has('old.zip')).toBe(true);
  });

  it('lists every behaviour pack', async () => {
    const result = await importZip({
      'a/manifest.json': createManifest(),
      'b/manifest.json': createManifest({ header: { name: 'Moat' } }),
    });
    expect(getNames(result)).toEqual(['Castle', 'Moat']);
  });

  it('names the resource pack that it skips', async () => {
    const result = await importZip({
      ...addPathPrefix('bp/', createPackContents()),
      ...addPathPrefix('rp/', RESOURCE_PACK),
    });
    expect(result).toMatchObject({ skippedContents: [{ kind: 'resourcePack', name: 'Art' }] });
  });

  it.each([
    ['world', undefined],
    ['world template', createManifest({ module: { type: 'world_template' } })],
  ])('finds the pack inside a %s', async (_, manifest) => {
    const packContents = addPathPrefix('behavior_packs/castle/', createPackContents());
    expect(
      getFiles(await importZip({ 'level.dat': 'x', 'manifest.json': manifest, ...packContents })),
    ).toEqual(createTestPack());
  });

  it('drops the files of file managers', async () => {
    const contents = createPackContents({
      '__MACOSX/._manifest.json': 'x',
      'functions/.DS_Store': 'x',
      'Thumbs.db': 'x',
    });
    expect(getFiles(await importZip(contents))).toEqual(createTestPack());
  });

  it('keeps the bytes of every other file', async () => {
    const overrides = {
      'functions/é.mcfunction': '\ufeffsay a\r\n',
      'structures/a.mcstructure': Uint8Array.of(0, 255),
      constructor: '',
    };
    expect(getFiles(await importZip(createPackContents(overrides)))).toEqual(createTestPack(overrides));
  });

  it('keeps directories apart whose names are not UTF-8', async () => {
    const contents = { 'AA/manifest.json': createManifest(), 'BB/manifest.json': createManifest() };
    const result = await importAlteredZip(contents, (text) =>
      text.replaceAll('AA/', '\xd0\xd0/').replaceAll('BB/', '\xd7\xca/'),
    );
    expect(getPacks(result)).toHaveLength(2);
  });
});

describe('manifests', () => {
  it.each([
    ['a BOM', `\ufeff${createManifest()}`],
    ['comments', `// Mine\n/* 2024 */${createManifest()}`],
    ['a trailing comma', createManifest().replace(/\n}$/, ',\n}')],
    ['format 1', createManifest({ format_version: 1, header: { min_engine_version: undefined } })],
    ['format 3', createManifest({ format_version: 3, header: { version: '1.0.0' } })],
    ['only a script module', createManifest({ module: { type: 'script' } })],
    ['a malformed UUID', createManifest({ header: { uuid: 'TODO' } })],
  ])('accepts %s', async (_, manifest) => {
    expect(getNames(await importZip({ 'manifest.json': manifest }))).toEqual(['Castle']);
  });

  it('corrects the letter case of Manifest.json', async () => {
    expect([...getFiles(await importZip({ 'Manifest.json': createManifest() })).keys()]).toEqual([
      'manifest.json',
    ]);
  });

  it('names a pack with an untranslated key after its directory', async () => {
    const result = await importZip({
      'Farm/manifest.json': createManifest({ header: { name: 'pack.name' } }),
    });
    expect(getNames(result)).toEqual(['Farm']);
  });
});

describe('a lone function', () => {
  it('gets a path that the game accepts', async () => {
    const files = getFiles(await importFile('My Café.mcfunction', 'say hi'));
    expect([...files.keys()]).toEqual(['manifest.json', 'pack_icon.png', 'functions/my_cafe.mcfunction']);
  });

  it('is recognized without its extension', async () => {
    const files = getFiles(await importFile('1042', '# Greeting\n\nsay hi'));
    expect(readText(files, 'functions/1042.mcfunction')).toBe('# Greeting\n\nsay hi');
  });

  it('is refused in UTF-16', async () => {
    expect(await importFile('a.mcfunction', Buffer.from('\ufeffsay hi', 'utf16le'))).toEqual({
      kind: 'unsupportedEncoding',
    });
  });
});

describe('refusals', () => {
  it.each([
    ['resourcePack', RESOURCE_PACK],
    ['skinPack', { 'manifest.json': createManifest({ module: { type: 'skin_pack' } }) }],
    ['javaPack', { 'pack.mcmeta': '{}', 'data/a/function/b.mcfunction': 'say hi' }],
    ['world', { 'level.dat': 'x' }],
    ['missingManifest', { 'functions/main.mcfunction': 'say hi' }],
    ['invalidManifest', { ...addPathPrefix('rp/', RESOURCE_PACK), 'bp/manifest.json': '{' }],
  ])('identifies %s', async (kind, contents) => {
    expect((await importZip(contents)).kind).toBe(kind);
  });

  it.each([
    ['emptyFile', ''],
    ['unsupportedFile', '<!doctype html><title>Download</title>'],
  ])('identifies %s behind a .mcpack name', async (kind, content) => {
    expect(await importFile('a.mcpack', content)).toEqual({ kind });
  });

  it('refuses a truncated archive', async () => {
    expect(await importAlteredZip(createPackContents(), (text) => text.slice(0, -30))).toEqual({
      kind: 'corruptArchive',
    });
  });

  it('refuses an archive whose directory lost an entry', async () => {
    const archive = Buffer.from(await createZip(createPackContents()));
    archive.write('XX', archive.lastIndexOf(CENTRAL_HEADER_SIGNATURE));
    expect(await importFile('a.zip', archive)).toEqual({ kind: 'corruptArchive' });
  });

  it('names the entry whose checksum is wrong', async () => {
    const result = await importAlteredZip(createPackContents(), (text) => text.replace('say hi', 'say ho'));
    expect(result).toEqual({ kind: 'corruptEntry', entryPath: 'functions/main.mcfunction' });
  });

  it('refuses two entries with one name', async () => {
    const result = await importAlteredZip(createPackContents({ 'a.txt': '1', 'b.txt': '2' }), (text) =>
      text.replaceAll('b.txt', 'a.txt'),
    );
    expect(result).toEqual({ kind: 'duplicateEntry' });
  });

  it('identifies an encrypted archive', async () => {
    const archive = Buffer.from(await createZip(createPackContents()));
    const flagsOffset = archive.indexOf(CENTRAL_HEADER_SIGNATURE) + 8;
    archive.writeUInt16LE(1, flagsOffset);
    expect(await importFile('a.zip', archive)).toEqual({ kind: 'encryptedArchive' });
  });

  it.each(['../a.txt', 'functions/../../a.txt', '..\\a.txt', 'C:\\a.txt'])(
    'refuses the path %s',
    async (entryPath) => {
      expect(await importZip(createPackContents({ [entryPath]: 'x' }))).toEqual({
        kind: 'unsafePath',
        entryPath,
      });
    },
  );
});

describe('limits', () => {
  it.each([
    ['fileSize', 100],
    ['inflatedSize', 100],
    ['entryCount', 3],
    ['archiveDepth', 1],
    ['pathLength', 20],
  ])('refuses past %s', async (limit, value) => {
    const result = await importZip({ 'a.mcpack': await createZip(createPackContents()) }, { [limit]: value });
    expect(result).toEqual({ kind: 'limitExceeded', limit });
  });

  it('accepts an archive at its limit', async () => {
    expect((await importZip(createPackContents(), { entryCount: 3, archiveDepth: 1 })).kind).toBe('found');
  });

  it('stops inflating an entry that declares a false size', async () => {
    const archive = Buffer.from(await createZip(createPackContents({ 'large.txt': 'a'.repeat(200_000) })));
    const inflatedSizeOffset = archive.lastIndexOf(CENTRAL_HEADER_SIGNATURE) + 24;
    archive.writeUInt32LE(1, inflatedSizeOffset);
    expect(await importFile('a.zip', archive, { inflatedSize: 100_000 })).toEqual({
      kind: 'limitExceeded',
      limit: 'inflatedSize',
    });
  });
});
