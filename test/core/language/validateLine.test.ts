import { DEFAULT_ENGINE_VERSION, type GameVersion } from '../../../src/core/catalog';
import { isRunnable, parseLine, validateLine } from '../../../src/core/language';
import { CONTEXT, listProblems } from './checkLine';
import { VALID_LINES } from './validLines';

it.each(VALID_LINES)('accepts %j', (line) => {
  expect(listProblems(line)).toEqual([]);
});

const PROBLEMS_BY_TOPIC = {
  names: [
    ['give @p wool:3', 'warning unknownIdentifier: wool:3'],
    ['tellraw @a {"rawtext":[{"score":{"name":"*","objective":"coin"}}]}', 'warning unknownObjective: coin'],
    ['sumon pig', 'error unknownCommand: sumon'],
    ['constructor', 'error unknownCommand: constructor'],
    ['setblock ~ ~ ~ minecraft:glas', 'error unknownIdentifier: minecraft:glas'],
    ['setblock ~ ~ ~ apple', 'error itemAsBlock: apple'],
    ['kill @e[type=pigg]', 'error unknownIdentifier: pigg'],
    ['summon player', 'error unsummonableEntity: player'],
    ['summon falling_block', 'error unsummonableEntity: falling_block'],
    ['summon painting', 'error unsummonableEntity: painting'],
    ['function house/door', 'warning unknownFunction: house/door'],
    ['kill @a[scores={coin=1}]', 'warning unknownObjective: coin'],
    ['scriptevent start', 'warning missingNamespace: start'],
    ['tag @s add 5', 'warning missingQuotes: 5'],
    ['op Alex', 'error forbiddenCommand: op'],
    ['reload', 'warning forbiddenCommand: reload'],
  ],
  arguments: [
    ['execute if block ~ ~ ~ run say hi', 'error invalidArgument: run'],
    ['execute positoned ~ ~ ~ run say hi', 'error invalidArgument: positoned'],
    ['give @p', 'error missingArgument: '],
    ['give @p apple 1.5', 'error invalidArgument: 1.5'],
    ['kill @s right now', 'error extraArgument: right now'],
    ['execute as @a say hi', 'error missingRun: say'],
    ['execute as @a', 'error missingArgument: '],
    ['execute align xx run say hi', 'error invalidArgument: xx'],
    ['tp @s ~ ~1', 'error incompletePosition: ~ ~1'],
    ['tp @s ^ 5 ^', 'error mixedCoordinates: ^ 5 ^'],
  ],
  bounds: [
    ['playsound random.pop @a ~ ~ ~ -1', 'warning numberTooSmall: -1'],
    ['schedule delay add main -1s', 'warning numberTooSmall: -1s'],
    ['gamerule functioncommandlimit 10001', 'warning numberTooLarge: 10001'],
    ['structure save hut 0 0 0 64 0 0', 'warning structureTooWide: 0 0 0 64 0 0'],
    ['tickingarea add 0 0 0 160 0 159', 'warning tickingAreaTooLarge: 0 0 0 160 0 159'],
    ['clone 0 0 0 5 5 5 5 0 0', 'warning cloneOverlap: 5 0 0'],
    ['give @p apple 0', 'warning numberTooSmall: 0'],
    ['time add 2147483648', 'warning numberTooLarge: 2147483648'],
    ['kill @a[scores={coins=..2147483648}]', 'warning numberTooLarge: ..2147483648'],
    ['enchant @s fortune 4', 'warning numberTooLarge: 4'],
    ['replaceitem entity @s slot.hotbar 9 apple', 'warning numberTooLarge: 9'],
    ['spreadplayers ~ ~ 5 5 @a', 'warning numberTooSmall: 5'],
    ['gamemode 3', 'warning invalidArgument: 3'],
    ['xp -5', 'warning negativeExperience: -5'],
    ['scoreboard players random @s coins 9 1', 'warning reversedRange: 9 1'],
    ['setblock 0 320 0 stone', 'warning outsideWorld: 320'],
    ['fill 0 0 0 32 31 31 air', 'warning volumeTooLarge: 0 0 0 32 31 31'],
  ],
  selectors: [
    ['kill @e[c=0]', 'warning numberTooSmall: 0'],
    ['tp @s @a', 'warning tooManyTargets: @a'],
    ['hud @e hide', 'warning playersOnly: @e'],
    ['tp @x', 'error badSelector: @x'],
    ['kill @e[colour=red]', 'error badSelector: colour'],
    ['kill @e[r=!5]', 'error badSelector: !'],
    ['kill @p[type=pig]', 'error badSelector: type=pig'],
    ['kill @e[]', 'warning badSelector: []'],
    ['kill @e[type=pig,type=cow]', 'error repeatedKey: type=cow'],
    ['kill @e[type pig]', 'error missingSymbol: '],
    ['kill @e[r=1,]', 'error trailingComma: ,'],
    ['kill @e[rm=9,r=3]', 'warning reversedRange: rm=9,r=3'],
    ['kill @a[scores={coins=9..3}]', 'warning reversedRange: 9..3'],
    ['kill @a[hasitem={item=apple,slot=1}]', 'error missingKey: {item=apple,slot=1}'],
    ['gamemode creative @e[type=pig]', 'warning playersOnly: @e[type=pig]'],
    ['execute as @a[tag=red at @s run say hi', 'error unbalancedBrace: ['],
  ],
  'block states': [
    ['setblock ~ ~ ~ lantern ["lit"=true]', 'warning unknownBlockState: "lit"'],
    ['setblock ~ ~ ~ lantern ["hanging"="yes"]', 'warning invalidBlockState: "yes"'],
    ['setblock ~ ~ ~ lantern ["hanging"=true,"hanging"=false]', 'warning repeatedKey: "hanging"=false'],
    ['setblock ~ ~ ~ birch_log [pillar_axis=x]', 'error missingQuotes: pillar_axis'],
  ],
  JSON: [
    ['tellraw @a {"rawtext":[]}', 'warning invalidJsonValue: []'],
    ['tellraw @a {"text":"Hi"}', 'warning missingRawtext: {"text":"Hi"}'],
    ['tellraw @a {"rawtext":[{"text":7}]}', 'warning invalidJsonValue: 7'],
    ['tellraw @a {"rawtext":[{"selector":"@q"}]}', 'warning invalidJsonValue: "@q"'],
    ['tellraw @a {"rawtext":[{"text":"Hi","color":"red"}]}', 'warning unknownKey: color'],
    ['tellraw @a {"rawtext":[{"score":{"name":"*"}}]}', 'warning missingKey: {"name":"*"}'],
    ['tellraw @a {"rawtext":[{"text":"Hi"}}', 'error unbalancedBrace: ['],
    ['tellraw @a {"rawtext":[{"text":"\\q"}]}', 'error invalidJson: "\\q"'],
    ['give @p apple 1 0 {"item_lock":{"mode":"always"}}', 'warning invalidJsonValue: "always"'],
    ['tellraw @a {"rawtext":[{"text":"Hi"}]]}', 'error extraArgument: ]'],
    ['title @a title {"text":"Hi"}', 'warning jsonInTitle: {"text":"Hi"}'],
  ],
  punctuation: [
    ['say {hello', 'error unbalancedBrace: {'],
    ['tag @s add "red', 'error unbalancedBrace: "'],
    ['setblock ~ ~ ~ lantern ["hanging=true]', 'error unbalancedBrace: "'],
    ['/kill @s', 'error leadingSlash: /'],
    ['kill @s # bye', 'warning trailingComment: # bye'],
    ['tp @s ~ ~—2 ~', 'error smartPunctuation: —'],
    ['kill\u00a0@s', 'error smartPunctuation: \u00a0'],
    ['tag @s add “red”', 'warning smartPunctuation: “'],
  ],
  'Java Edition': [
    ['bossbar list', 'error javaCommand: bossbar'],
    ['execute on vehicle run kill @s', 'error javaCommand: on'],
    ['effect give @a haste', 'error javaSyntax: effect give @a haste'],
    ['summon pig ~ ~ ~ {Age:-1}', 'error javaData: {Age:-1}'],
    ['setblock ~ ~ ~ cobweb', 'error javaIdentifier: cobweb'],
  ],
};

