import { planBuildChanges } from '../../../../src/core/builders';
import { createPackReader } from '../../editing/createPackReader';

const MAIN_PATH = 'functions/main.mcfunction';
const HELPER_PATH = 'functions/hut/tick.mcfunction';
const TICK_JSON_PATH = 'functions/tick.json';

const PLAIN_PROGRAM = { entryText: 'say plain\n', helperTexts: new Map() };
const STAGED_PROGRAM = {
  entryText: 'say staged\n',
  helperTexts: new Map([['hut/tick', 'say tick\n']]),
  tickFunction: 'hut/tick',
};

/** Plans `program` for the function `main`. `texts` are the files after the plan's changes. */
function writeProgram(program, { texts = {}, checksums = undefined } = {}) {
  const target = { buildName: 'hut', functionName: 'main', previousChecksums: checksums };
  const plan = planBuildChanges(createPackReader(texts), program, target);
  const changedTexts = {
    ...texts,
    ...Object.fromEntries((plan.changes ?? []).map(({ path, text }) => [path, text])),
  };
  return { ...plan, texts: changedTexts };
}

function editFile(run, path, editText) {
  return { ...run, texts: { ...run.texts, [path]: editText(run.texts[path]) } };
}

it('creates a missing function', () => {
  expect(writeProgram(PLAIN_PROGRAM).texts).toEqual({
    [MAIN_PATH]: '# region hut\nsay plain\n# endregion hut\n',
  });
});

it('appends to a function that has no final line break', () => {
  const { texts } = writeProgram(PLAIN_PROGRAM, { texts: { [MAIN_PATH]: 'say hi' } });
  expect(texts[MAIN_PATH]).toBe('say hi\n\n# region hut\nsay plain\n# endregion hut\n');
});

it('keeps the entries of tick.json', () => {
  const { texts } = writeProgram(STAGED_PROGRAM, { texts: { [TICK_JSON_PATH]: '{"values":["loop"]}' } });
  expect(JSON.parse(texts[TICK_JSON_PATH]).values).toEqual(['loop', 'hut/tick']);
});

it('refuses to rewrite an invalid tick.json', () => {
  expect(writeProgram(STAGED_PROGRAM, { texts: { [TICK_JSON_PATH]: '{"values":[' } }).kind).toBe(
    'invalidFile',
  );
});

it('ignores an invalid tick.json that the build does not need', () => {
  expect(writeProgram(PLAIN_PROGRAM, { texts: { [TICK_JSON_PATH]: '{"values":[' } }).kind).toBe('planned');
});

describe('a program for a later release', () => {
  function getEngineVersion(packVersion) {
    const texts = {
      'manifest.json': JSON.stringify({
        header: { min_engine_version: packVersion },
        modules: [{ type: 'data' }],
      }),
    };
    const run = writeProgram({ ...PLAIN_PROGRAM, minEngineVersion: [1, 21, 50] }, { texts });
    return JSON.parse(run.texts['manifest.json']).header.min_engine_version;
  }

  it('raises the engine version of an older pack', () => {
    expect(getEngineVersion([1, 21, 0])).toEqual([1, 21, 50]);
  });

  it('keeps the engine version of a newer pack', () => {
    expect(getEngineVersion([1, 21, 90])).toEqual([1, 21, 90]);
  });
});

describe('a second run', () => {
  const firstRun = writeProgram(STAGED_PROGRAM);
  const surroundedRun = editFile(firstRun, MAIN_PATH, (text) => `say before\n${text}say after\n`);

  it('keeps the lines around its section', () => {
    expect(writeProgram(PLAIN_PROGRAM, surroundedRun).texts[MAIN_PATH]).toBe(
      'say before\n# region hut\nsay plain\n# endregion hut\nsay after\n',
    );
  });

  it('reports no edit for lines outside its section', () => {
    expect(writeProgram(PLAIN_PROGRAM, surroundedRun).editedPaths).toEqual([]);
  });

  it('reports an edit inside its section', () => {
    const editedRun = editFile(firstRun, MAIN_PATH, (text) => text.replace('staged', 'mine'));
    expect(writeProgram(PLAIN_PROGRAM, editedRun).editedPaths).toEqual([MAIN_PATH]);
  });

  it('reports an edited helper that it would delete', () => {
    const editedRun = editFile(firstRun, HELPER_PATH, () => 'say mine\n');
    expect(writeProgram(PLAIN_PROGRAM, editedRun).editedPaths).toEqual([HELPER_PATH]);
  });

  it('reports a file of the user that a new helper would replace', () => {
    const editedRun = editFile(writeProgram(PLAIN_PROGRAM), HELPER_PATH, () => 'say mine\n');
    expect(writeProgram(STAGED_PROGRAM, editedRun).editedPaths).toEqual([HELPER_PATH]);
  });

  it('deletes the helpers that it no longer needs', () => {
    expect(writeProgram(PLAIN_PROGRAM, firstRun).changes).toContainEqual({
      kind: 'delete',
      path: HELPER_PATH,
    });
  });

  it('keeps a file that the user added to its directory', () => {
    const path = 'functions/hut/garden.mcfunction';
    expect(
      writeProgram(
        PLAIN_PROGRAM,
        editFile(firstRun, path, () => 'say mine\n'),
      ).texts[path],
    ).toBe('say mine\n');
  });

  it('removes the tick.json entry that it no longer needs', () => {
    expect(JSON.parse(writeProgram(PLAIN_PROGRAM, firstRun).texts[TICK_JSON_PATH]).values).toEqual([]);
  });
});
