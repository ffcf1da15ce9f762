import { applyBestFix, listFixes } from './checkLine';

const HI = '{"rawtext":[{"text":"Hi"}]}';

const FIXES_BY_TOPIC = {
  names: [
    ['timeadd 5', 'time add 5'],
    ['spawn cow', 'summon cow'],
    ['give @p steak', 'give @p cooked_beef'],
    ['give @p light gray wool', 'give @p light_gray_wool'],
    ['give @p minecaft:emerald', 'give @p minecraft:emerald'],
    ['setblock ~ ~ ~ emerald', 'setblock ~ ~ ~ emerald_block'],
    ['setblock ~ ~ ~ block_of_iron', 'setblock ~ ~ ~ iron_block'],
    ['kill @e[type=snow golem]', 'kill @e[type=snow_golem]'],
    ['gamerule mob griefing false', 'gamerule mobgriefing false'],
    [
      'give @p stick 1 0 {"can_destroy":{"blocks":["drit"]}}',
      'give @p stick 1 0 {"can_destroy":{"blocks":["dirt"]}}',
    ],
    ['sumon pig', 'summon pig'],
    ['game mode creative', 'gamemode creative'],
    ['give @p iron axe', 'give @p iron_axe'],
    ['setblock ~ ~ ~ drit', 'setblock ~ ~ ~ dirt'],
    ['summon minecraft:creper', 'summon minecraft:creeper'],
    ['particle heart_particle ~ ~ ~', 'particle minecraft:heart_particle ~ ~ ~'],
    ['gamemode creativ', 'gamemode creative'],
    ['gamerule pvp off', 'gamerule pvp false'],
    ['kill @e[tpye=pig]', 'kill @e[type=pig]'],
    ['kill @E', 'kill @e'],
    ['function house:roof.mcfunction', 'function house/roof'],
    ['scoreboard players add @s coin 1', 'scoreboard players add @s coins 1'],
    ['setblock ~ ~ ~ lantern ["hangin"=true]', 'setblock ~ ~ ~ lantern ["hanging"=true]'],
  ],
  arguments: [
    ['enchant @s fortune III', 'enchant @s fortune 3'],
    ['tag @s red', 'tag @s add red'],
    ['execute at run say hi', 'execute at @s run say hi'],
    ['scoreboard objectives add hp health', 'scoreboard objectives add hp dummy'],
    ['setblock ~ ~ ~ wheat ["growth"=9]', 'setblock ~ ~ ~ wheat ["growth"=7]'],
    ['execute as @a say hi', 'execute as @a run say hi'],
    ['execute @a run say hi', 'execute as @a run say hi'],
    ['execute if @s[tag=a] run say hi', 'execute if entity @s[tag=a] run say hi'],
    ['scoreboard objectives add gems', 'scoreboard objectives add gems dummy'],
    ['give apple @p', 'give @p apple'],
    ['gamemode @s creative', 'gamemode creative @s'],
    ['tag @s add red team', 'tag @s add "red team"'],
    ['tag @s add 5', 'tag @s add "5"'],
    ['tp @s 1, 2, 3', 'tp @s 1 2 3'],
    ['enchant @s fortune 9', 'enchant @s fortune 3'],
    ['kill @e[r=1,r=2]', 'kill @e[r=1]'],
    ['setblock ~ ~ ~ glass ["lit"=true] keep', 'setblock ~ ~ ~ glass keep'],
    ['setblock ~ ~ ~ lantern ["hanging"="true"]', 'setblock ~ ~ ~ lantern ["hanging"=true]'],
  ],
  ranges: [
    ['kill @e[rm=9,c=1,r=2.5]', 'kill @e[rm=2.5,c=1,r=9]'],
    ['execute if score @s coins > 5', 'execute if score @s coins matches 6..'],
    ['kill @a[scores={coins<5}]', 'kill @a[scores={coins=..4}]'],
    ['kill @a[scores={coins=<5}]', 'kill @a[scores={coins=..5}]'],
    ['kill @a[scores={coins=1-5}]', 'kill @a[scores={coins=1..5}]'],
    ['kill @a[scores={coins=5..1}]', 'kill @a[scores={coins=1..5}]'],
  ],
  punctuation: [
    ['/kill @s', 'kill @s'],
    ['// note', '# note'],
    ['  kill @s # bye', '  # bye\n  kill @s'],
    ['execute as @a[tag=red at @s run say hi', 'execute as @a[tag=red] at @s run say hi'],
    ['kill @a[scores={coins=1', 'kill @a[scores={coins=1}]'],
    ['kill @e[name="Big Ben]', 'kill @e[name="Big Ben"]'],
    ['kill @e[name=Big Ben]', 'kill @e[name="Big Ben"]'],
    ['kill @e[type pig]', 'kill @e[type=pig]'],
    ['kill @e[type:pig]', 'kill @e[type=pig]'],
    ['kill @e[type!=pig]', 'kill @e[type=!pig]'],
    ['kill @e[type=pig r=3]', 'kill @e[type=pig,r=3]'],
    ['kill @e(type=pig)', 'kill @e[type=pig]'],
  ],
  'phone keyboards': [
    ['kill ＠e【r＝3】', 'kill @e[r=3]'],
    ['kill @a[scores={coins=1…5}]', 'kill @a[scores={coins=1..5}]'],
    ['kill @e［r＝3，c＝1］', 'kill @e[r=3,c=1]'],
    ['summon pig “Wait… it’s — me”', 'summon pig "Wait… it’s — me"'],
    ['tell @a[y=–5] Well — “hi”', 'tell @a[y=-5] Well — “hi”'],
    ['execute positioned ~ ~–1 ~ run say Well — “hi”', 'execute positioned ~ ~-1 ~ run say Well — “hi”'],
    ['tellraw @a {"rawtext”:[{"text":"Hi"}]}', `tellraw @a ${HI}`],
  ],
  rawtext: [
    ['tellraw @a Hi', `tellraw @a ${HI}`],
    ['tellraw @a "Hi"', `tellraw @a ${HI}`],
    ['tellraw @a {"rawtext":["Hi"]}', `tellraw @a ${HI}`],
    ['tellraw @a {"rawtext":[{"text":"Hi', `tellraw @a ${HI}`],
    ['tellraw @a {"rawtext":[{"text":"Hi"},]}', `tellraw @a ${HI}`],
    ["tellraw @a {rawtext:[{'text':'Hi'}]}", `tellraw @a ${HI}`],
    ['tellraw @a Say "Hi"', 'tellraw @a {"rawtext":[{"text":"Say \\"Hi\\""}]}'],
  ],
  'Java Edition': [
    ['setblock ~ ~ ~ minecraft:cobweb', 'setblock ~ ~ ~ minecraft:web'],
    ['ride @p dismount', 'ride @p stop_riding'],
    ['tp @s ~ ~ ~ facing entity @p eyes', 'tp @s ~ ~ ~ facing @p'],
    ['tellraw @a ["",{"text":"Hi","color":"red"}]', 'tellraw @a {"rawtext":[{"text":"§cHi§r"}]}'],
    ['execute as @a run effect give @s minecraft:haste 5', 'execute as @a run effect @s haste 5'],
    ['experience add @p 3 levels', 'xp 3L @p'],
    ['item replace entity @s hotbar.2 with apple 5', 'replaceitem entity @s slot.hotbar 2 apple 5'],
    ['playsound random.pop master @a', 'playsound random.pop @a'],
    ['kill @e[distance=2..8,sort=furthest,limit=3]', 'kill @e[rm=2,r=8,c=-3]'],
    ['setblock ~ ~ ~ cobweb', 'setblock ~ ~ ~ web'],
    [
      'setblock ~ ~ ~ oak_stairs[facing=north,half=top]',
      'setblock ~ ~ ~ oak_stairs["weirdo_direction"=3,"upside_down_bit"=true]',
    ],
  ],
  'old syntax': [
    ['execute Alex ~ ~ ~ say hi', 'execute as Alex at @s run say hi'],
    ['execute @a ~ ~ ~ say hi', 'execute as @a at @s run say hi'],
    ['execute @a~~1~say hi', 'execute as @a at @s positioned ~~1~ run say hi'],
    [
      'execute @a ~~~ detect ~~-1~ wool 14 kill @s',
      'execute as @a at @s if block ~~-1~ red_wool run kill @s',
    ],
    ['fill 0 0 0 1 1 1 planks 2 replace wool -1', 'fill 0 0 0 1 1 1 birch_planks replace wool'],
    ['setblock ~ ~ ~ oak_stairs 2', 'setblock ~ ~ ~ oak_stairs ["weirdo_direction"=2]'],
    ['testforblock ~ ~ ~ lantern 0', 'testforblock ~ ~ ~ lantern ["hanging"=false]'],
    ['setblock ~ ~ ~ lantern ["hanging":true]', 'setblock ~ ~ ~ lantern ["hanging"=true]'],
    ['summon pig ~ ~ ~ minecraft:entity_born', 'summon pig ~ ~ ~ 0 0 minecraft:entity_born'],
  ],
};

