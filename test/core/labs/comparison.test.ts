import { checkCode } from './checkCode';

const runs = [{ scene: { entities: [{ type: 'player', name: 'Mia', position: { x: 3, y: 0, z: 0 } }] } }];

describe('blocks', () => {
  const CUBE = 'fill ~1 ~ ~ ~3 ~2 ~2 stone';

  it.each([
    ['fill ~1 ~ ~ ~3 ~1 ~2 stone', { kind: 'size', axis: 'y', offset: -1 }],
    ['fill ~1 ~ ~-2 ~3 ~2 ~ stone', { kind: 'position', axis: 'z', offset: -2 }],
    ['fill ~1 ~ ~ ~3 ~2 ~2 dirt', { kind: 'material', expectedId: 'stone', actualId: 'dirt' }],
    [`${CUBE} hollow`, { kind: 'missing', blockCount: 1 }],
    [`${CUBE} replace dirt`, { kind: 'unchanged' }],
  ])('summarizes %s', (code, summary) => {
    expect(checkCode(CUBE, code)).toMatchObject({ summary });
  });

  it.each([
    ['fill ~2 ~ ~1 ~2 ~2 ~1 glass', { kind: 'size', axis: 'y', offset: 1 }],
    ['fill ~3 ~ ~1 ~3 ~1 ~1 glass', { kind: 'position', axis: 'x', offset: 1 }],
    ['fill ~2 ~ ~1 ~2 ~1 ~1 glass keep', { kind: 'missingMaterial', id: 'glass' }],
  ])('summarizes only the material that %s gets wrong', (line, summary) => {
    const solution = `${CUBE}\nfill ~2 ~ ~1 ~2 ~1 ~1 glass`;
    expect(checkCode(solution, `${CUBE}\n${line}`)).toMatchObject({ summary });
  });

  it('accepts a legacy block name', () => {
    expect(checkCode('setblock ~ ~ ~1 red_wool', 'setblock ~ ~ ~1 wool ["color"="red"]')).toBeUndefined();
  });

  it('compares block states', () => {
    expect(checkCode('setblock ~ ~ ~1 oak_log ["pillar_axis"="x"]', 'setblock ~ ~ ~1 oak_log')).toMatchObject(
      { summary: { kind: 'state' } },
    );
  });
});

describe('entities', () => {
  it('accepts summon lines in another order', () => {
    expect(checkCode('summon pig ~1 ~ ~\nsummon cow', 'summon cow\nsummon pig ~1 ~ ~')).toBeUndefined();
  });

  it('accepts a teleport to the position of the destination', () => {
    expect(checkCode('tp Mia @s', 'tp Mia ~ ~ ~', { runs })).toBeUndefined();
  });
});

describe('messages', () => {
  it('ignores letter case and punctuation in exact text', () => {
    expect(checkCode('say Hello, world!', 'say hello world', { textComparison: 'exact' })).toBeUndefined();
  });

  it('fails other words in exact text', () => {
    expect(checkCode('say Hello', 'say Bye', { textComparison: 'exact' })).toMatchObject({
      kind: 'messageText',
    });
  });

  it('accepts formatting codes in another order', () => {
    expect(checkCode('say §l§oHi', 'say §o§lHo', { textComparison: 'style' })).toBeUndefined();
  });
});

describe('arguments of a command that is not simulated', () => {
  const options = { comparesArguments: true, runs };

  it('accepts another selector for the same players', () => {
    expect(checkCode('playsound random.orb @s', 'playsound random.orb @p', options)).toBeUndefined();
  });

  it('fails a selector for other players', () => {
    expect(checkCode('playsound random.orb @s', 'playsound random.orb @a', options)).toMatchObject({
      kind: 'argument',
      actualText: '@a',
    });
  });

  it('fails a particle without its namespace', () => {
    expect(checkCode('particle minecraft:heart_particle', 'particle heart_particle', options)).toBeDefined();
  });

  it('reports the argument of the wrong line when another line is correct', () => {
    const solution = 'enchant @s power 3\nenchant @s flame';
    expect(checkCode(solution, 'enchant @s power 2\nenchant @s flame', options)).toMatchObject({
      actualText: '2',
    });
  });

  it('reports a missing line when the only line is correct', () => {
    const solution = 'enchant @s power 3\nenchant @s flame';
    expect(checkCode(solution, 'enchant @s flame', options)).toEqual({
      kind: 'missingLine',
      commandName: 'enchant',
    });
  });

  it('fails swapped lines when the step compares their order', () => {
    const lines = ['title @s times 20 100 40', 'title @s title Hi'];
    expect(
      checkCode(lines.join('\n'), `${lines[1]}\n${lines[0]}`, { ...options, comparesOrder: true }),
    ).toEqual({ kind: 'lineOrder' });
  });

  it('accepts an omitted default position', () => {
    expect(checkCode('spawnpoint @s ~ ~ ~', 'spawnpoint', options)).toBeUndefined();
  });
});

it('does not count a message without visible text', () => {
  expect(checkCode('say Hello', 'say §a')).toMatchObject({ kind: 'messageCount', actualCount: 0 });
});
