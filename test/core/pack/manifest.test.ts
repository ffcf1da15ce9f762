import { editManifest } from '../../../src/core/pack/editManifest';
import { findManifest, readManifest } from '../../../src/core/pack/manifest';
import { readPackTitle } from '../../../src/core/pack/packTitle';
import { createManifest, createTestPack } from './packFixtures';

function readHeaderVersion(version: unknown) {
  return findManifest(createTestPack({ 'manifest.json': createManifest({ header: { version } }) }))?.version;
}

describe('readManifest', () => {
  it.each([[[1, 2, 3]], ['1.2.3'], ['1.2.3-beta']])('reads the version %j', (version) => {
    expect(readHeaderVersion(version)).toEqual([1, 2, 3]);
  });

  it.each([[[1, 2]], [[1, 2, -3]], [[1, 2, 3.5]], [['1', '2', '3']], ['one'], [1]])(
    'rejects the version %j',
    (version) => {
      expect(readHeaderVersion(version)).toBeUndefined();
    },
  );

  it('reports the line of a syntax error', () => {
    expect(readManifest('{\n"header": {}\n"modules": []}')).toEqual({ kind: 'invalidJson', line: 3 });
  });

  it('rejects a truncated file', () => {
    expect(readManifest(createManifest().slice(0, -1)).kind).toBe('invalidJson');
  });

  it('rejects nesting that overflows the parser', () => {
    expect(readManifest('['.repeat(100_000)).kind).toBe('invalidJson');
  });

  it('names a missing section', () => {
    expect(readManifest('{ "header": {} }')).toEqual({ kind: 'missingSection', section: 'modules' });
  });
});

describe('editManifest', () => {
  it('changes nothing but the edited value', () => {
    const text = `// By Sam\n${createManifest({ metadata: { authors: ['Sam'] } })}`;
    expect(editManifest(text, { name: 'Fort' })).toBe(text.replace('Castle', 'Fort'));
  });

  it('escapes quotes in a name', () => {
    expect(JSON.parse(editManifest(createManifest(), { name: 'A "B" \\ $&' })).header.name).toBe(
      'A "B" \\ $&',
    );
  });

  it('keeps a string version a string', () => {
    const text = editManifest(createManifest({ header: { version: '1.0.0' } }), { version: [1, 0, 1] });
    expect(JSON.parse(text).header.version).toBe('1.0.1');
  });

  it('keeps the suffix of an unchanged version', () => {
    const text = createManifest({ header: { version: '1.0.0-beta' } });
    expect(editManifest(text, { version: [1, 0, 0] })).toBe(text);
  });

  it('adds a version to format 3 as a string', () => {
    const text = createManifest({ format_version: 3, header: { min_engine_version: undefined } });
    expect(JSON.parse(editManifest(text, { minEngineVersion: [1, 21, 0] })).header.min_engine_version).toBe(
      '1.21.0',
    );
  });
});

describe('readPackTitle', () => {
  function readName(name: string, languageText?: string) {
    const manifest = createManifest({ header: { name } });
    return readPackTitle(createTestPack({ 'manifest.json': manifest, 'texts/en_US.lang': languageText }))
      .name;
  }

  it('removes formatting codes', () => {
    expect(readName('§l§6Gold §rRush')).toBe('Gold Rush');
  });

  it('resolves a translation key', () => {
    expect(readName('pack.name', '\ufeffpack.name=Sky Farm\t## Title\r\n')).toBe('Sky Farm');
  });

  it('is empty for a key without a translation', () => {
    expect(readName('pack.name')).toBe('');
  });
});
