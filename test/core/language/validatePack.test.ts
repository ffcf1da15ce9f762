import { createLineContext, validatePack, ValidationCache } from '../../../src/core/language';
import { createPackSource, type PackSource } from '../../../src/core/pack/packSource';
import { runTaskSync } from '../../../src/core/scheduler';

function listPackProblems(source: PackSource, cache?: ValidationCache) {
  return runTaskSync(validatePack(source, cache)).map(({ path, line, code }) => `${path}:${line} ${code}`);
}

const createTickSource = (text: string) =>
  createPackSource({ main: '' }, { tickJson: { path: 'functions/tick.json', text } });

it('gives each diagnostic its file and line', () => {
  expect(listPackProblems(createPackSource({ main: 'say hi', 'a/b': '# note\n\nsya hi' }))).toEqual([
    'functions/a/b.mcfunction:3 unknownCommand',
  ]);
});

it('collects only the objectives that commands create', () => {
  const main =
    '# scoreboard objectives add a dummy\nscoreboard objectives remove b\nscoreboard objectives add "c d" dummy';
  expect(createLineContext(createPackSource({ main })).objectiveNames).toEqual(['c d']);
});

describe('tick.json', () => {
  it('reports an entry without a function', () => {
    expect(listPackProblems(createTickSource('{"values":[\n"main",\n"loop"]}'))).toEqual([
      'functions/tick.json:3 unknownFunction',
    ]);
  });

  it.each(['{"values":', '{"values":"main"}', '{"values":[1]}'])('reports %s as invalid', (text) => {
    expect(listPackProblems(createTickSource(text))).toEqual(['functions/tick.json:1 invalidTickJson']);
  });
});

describe('the command limit', () => {
  it('allows exactly 10,000 commands, not counting comments', () => {
    expect(listPackProblems(createPackSource({ main: '# note\nlist\n'.repeat(10_000) }))).toEqual([]);
  });

  it('reports the call that passes the limit', () => {
    const source = createPackSource({
      main: 'function part\nfunction part\nlist',
      part: 'list\n'.repeat(5000),
    });
    expect(listPackProblems(source)).toEqual(['functions/main.mcfunction:2 tooManyCommands']);
  });

  it('reports recursion without a condition', () => {
    expect(
      listPackProblems(createPackSource({ main: 'execute positioned ~1 ~ ~ run function main' })),
    ).toEqual(['functions/main.mcfunction:1 tooManyCommands']);
  });

  it('allows recursion behind a condition', () => {
    expect(listPackProblems(createPackSource({ main: 'execute if entity @p run function main' }))).toEqual(
      [],
    );
  });

  it('follows a chain of 9,000 calls', () => {
    const entries = Array.from({ length: 9000 }, (_, index) => [`f${index}`, `function f${index + 1}`]);
    expect(listPackProblems(createPackSource({ ...Object.fromEntries(entries), f9000: '' }))).toEqual([]);
  });
});

describe('the cache', () => {
  function createWarmCache(source: PackSource) {
    const cache = new ValidationCache();
    runTaskSync(validatePack(source, cache));
    return cache;
  }

  it('analyses only the line that was inserted', () => {
    const cache = new ValidationCache();
    const analyzeMain = (main: string) =>
      runTaskSync(cache.analyzeFunctions(createPackSource({ main }))).get('main')!.lines;
    const before = analyzeMain('first\nlast');
    expect(analyzeMain('first\nmiddle\nlast').map((analysis) => before.includes(analysis))).toEqual([
      true,
      false,
      true,
    ]);
  });

  it('notices that an unchanged line calls a deleted function', () => {
    const cache = createWarmCache(createPackSource({ main: 'function part', part: '' }));
    expect(listPackProblems(createPackSource({ main: 'function part' }), cache)).toEqual([
      'functions/main.mcfunction:1 unknownFunction',
    ]);
  });

  it('checks unchanged files again under another engine version', () => {
    const source = createPackSource({ main: 'setblock ~ ~ ~ wool 1' });
    expect(listPackProblems({ ...source, engineVersion: [1, 17, 0] }, createWarmCache(source))).toEqual([]);
  });
});
