import { DEFAULT_ENGINE_VERSION } from '../../../src/core/catalog';
import { getLineTokens } from '../../../src/core/language';

function listTokens(text: string) {
  return getLineTokens(text, DEFAULT_ENGINE_VERSION).map(
    ({ kind, from, to }) => `${kind} ${text.slice(from, to)}`,
  );
}

it('classifies each argument by its parameter', () => {
  expect(listTokens('setblock 1 ~ ~ stone keep')).toEqual([
    'command setblock',
    'coordinate 1 ~ ~',
    'identifier stone',
    'keyword keep',
  ]);
});

it('classifies the parts of a selector', () => {
  expect(listTokens('kill @e[r=5]')).toEqual([
    'command kill',
    'selector @e',
    'punctuation [',
    'property r',
    'punctuation =',
    'number 5',
    'punctuation ]',
  ]);
});

it('tells JSON keys from JSON strings', () => {
  expect(listTokens('tellraw @a {"text":"Hi"}').slice(2)).toEqual([
    'punctuation {',
    'property "text"',
    'punctuation :',
    'string "Hi"',
    'punctuation }',
  ]);
});

it('marks a selector inside a message', () => {
  expect(listTokens('say Hi @p!')).toEqual(['command say', 'string Hi ', 'selector @p', 'string !']);
});

it('marks the path of a called function', () => {
  expect(listTokens('execute run function a/b')).toContain('function a/b');
});

it('marks a comment as one token', () => {
  expect(listTokens('  # fill ~ @a')).toEqual(['comment # fill ~ @a']);
});

it('keeps highlighting after a syntax error', () => {
  expect(listTokens('telport @s ~1')).toEqual(['selector @s', 'coordinate ~1']);
});
