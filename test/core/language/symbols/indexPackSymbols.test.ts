import {
  findDefinition,
  findReferences,
  indexPackSymbols,
  type SymbolCache,
} from '../../../../src/core/language';
import { createPackSource } from '../../../../src/core/pack/packSource';
import { runTaskSync } from '../../../../src/core/scheduler';
import { indexPack } from './indexPack';

describe('findReferences', () => {
  it('lists calls and tick.json entries', () => {
    const { index } = indexPack({ main: 'say hi\nfunction loop', loop: '' }, '{"values":["loop"]}');
    expect(findReferences(index, { kind: 'function', name: 'loop' })).toMatchObject([
      { path: 'functions/main.mcfunction', line: 2, from: 9, to: 13 },
      { path: 'functions/tick.json', line: 1, from: 12, to: 16 },
    ]);
  });

  it('keeps a tag apart from an objective of the same name', () => {
    const { index } = indexPack({ main: 'kill @a[tag=red,scores={red=1}]' });
    expect(findReferences(index, { kind: 'tag', name: 'red' })).toHaveLength(1);
  });
});

describe('findDefinition', () => {
  it('finds the file of a function in any letter case', () => {
    const { source, index } = indexPack({ 'a/Roof': '' });
    expect(findDefinition(source, index, { kind: 'function', name: 'a/roof' })?.path).toBe(
      'functions/a/Roof.mcfunction',
    );
  });

  it('finds nothing for a missing function', () => {
    const { source, index } = indexPack({ main: 'function missing' });
    expect(findDefinition(source, index, { kind: 'function', name: 'missing' })).toBeUndefined();
  });

  it('finds the line that creates an objective', () => {
    const { source, index } = indexPack({
      main: 'scoreboard players add @s coins 1\nscoreboard objectives add coins dummy',
    });
    expect(findDefinition(source, index, { kind: 'objective', name: 'coins' })?.line).toBe(2);
  });

  it('finds the line that adds a tag', () => {
    const { source, index } = indexPack({ main: 'tag @a[tag=red] add blue\ntag @s add red' });
    expect(findDefinition(source, index, { kind: 'tag', name: 'red' })?.line).toBe(2);
  });
});

describe('with the cache of an earlier run', () => {
  function indexTwice(before: Record<string, string>, after: Record<string, string>) {
    const cache: SymbolCache = new Map();
    runTaskSync(indexPackSymbols(createPackSource(before), cache));
    return { cache, index: runTaskSync(indexPackSymbols(createPackSource(after), cache)) };
  }

  it('renumbers a line that moved', () => {
    const { index } = indexTwice({ main: 'tag @s add red' }, { main: '\ntag @s add red' });
    expect(index.tag.get('red')).toMatchObject([{ line: 2 }]);
  });

  it('releases a deleted file', () => {
    const { cache } = indexTwice({ main: '', old: 'tag @s add red' }, { main: '' });
    expect([...cache.keys()]).toEqual(['functions/main.mcfunction']);
  });
});