describe.each(Object.entries(PROBLEMS_BY_TOPIC))('%s', (_topic, cases) => {
  it.each(cases)('reports %j as %s', (line, expected) => {
    expect(listProblems(line)).toEqual([expected]);
  });
});

describe('min_engine_version', () => {
  it.each<[string, GameVersion, string[]]>([
    ['execute @a ~ ~ ~ say hi', [1, 19, 40], []],
    ['execute @a ~ ~ ~ say hi', [1, 19, 50], ['error oldExecute: execute @a ~ ~ ~']],
    ['execute as @a run say hi', [1, 19, 40], ['error newSyntax: execute']],
    ['setblock ~ ~ ~ wool 3', [1, 19, 60], []],
    ['setblock ~ ~ ~ wool 3', [1, 19, 70], ['error oldBlockData: wool 3']],
    ['setblock ~ ~ ~ lantern ["hanging":true]', [1, 20, 0], []],
    ['setblock ~ ~ ~ lantern ["hanging":true]', [1, 20, 10], ['error oldStateSeparator: :']],
    ['setblock ~ ~ ~ lantern ["hanging"=true]', [1, 20, 0], ['error newSyntax: =']],
    ['kill @n', [1, 21, 0], ['warning newFeature: @n']],
    ['schedule delay add main 5', [1, 21, 0], ['warning newFeature: delay']],
    ['aimassist @a clear', [1, 21, 0], ['warning newFeature: aimassist']],
  ])('checks %j against %j', (line, engineVersion, expected) => {
    expect(listProblems(line, { engineVersion })).toEqual(expected);
  });
});

