import * as fc from 'fast-check';
import { applyFileChanges } from '../../../src/core/pack/applyFileChanges';
import { editManifest } from '../../../src/core/pack/editManifest';
import { fixFailingChecks } from '../../../src/core/pack/export/fixFailingChecks';
import { runExportChecks } from '../../../src/core/pack/export/runExportChecks';
import { readManifest } from '../../../src/core/pack/manifest';
import {
  addTickFunction,
  getTickFunctionNames,
  readTickJson,
  removeTickFunction,
} from '../../../src/core/pack/tickJson';
import { runTaskSync } from '../../../src/core/scheduler';
import { getPropertyOptions } from '../../support/getPropertyOptions';
import { mutateText } from '../../support/mutateText';
import { createManifest, createTestPack, createUuid } from './packFixtures';

const OPTIONS = getPropertyOptions(100);
const FRAGMENTS = [...'[]{}",:\\\n\t -0', '', '// note\n', '/* note */', 'null', '1e999'];
const KEYS = [
  'format_version',
  'header',
  'modules',
  'name',
  'uuid',
  'version',
  'min_engine_version',
  'type',
  'values',
  '__proto__',
];
const VALUES = [null, -1, 3, '', 'text', '1.2.3', [], [1, 2, 3], ['main'], [{}], {}, { name: 'Other' }];

const DEEP_MANIFEST = createManifest({ metadata: JSON.parse('['.repeat(128) + ']'.repeat(128)) });
const MANY_MODULES_MANIFEST = createManifest({ modules: Array(101).fill({ type: 'data' }) });

/** Generates `text` with typing mistakes, or with one more property, which may repeat a key. */
function mutateJson(text: string) {
  const withProperty = fc
    .tuple(
      fc.constantFrom(...text.matchAll(/[{}]/g)),
      fc.constantFrom(...KEYS),
      fc.constantFrom<unknown>(...VALUES),
    )
    .map(([{ 0: brace, index }, key, value]) => {
      const property = `"${key}": ${JSON.stringify(value)}`;
      return (
        text.slice(0, index) + (brace === '{' ? `{${property},` : `,${property}}`) + text.slice(index + 1)
      );
    });
  return fc.oneof(withProperty, mutateText(fc.constant(text), FRAGMENTS));
}

describe('manifest.json', () => {
  const anyManifest = mutateJson(createManifest());
  const readableManifest = anyManifest.filter((text) => readManifest(text).kind === 'parsed');

  it('reads back every edit', async () => {
    const changes = {
      name: 'A "new" name',
      headerUuid: 'new',
      version: [4, 5, 6],
      minEngineVersion: [1, 20, 0],
    } as const;
    const property = fc.property(readableManifest, (text) => {
      expect(readManifest(editManifest(text, changes))).toMatchObject({ manifest: changes });
    });
    await fc.assert(property, OPTIONS);
  });

  it('passes the export checks after their fixes', async () => {
    const property = fc.property(anyManifest, (text) => {
      const files = createTestPack({ 'manifest.json': text });
      const changes = runTaskSync(fixFailingChecks(files, { name: 'Castle', createUuid }));
      const checks = runTaskSync(runExportChecks(applyFileChanges(files, changes)));
      expect(checks.filter(({ status }) => status === 'fail')).toEqual([]);
    });
    await fc.assert(property, { ...OPTIONS, examples: [[DEEP_MANIFEST], [MANY_MODULES_MANIFEST]] });
  });

  it('is invalid past the nesting limit', () => {
    expect(readManifest(DEEP_MANIFEST).kind).toBe('invalidJson');
  });

  it('is invalid past the module limit', () => {
    expect(readManifest(MANY_MODULES_MANIFEST)).toEqual({ kind: 'missingSection', section: 'modules' });
  });
});

describe('tick.json', () => {
  const readableTickJson = mutateJson('{\n  "values": [\n    "main",\n    "timer"\n  ]\n}').filter(
    (text) => readTickJson(text).kind === 'parsed',
  );

  it('locates the last of 50,000 entries', () => {
    const result = readTickJson(JSON.stringify({ values: Array(50_000).fill('main') }, undefined, 2));
    expect(result).toHaveProperty('entries.49999', { functionName: 'main', line: 50_002, from: 5, to: 9 });
  });

  it('keeps its entries when one is added', async () => {
    const property = fc.property(readableTickJson, (text) => {
      expect(getTickFunctionNames(addTickFunction(text, 'added'))).toEqual([
        ...getTickFunctionNames(text),
        'added',
      ]);
    });
    await fc.assert(property, OPTIONS);
  });

  it('keeps its other entries when one is removed', async () => {
    const property = fc.property(readableTickJson, (text) => {
      const expectedNames = getTickFunctionNames(text).filter((name) => name !== 'main');
      expect(getTickFunctionNames(removeTickFunction(text, 'main'))).toEqual(expectedNames);
    });
    await fc.assert(property, OPTIONS);
  });
});