describe.each(Object.entries(FIXES_BY_TOPIC))('%s', (_topic, cases) => {
  it.each(cases)('changes %j to %j', (line, expected) => {
    expect(applyBestFix(line)).toBe(expected);
  });
});

it('writes states with the separator of the engine version', () => {
  expect(applyBestFix('setblock ~ ~ ~ lantern 1', { engineVersion: [1, 20, 0] })).toBe(
    'setblock ~ ~ ~ lantern ["hanging":true]',
  );
});

it('offers to create a missing function', () => {
  expect(listFixes('function garden/pond')).toEqual([
    { kind: 'createFunction', functionName: 'garden/pond' },
  ]);
});

it('does not offer to create a function outside the functions directory', () => {
  expect(listFixes('function ../garden')).toEqual([]);
});

it('offers to raise the engine version for a later addition', () => {
  expect(listFixes('kill @n', { engineVersion: [1, 21, 0] })).toEqual([
    { kind: 'raiseEngineVersion', version: [1, 21, 100] },
  ]);
});

it('offers a pack update where raising the version would change the syntax', () => {
  expect(listFixes('kill @n', { engineVersion: [1, 19, 0] })).toEqual([{ kind: 'updatePack' }]);
});

it('repeats the execute clauses on each part of a split fill', () => {
  expect(applyBestFix('execute at @p run fill ~ ~ ~ ~63 ~31 ~31 air')).toBe(
    'execute at @p run fill ~ ~ ~ ~31 ~31 ~31 air\nexecute at @p run fill ~32 ~ ~ ~63 ~31 ~31 air',
  );
});

it('does not split a fill whose first part could change its own condition', () => {
  expect(listFixes('execute if block ~ ~ ~ stone run fill ~ ~ ~ ~63 ~31 ~31 air')).toEqual([]);
});

it('offers one of two fixes that have the same title', () => {
  expect(listFixes('gamerule keep inventory true')).toMatchObject([{ text: 'gamerule keepinventory true' }]);
});
