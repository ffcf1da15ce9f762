import { houseBuilder } from '../../../../src/core/builders/house/houseBuilder';
import { findMatchingPreset, HOUSE_PRESETS } from '../../../../src/core/builders/house/housePresets';
import { MATERIAL_SET_IDS } from '../../../../src/core/builders/house/materialSets';
import { getBlockStateValue } from '../../../../src/core/catalog';
import { countBlocksById } from '../../../../src/core/simulator';
import { generateProgram, getProgramDiagnostics, getRejectedPaths, runProgram } from '../runProgram';
import { listWalkablePositions } from './floodFill';

/** It spans x from -11 to -3 and z from -4 to 4, and its roof starts at y = 4. */
const SQUARE_HOUSE = { width: 9, depth: 9, floorCount: 1, floorHeight: 4, hasBalconies: false };

function buildHouse(overrides, options = {}) {
  return runProgram(generateProgram(houseBuilder, { ...SQUARE_HOUSE, ...overrides }), options).world;
}

it('acceptance 10: a house of 10 floors has 10 ceilings under its roof', () => {
  const world = buildHouse({ floorCount: 10 });
  const column = Array.from({ length: 50 }, (_, y) => world.getBlock({ x: -6, y, z: 1 }).id);
  expect(column.filter((id) => id !== 'air')).toEqual([...Array(10).fill('spruce_planks'), 'brick_stairs']);
});

it.each([
  ['west', { x: -11, z: 0 }, 0],
  ['east', { x: -3, z: 0 }, 1],
  ['north', { x: -7, z: -4 }, 2],
  ['south', { x: -7, z: 4 }, 3],
])('turns the stairs of the %s slope towards the ridge', (_, column, expectedDirection) => {
  const block = buildHouse({ roof: 'hip' }).getBlock({ ...column, y: 4 });
  expect(getBlockStateValue(block, 'weirdo_direction')).toBe(expectedDirection);
});

it('leads a way up onto a battlement roof', () => {
  const positions = listWalkablePositions(buildHouse({ roof: 'battlement' }), { x: -2, y: 0, z: 0 });
  expect(positions).toContainEqual({ x: -7, y: 4, z: 0 });
});

it('has no lantern with the lights off', () => {
  expect(countBlocksById(buildHouse({ hasLights: false, hasBalconies: true })).has('lantern')).toBe(false);
});

it('hangs a lantern on every floor', () => {
  expect(countBlocksById(buildHouse({ floorCount: 3, roof: 'flat' })).get('lantern')).toBe(3);
});

it('clears a hill out of every floor', () => {
  const hill = { id: 'dirt', from: { x: -11, y: -1, z: -4 }, to: { x: -3, y: 16, z: 4 } };
  expect(countBlocksById(buildHouse({ floorCount: 3 }, { scene: { blocks: [hill] } })).has('dirt')).toBe(
    false,
  );
});

it('sets no door direction, whose state differs between game versions', () => {
  expect(generateProgram(houseBuilder).entryText).not.toMatch(/_door .*direction/);
});

describe.each(MATERIAL_SET_IDS)('the %s material set', (material) => {
  it.each([
    { roof: 'gable', floorHeight: 5 },
    { roof: 'flat', floorHeight: 3 },
  ] as const)('has valid blocks for %j', (shape) => {
    expect(getProgramDiagnostics(generateProgram(houseBuilder, { material, ...shape }))).toEqual([]);
  });
});

describe('parameters', () => {
  const tallHouse = { floorCount: 32, floorHeight: 8, roof: 'flat' } as const;

  it('accept a roof that ends at the build limit', () => {
    expect(getRejectedPaths(houseBuilder, { ...tallHouse, groundLevel: 63 })).toEqual([]);
  });

  it('reject a roof one block past the build limit', () => {
    expect(getRejectedPaths(houseBuilder, { ...tallHouse, groundLevel: 64 })).toEqual(['groundLevel']);
  });

  it.each([0, 1.5, 999, NaN])('reject %d floors at that field alone', (floorCount) => {
    expect(getRejectedPaths(houseBuilder, { floorCount })).toEqual(['floorCount']);
  });

  it('match a preset in another material', () => {
    expect(
      findMatchingPreset({ ...houseBuilder.defaultParameters, ...HOUSE_PRESETS.tower, material: 'end' }),
    ).toBe('tower');
  });
});
