import { decode, encode } from 'fast-png';
import { applyFileChanges } from '../../../../src/core/pack/applyFileChanges';
import { createPackFiles } from '../../../../src/core/pack/createPackFiles';
import { planExportFix } from '../../../../src/core/pack/export/exportFixes';
import { fixFailingChecks } from '../../../../src/core/pack/export/fixFailingChecks';
import { runExportChecks } from '../../../../src/core/pack/export/runExportChecks';
import { findManifest } from '../../../../src/core/pack/manifest';
import type { PackFiles } from '../../../../src/core/pack/packFiles';
import { readText } from '../../../../src/core/pack/packText';
import { runTaskSync } from '../../../../src/core/scheduler';
import { createManifest, createTestPack, createUuid, HEADER_UUID, type FileContents } from '../packFixtures';

const FIX_CONTEXT = { name: 'Castle', createUuid };
const VERSION_1_UUID = '11111111-1111-1111-1111-111111111111';

function listProblems(files: PackFiles) {
  return runTaskSync(runExportChecks(files)).flatMap(({ status, problem }) =>
    problem ? `${status} ${problem.code}` : [],
  );
}

function fixPack(overrides: FileContents) {
  const files = createTestPack(overrides);
  return applyFileChanges(files, runTaskSync(fixFailingChecks(files, FIX_CONTEXT)));
}

const overrideManifest = (fields: Parameters<typeof createManifest>[0]) => ({
  'manifest.json': createManifest(fields),
});

it('passes the five checks on a new pack', () => {
  expect(runTaskSync(runExportChecks(createPackFiles(FIX_CONTEXT)))).toEqual(
    ['manifest', 'uuids', 'versions', 'icon', 'functions'].map((id) => ({ id, status: 'pass' })),
  );
});

it('passes string versions', () => {
  expect(listProblems(createTestPack(overrideManifest({ header: { version: '1.0.0' } })))).toEqual([]);
});

describe.each<[string, string, FileContents]>([
  ['no manifest', 'missingManifest', { 'manifest.json': undefined }],
  ['a truncated manifest', 'invalidManifestJson', { 'manifest.json': '{ "header": { "uuid": "1111' }],
  ['no name', 'incompleteManifest', overrideManifest({ header: { name: ' ' } })],
  ['no modules', 'incompleteManifest', overrideManifest({ modules: [] })],
  ['a malformed UUID', 'invalidUuid', overrideManifest({ header: { uuid: 'abc' } })],
  ['one UUID twice', 'duplicateUuid', overrideManifest({ module: { uuid: HEADER_UUID } })],
  ['a short module version', 'invalidVersion', overrideManifest({ module: { version: [1, 0] } })],
  [
    'no engine version',
    'missingEngineVersion',
    overrideManifest({ header: { min_engine_version: undefined } }),
  ],
  ['no icon', 'missingIcon', { 'pack_icon.png': undefined }],
  ['a GIF as its icon', 'iconNotPng', { 'pack_icon.png': 'GIF89a' }],
  [
    'a wide icon',
    'iconNotSquare',
    { 'pack_icon.png': encode({ width: 2, height: 1, data: new Uint8Array(8) }) },
  ],
  ['no function', 'noFunctions', { 'functions/main.mcfunction': undefined }],
])('a pack with %s', (_, code, overrides) => {
  it(`fails with ${code}`, () => {
    expect(listProblems(createTestPack(overrides))).toEqual([`fail ${code}`]);
  });

  it('passes after the fix', () => {
    expect(listProblems(fixPack(overrides))).toEqual([]);
  });
});

it.each<[string, FileContents]>([
  ['notVersion4Uuid', overrideManifest({ header: { uuid: VERSION_1_UUID } })],
  ['needsOtherPacks', overrideManifest({ dependencies: [{ uuid: VERSION_1_UUID, version: [1, 0, 0] }] })],
  ['byteOrderMark', { 'functions/a.mcfunction': '\ufeffsay hi' }],
  ['notUtf8', { 'functions/a.mcfunction': Buffer.from('say §a', 'latin1') }],
  ['conflictCopies', { 'functions/main.conflict-1.mcfunction': 'say old' }],
])('only warns about %s', (code, overrides) => {
  expect(listProblems(createTestPack(overrides))).toEqual([`warning ${code}`]);
});

describe('fixes', () => {
  const manifestWithoutComma = createManifest({ metadata: { authors: ['Sam'] } }).replace(
    '"Castle",',
    '"Castle"',
  );

  it('keep the header UUID of a duplicate pair', () => {
    expect(findManifest(fixPack(overrideManifest({ module: { uuid: HEADER_UUID } })))?.headerUuid).toBe(
      HEADER_UUID,
    );
  });

  it('keep every readable field of a broken manifest', () => {
    const text = readText(fixPack({ 'manifest.json': manifestWithoutComma }), 'manifest.json');
    expect(JSON.parse(text)).toMatchObject({ header: { uuid: HEADER_UUID }, metadata: { authors: ['Sam'] } });
  });

  it('back up a broken manifest', () => {
    expect(readText(fixPack({ 'manifest.json': manifestWithoutComma }), 'manifest.json.bak')).toBe(
      manifestWithoutComma,
    );
  });

  it('keep the picture of an icon that was decoded', () => {
    const iconImage = { width: 1, height: 1, data: Uint8Array.of(255, 0, 0, 255) };
    const files = createTestPack({ 'pack_icon.png': 'GIF89a' });
    const changes = runTaskSync(fixFailingChecks(files, { ...FIX_CONTEXT, iconImage }));
    const { data } = decode(applyFileChanges(files, changes).get('pack_icon.png'));
    expect([...data.subarray(0, 4)]).toEqual([255, 0, 0, 255]);
  });

  it('back up an icon that cannot be converted', () => {
    expect(readText(fixPack({ 'pack_icon.png': 'GIF89a' }), 'pack_icon.png.bak')).toBe('GIF89a');
  });

  it('remove nothing but the BOM', () => {
    const path = 'functions/a.mcfunction';
    const files = createTestPack({ [path]: '\ufeffa\r\nb\n' });
    const changes = runTaskSync(planExportFix({ code: 'byteOrderMark', paths: [path] }, files, FIX_CONTEXT));
    expect(applyFileChanges(files, changes)).toEqual(createTestPack({ [path]: 'a\r\nb\n' }));
  });
});
