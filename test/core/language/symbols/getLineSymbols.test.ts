import { DEFAULT_ENGINE_VERSION } from '../../../../src/core/catalog';
import { findSymbolAt, getLineSymbols, getRangeText } from '../../../../src/core/language';
import { readCaretFixture } from '../readCaretFixture';

function describeSymbols(lineText: string) {
  return getLineSymbols(lineText, DEFAULT_ENGINE_VERSION).map(
    (symbol) => `${symbol.kind} ${getRangeText(lineText, symbol)}`,
  );
}

it.each([
  ['execute as @a run function a/b', ['function a/b']],
  ['execute if entiy @p run function a/b', ['function a/b']],
  ['schedule delay add a/b 5', ['function a/b']],
  ['tag @a[tag=!red] add "team blue"', ['tag red', 'tag team blue']],
  ['kill @a[scores={coins=1..,lives=0}]', ['objective coins', 'objective lives']],
  [
    'scoreboard players operation #total sum += @a coins',
    ['scoreHolder #total', 'objective sum', 'objective coins'],
  ],
  ['say Go @a[tag=red]', ['tag red']],
  ['tellraw @a {"rawtext":[{"score":{"name":"*","objective":"coins"}}]}', ['objective coins']],
  [
    'tellraw @a {"rawtext":[{"selector":"@a[tag=\\"a b\\",scores={coins=1}]"}]}',
    ['tag a b', 'objective coins'],
  ],
])('finds the symbols of %s', (lineText, expected) => {
  expect(describeSymbols(lineText)).toEqual(expected);
});

it.each(['# function a/b', 'say function a/b', 'kill @e[tag=]', 'tellraw @a {"rawtext":[{"text":"score"}]}'])(
  'finds no symbol in %s',
  (lineText) => {
    expect(describeSymbols(lineText)).toEqual([]);
  },
);

describe('findSymbolAt', () => {
  it('finds the symbol around the caret', () => {
    expect(findSymbolAt(...readCaretFixture('tag @a[tag=red] add bl|ue'), DEFAULT_ENGINE_VERSION)?.name).toBe(
      'blue',
    );
  });

  it('finds nothing on the command name', () => {
    expect(findSymbolAt(...readCaretFixture('func|tion a/b'), DEFAULT_ENGINE_VERSION)).toBeUndefined();
  });
});
