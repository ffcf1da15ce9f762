import { setupI18n } from '@lingui/core';
import { validatePack } from '../../../../src/core/language';
import { getFunctionPath } from '../../../../src/core/pack/packPaths';
import { encodeText } from '../../../../src/core/pack/packText';
import { readPackSource } from '../../../../src/core/pack/readPackSource';
import { runTaskSync } from '../../../../src/core/scheduler';
import { countBlocksById, countItems, simulateFunction } from '../../../../src/core/simulator';
import { findIcon } from '../../../../src/features/icons/iconChoice';
import { createExampleFunctions } from '../../../../src/features/projects/examples/createExampleFunctions';
import { EXAMPLE_PACKS } from '../../../../src/features/projects/examples/examplePacks';

const [COTTAGE, LIGHTHOUSE, RAINBOW] = EXAMPLE_PACKS;

function createFunctions(example, messages = {}) {
  return createExampleFunctions(setupI18n({ locale: 'en', messages: { en: messages } }), example);
}

/** Runs `commands` as the player, then 5 ticks. */
function runInExample(example, ...commands) {
  const files = new Map(createFunctions(example)).set(
    getFunctionPath('test'),
    encodeText(commands.join('\n')),
  );
  return runTaskSync(simulateFunction(readPackSource(files), { entryFunction: 'test', tickCount: 5 }));
}

describe.each(EXAMPLE_PACKS)('$id', (example) => {
  it('has no diagnostics', () => {
    expect(runTaskSync(validatePack(readPackSource(createFunctions(example))))).toEqual([]);
  });

  it('runs without warnings', () => {
    expect(runInExample(example, 'function main').warnings).toEqual([]);
  });

  it('builds relative to where it runs', () => {
    expect(
      runInExample(example, 'execute positioned 500 70 500 run function main').bounds.min.x,
    ).toBeGreaterThan(480);
  });

  it('leaves room for the player', () => {
    const { world } = runInExample(example, 'function main');
    expect([0, 1].map((y) => world.getBlock({ x: 0, y, z: 0 }).id)).toEqual(['air', 'air']);
  });

  it('uses a free icon', () => {
    expect(findIcon({ iconPackId: 'starter', iconKey: example.iconKey })).toBeDefined();
  });
});

it('writes comments in the active language', () => {
  const { functions } = readPackSource(createFunctions(COTTAGE, { [COTTAGE.parts[0].comment.id]: 'Rasen' }));
  expect(functions.get('cottage/ground').text).toMatch(/^# Rasen\nfill /);
});

it('runs the ladder of the lighthouse from its door to its lamp', () => {
  expect(countBlocksById(runInExample(LIGHTHOUSE, 'function main').world).get('ladder')).toBe(13);
});

describe('the game of Rainbow Run', () => {
  const TELEPORT_TO_GOAL = 'tp @s -12 8 -1';

  it('gives one diamond to a player who went from start to goal', () => {
    const { player } = runInExample(RAINBOW, 'function main', 'function rainbow/game', TELEPORT_TO_GOAL);
    expect(countItems(player, 'diamond')).toBe(1);
  });

  it('gives nothing to a player who skipped the start', () => {
    const { player } = runInExample(RAINBOW, 'function main', TELEPORT_TO_GOAL);
    expect(countItems(player, 'diamond')).toBe(0);
  });
});
