import * as fc from 'fast-check';
import { importArchive } from '../../../../src/core/pack/import/importArchive';
import { completeTask } from '../../../../src/core/scheduler';
import { assertSafeRelativePath } from '../../../../src/services/files/safePaths';
import { getPropertyOptions } from '../../../support/getPropertyOptions';
import { addPathPrefix, createManifest, createUuid, createZip } from '../packFixtures';

const OPTIONS = getPropertyOptions(100);
const CONTENTS = { 'manifest.json': createManifest(), 'functions/main.mcfunction': 'say hi\n' };
const SEGMENTS = [
  '',
  '.',
  '..',
  ' ',
  'C:',
  'é',
  '%2e%2e',
  '__proto__',
  '__MACOSX',
  'pack',
  'functions',
  'Functions',
  'manifest.json',
  'Manifest.json',
  'Pack_Icon.png',
  'pack_icon.png',
  'TICK.json',
  'level.dat',
  'inner.mcpack',
];

const anyPath = fc
  .tuple(fc.array(fc.constantFrom(...SEGMENTS), { minLength: 1, maxLength: 3 }), fc.constantFrom('/', '\\'))
  .map(([segments, separator]) => segments.join(separator));

const anyLayout = fc
  .tuple(
    fc.constantFrom('', 'pack/'),
    fc.array(fc.tuple(anyPath, fc.constantFrom('', 'text', createManifest())), { maxLength: 5 }),
  )
  .map(([prefix, entries]) => addPathPrefix(prefix, { ...Object.fromEntries(entries), ...CONTENTS }));

/** Returns no pack when the archive is refused. */
async function importPacks(bytes: Uint8Array) {
  const result = await completeTask(importArchive({ name: 'Castle.mcpack', bytes }, { createUuid }));
  return result.kind === 'found' ? result.packs : [];
}

it('imports only paths that a file system can hold, whatever the layout', async () => {
  const property = fc.asyncProperty(anyLayout, async (contents) => {
    for (const { files } of await importPacks(await createZip(contents, 'STORE'))) {
      const paths = [...files.keys()];
      paths.forEach(assertSafeRelativePath);
      expect(paths.filter((path) => paths.some((otherPath) => otherPath.startsWith(`${path}/`)))).toEqual([]);
    }
  });
  const caseCollision = { ...CONTENTS, 'Pack_Icon.png': '', 'pack_icon.png/a': '' };
  await fc.assert(property, { ...OPTIONS, examples: [[caseCollision]] });
});

it('never imports altered content from a damaged archive', async () => {
  const intactBytes = await createZip(CONTENTS);
  const damage = fc.tuple(fc.nat(intactBytes.length - 1), fc.nat(255));
  const property = fc.asyncProperty(fc.array(damage, { minLength: 1, maxLength: 3 }), async (damages) => {
    const bytes = intactBytes.slice();
    for (const [offset, byte] of damages) bytes[offset] = byte;
    for (const { files } of await importPacks(bytes)) {
      const texts = [...files.values()].map((fileBytes) => Buffer.from(fileBytes).toString());
      expect(Object.values(CONTENTS)).toEqual(expect.arrayContaining(texts));
    }
  });
  await fc.assert(property, OPTIONS);
});
