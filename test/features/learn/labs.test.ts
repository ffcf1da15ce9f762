import { randomUUID } from 'node:crypto';
import { checkStep, planSupportFiles } from '../../../src/core/labs';
import { createPackFiles } from '../../../src/core/pack/createPackFiles';
import { runExportChecks } from '../../../src/core/pack/export/runExportChecks';
import { encodeText } from '../../../src/core/pack/packText';
import { readPackSource } from '../../../src/core/pack/readPackSource';
import { runTaskSync } from '../../../src/core/scheduler';
import { simulateFunction } from '../../../src/core/simulator';
import { DRILLS } from '../../../src/features/learn/content/drills';
import type { Lab } from '../../../src/features/learn/content/Lab';
import { getLab } from '../../../src/features/learn/content/labCatalog';
import { LABS } from '../../../src/features/learn/content/labs';
import { describeLab, writeAnswers } from './describeLab';

for (const lab of LABS) describeLab(lab, jest.requireActual(`./answers/labs/${lab.id}`).ANSWERS);

it.each([
  ['scoreboards', 1, 'scoreboard players add @a coins 10'],
  [
    'minigame',
    1,
    'scoreboard objectives add points dummy\nscoreboard objectives setdisplay sidebar points\nscoreboard players add @a points 0',
  ],
  ['minigame', 6, 'execute as @a[tag=playing,scores={points=200}] run function hill/win'],
])('%s, step index %i fails an answer that works only without earlier scores', (labId, stepIndex, code) => {
  const lab = getLab(labId);
  const source = readPackSource(writeAnswers(lab, stepIndex, code));
  expect(runTaskSync(checkStep({ source, steps: lab.steps, stepIndex }))).toHaveProperty('runIndex');
});

it('fails a prize for the nearest player, who need not be the winner', () => {
  const lab = getLab('minigame');
  const source = readPackSource(writeAnswers(lab, 4, 'give @p golden_helmet\ntitle @a title Winner'));
  expect(runTaskSync(checkStep({ source, steps: lab.steps, stepIndex: 4 }))).toMatchObject({ runIndex: 1 });
});

it.each(['functions/tick.json', 'functions/hill/build.mcfunction'])(
  'restores %s of an earlier step after its deletion',
  (path) => {
    const lab = getLab('minigame');
    const files = new Map(writeAnswers(lab, 6, ''));
    files.delete(path);
    expect(planSupportFiles({ source: readPackSource(files), steps: lab.steps, stepIndex: 6 })).toMatchObject(
      [{ path }],
    );
  },
);

describe.each([...LABS, ...DRILLS])('the finished pack of $id', (lab) => {
  it('passes every export check', () => {
    const checks = runTaskSync(runExportChecks(createFinishedFiles(lab)));
    expect(checks.filter(({ status }) => status !== 'pass')).toEqual([]);
  });

  it('keeps running in an ordinary world', () => {
    expect(listFailures(lab, [lab.entryFunction], 250)).toEqual([]);
  });

  it('has no function that needs the scene of a check', () => {
    const functionNames = new Set([lab.entryFunction, ...lab.steps.map((step) => step.functionName)]);
    expect(listFailures(lab, [...functionNames], 0)).toEqual([]);
  });
});

function createFinishedFiles(lab: Lab) {
  const files = createPackFiles({ name: lab.id, createUuid: randomUUID });
  return writeAnswers(lab, lab.steps.length - 1, lab.steps.at(-1)!.solution, files);
}

/**
 * Calls the functions as a lone player far from the origin. A selector that finds nobody is no failure, nor is
 * a command that only the game runs.
 */
function listFailures(lab: Lab, functionNames: string[], tickCount: number) {
  const calls = functionNames.map((name) => `function ${name}`).join('\n');
  const files = new Map(createFinishedFiles(lab)).set('functions/main.mcfunction', encodeText(calls));
  const scene = { player: { position: { x: 500, y: 70, z: -900 } } };
  const { warnings } = runTaskSync(
    simulateFunction(readPackSource(files), { entryFunction: 'main', scene, tickCount }),
  );
  return warnings.filter(({ code }) => code !== 'noTarget' && code !== 'unsupportedCommand');
}
