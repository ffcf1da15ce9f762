import { planReplacement, searchPack } from '../../../src/core/editing/searchPack';
import { runTaskSync } from '../../../src/core/scheduler';
import { createPackReader } from './createPackReader';

function findMatches(fileText, text, isCaseSensitive = false) {
  return runTaskSync(searchPack(createPackReader({ 'a.txt': fileText }), { text, isCaseSensitive }));
}

function replaceMatches(fileText, text, replacement) {
  const pack = createPackReader({ 'a.txt': fileText });
  return runTaskSync(planReplacement(pack, { text, isCaseSensitive: false }, replacement))[0]?.text;
}

it('reports the position of a match', () => {
  expect(findMatches('a\n\nsay Stone', 'stone')).toEqual([{ path: 'a.txt', line: 3, from: 4, to: 9 }]);
});

it('matches letter case on request', () => {
  expect(findMatches('Stone', 'stone', true)).toEqual([]);
});

it('treats pattern characters as text', () => {
  expect(findMatches('@e[r=1] @er', '@e[r')).toHaveLength(1);
});

it('stops listing at 1,000 matches', () => {
  expect(findMatches('a'.repeat(2000), 'a')).toHaveLength(1000);
});

it('replaces the matches beyond the listed ones', () => {
  expect(replaceMatches('a'.repeat(2000), 'a', 'b')).toBe('b'.repeat(2000));
});

it('inserts a replacement literally', () => {
  expect(replaceMatches('a', 'a', '$&$1')).toBe('$&$1');
});

it('leaves a file in another encoding unchanged', () => {
  expect(replaceMatches('a\ufffd', 'a', 'b')).toBeUndefined();
});
