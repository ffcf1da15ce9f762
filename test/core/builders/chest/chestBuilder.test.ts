import { createProgramSource } from '../../../../src/core/builders';
import { chestBuilder } from '../../../../src/core/builders/chest/chestBuilder';
import { clampItemCount, createEmptySlots } from '../../../../src/core/builders/chest/chestSlots';
import { searchItems } from '../../../../src/core/builders/chest/itemChoices';
import { DEFAULT_ENGINE_VERSION } from '../../../../src/core/catalog';
import { validatePack } from '../../../../src/core/language';
import { runTaskSync } from '../../../../src/core/scheduler';
import { createSampler } from '../createSampler';
import { generateProgram, getRejectedPaths, runProgram } from '../runProgram';

const FULL_STACKS = searchItems('').map(({ id, dataValue }) => ({
  id,
  dataValue,
  count: clampItemCount(id, 64),
}));

const { pickInteger, pickElement } = createSampler(8);

function pickSlot() {
  const stack = pickElement(FULL_STACKS);
  return pickElement([null, { ...stack, count: pickInteger({ minimum: 1, maximum: stack.count }) }]);
}

function createChest(...stacks) {
  return {
    slots: createEmptySlots().map((_, index) =>
      stacks[index] ? { dataValue: 0, count: 1, ...stacks[index] } : null,
    ),
  };
}

function getDiagnostics(chest) {
  const program = generateProgram(chestBuilder, chest);
  const engineVersion = program.minEngineVersion ?? DEFAULT_ENGINE_VERSION;
  return runTaskSync(validatePack({ ...createProgramSource(program, 'main'), engineVersion }));
}

function getSimulatedSlots(chest) {
  const [container] = runProgram(generateProgram(chestBuilder, chest)).containers;
  return createEmptySlots()
    .map((_, index) => container?.slots.get(index))
    .map((stack) => (stack ? { id: stack.id, dataValue: stack.data, count: stack.count } : null));
}

it('puts exactly the chosen stacks in their slots', () => {
  const chests = Array.from({ length: 100 }, () => ({ slots: createEmptySlots().map(pickSlot) }));
  expect(chests.map(getSimulatedSlots)).toEqual(chests.map(({ slots }) => slots));
});

it('has no diagnostics for a full stack of any item in the picker', () => {
  const chests = Array.from({ length: Math.ceil(FULL_STACKS.length / 27) }, (_, index) =>
    createChest(...FULL_STACKS.slice(index * 27)),
  );
  expect(chests.flatMap(getDiagnostics)).toEqual([]);
});

it('asks for the engine version of its newest item', () => {
  const chest = createChest({ id: 'copper_sword' }, { id: 'bundle' }, { id: 'apple' });
  expect(generateProgram(chestBuilder, chest).minEngineVersion).toEqual([1, 21, 100]);
});

it('keeps the engine version for items of 1.21.0', () => {
  expect(generateProgram(chestBuilder, createChest({ id: 'mace' })).minEngineVersion).toBeUndefined();
});

it('rejects a count above the stack limit', () => {
  expect(getRejectedPaths(chestBuilder, createChest({ id: 'ender_pearl', count: 17 }))).toEqual([
    'slots.0.count',
  ]);
});

it('rejects an identifier that contains a second command', () => {
  expect(getRejectedPaths(chestBuilder, createChest({ id: 'apple\nsay hi' }))).toEqual(['slots.0.id']);
});
