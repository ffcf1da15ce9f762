import { findPlacingStep, getLineBoxes, InstructionCache } from '../../../src/core/simulator';
import { getChatTexts, getWarningCodes, simulateCode } from './simulateCode';

describe('calls', () => {
  it('runs a called function before the next line', () => {
    expect(getChatTexts(['function a/b', 'say second'], { functions: { 'a/b': 'say first' } })).toEqual([
      'first',
      'second',
    ]);
  });

  it('reports a missing function at the calling line', () => {
    expect(simulateCode(['', 'function absent']).warnings).toEqual([
      { code: 'missingFunction', functionName: 'absent', path: 'functions/main.mcfunction', line: 2 },
    ]);
  });

  it('runs recursion that a condition ends', () => {
    const code = [
      'scoreboard players add #n count 1',
      'execute if score #n count matches ..15 run function main',
    ];
    expect(getWarningCodes(code, { scene: { scores: { count: {} } } })).toEqual([]);
  });

  it('stops endless recursion at depth 16', () => {
    expect(getChatTexts(['say again', 'function main'])).toHaveLength(16);
  });

  it('warns once about a cycle', () => {
    expect(getWarningCodes('function other', { functions: { other: 'function main' } })).toEqual(['cycle']);
  });

  it('warns about depth when no function repeats', () => {
    const functions = Object.fromEntries(
      Array.from({ length: 20 }, (_, index) => [`f${index}`, `function f${index + 1}`]),
    );
    expect(getWarningCodes('function f0', { functions })).toEqual(['depthLimit']);
  });
});

describe('lines that do not run', () => {
  it('continues after a syntax error', () => {
    expect(getChatTexts(['fil 0 0 0', 'say after'])).toEqual(['after']);
  });

  it.each([
    'fil 0 0 0',
    'setblock 0 0',
    'execute as @a',
    'setblock 0 0 0 stoen',
    'give @s aple',
    'setblock ^ ~ ~ stone',
    'summon player',
  ])('reports %s as a syntax error', (line) => {
    expect(getWarningCodes(line)).toEqual(['syntaxError']);
  });

  it('lists an unsupported command with its line', () => {
    expect(simulateCode(['# Sound', 'playsound random.pop @a']).warnings).toMatchObject([
      { code: 'unsupportedCommand', commandName: 'playsound', line: 2 },
    ]);
  });
});

describe('ticks', () => {
  it('runs tick functions once per tick', () => {
    expect(
      getChatTexts('', { functions: { loop: 'say tick' }, tickFunctions: ['loop'], tickCount: 3 }),
    ).toHaveLength(3);
  });

  it('reports a missing tick function in tick.json', () => {
    expect(simulateCode('', { tickFunctions: ['absent'], tickCount: 2 }).warnings).toMatchObject([
      { code: 'missingFunction', path: 'functions/tick.json' },
    ]);
  });
});

describe('trace', () => {
  it('stops after stepLimit commands', () => {
    expect(getChatTexts(['say 1', '# Comment', 'say 2', 'say 3'], { stepLimit: 2 })).toEqual(['1', '2']);
  });

  it('stays in the tick of the last step under a stepLimit', () => {
    expect(simulateCode('say tick', { tickFunctions: ['main'], tickCount: 9, stepLimit: 3 }).tick).toBe(2);
  });

  it('finds the line that last placed a block', () => {
    const result = simulateCode(['fill 0 0 0 2 0 0 stone', 'function detail'], {
      functions: { detail: '\nsetblock 1 0 0 glass' },
    });
    expect(findPlacingStep(result, { x: 1, y: 0, z: 0 })).toMatchObject({
      path: 'functions/detail.mcfunction',
      line: 2,
    });
  });

  it('gives the box of a fill in the context in which it ran', () => {
    const result = simulateCode('execute positioned 5 0 0 run fill ~ ~ ~ ~1 ~2 ~3 stone');
    expect(getLineBoxes(result, { path: 'functions/main.mcfunction', line: 1 })).toEqual([
      { min: { x: 5, y: 0, z: 0 }, max: { x: 6, y: 2, z: 3 } },
    ]);
  });
});

describe('cache', () => {
  it('does not reuse a line across engine versions', () => {
    const cache = new InstructionCache();
    simulateCode('setblock 0 0 0 wool 14', { cache, engineVersion: [1, 16, 0] });
    expect(getWarningCodes('setblock 0 0 0 wool 14', { cache })).toEqual(['syntaxError']);
  });
});