it('reports independent mistakes in text order', () => {
  expect(listProblems('give @a[r=-1] aple 0')).toEqual([
    'warning numberTooSmall: -1',
    'error unknownIdentifier: aple',
    'warning numberTooSmall: 0',
  ]);
});

it('lists the keywords of every overload that could continue', () => {
  expect(validateLine('tag @s', CONTEXT)).toMatchObject([
    { expected: { keywords: ['add', 'remove', 'list'] } },
  ]);
});

describe('limits', () => {
  it('declines to check a line of 200,000 characters', () => {
    expect(validateLine(`say ${'a'.repeat(200_000)}`, CONTEXT)).toMatchObject([{ code: 'lineTooLong' }]);
  });

  it('accepts a chain of 500 clauses', () => {
    expect(listProblems(`execute ${'as @a[tag=red] '.repeat(500)}run say hi`)).toEqual([]);
  });

  it('refuses deeply nested JSON', () => {
    expect(validateLine(`tellraw @a {"rawtext":${'['.repeat(40_000)}`, CONTEXT)).toMatchObject([
      { code: 'jsonTooDeep' },
    ]);
  });

  it('stops parsing a line after 20 syntax errors', () => {
    expect(listProblems(`execute ${'as @a[r=1 '.repeat(500)}`)).toHaveLength(20);
  });
});

describe('isRunnable', () => {
  it.each([
    ['say {hello', true],
    ['give @p apple 0', true],
    ['kill @e[r=1', false],
    ['summon pigg', false],
  ])('returns for %j: %s', (text, expected) => {
    expect(isRunnable(text, parseLine(text, DEFAULT_ENGINE_VERSION), DEFAULT_ENGINE_VERSION)).toBe(expected);
  });
});
