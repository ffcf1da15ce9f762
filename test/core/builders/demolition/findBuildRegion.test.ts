import { createProgramSource } from '../../../../src/core/builders';
import { findBuildRegion } from '../../../../src/core/builders/demolition/findBuildRegion';
import { houseBuilder } from '../../../../src/core/builders/house/houseBuilder';
import { writeSection } from '../../../../src/core/builders/output/buildSections';
import { createPackSource } from '../../../../src/core/pack/packSource';
import { runTaskSync } from '../../../../src/core/scheduler';
import { generateProgram, TEST_CONTEXT } from '../runProgram';

function findRegionOfCode(main) {
  return runTaskSync(findBuildRegion(createPackSource({ main }), 'main'));
}

function findRegionOfHouse(overrides) {
  const program = generateProgram(houseBuilder, overrides);
  const entryText = writeSection('', TEST_CONTEXT.buildName, program.entryText);
  return runTaskSync(findBuildRegion(createProgramSource({ ...program, entryText }, 'main'), 'main'));
}

it('leaves out a path in front of the walls', () => {
  expect(findRegionOfCode('fill 5 0 5 10 5 10 stone hollow\nfill 7 0 11 7 0 30 gravel')).toEqual({
    min: { x: 5, y: 0, z: 5 },
    max: { x: 10, y: 5, z: 10 },
  });
});

it('finds the walls behind the balconies of a house', () => {
  expect(findRegionOfHouse({ roof: 'flat' })).toEqual({
    min: { x: -12, y: -1, z: -6 },
    max: { x: -4, y: 9, z: 6 },
  });
});

it('finds the walls of a staged house', () => {
  expect(findRegionOfHouse({ width: 64, depth: 64 })).toMatchObject({
    min: { x: -65, z: -31 },
    max: { x: -4, z: 30 },
  });
});

it('grows a single block to the smallest region', () => {
  expect(findRegionOfCode('setblock 5 0 5 stone')).toEqual({
    min: { x: 5, y: 0, z: 5 },
    max: { x: 7, y: 2, z: 7 },
  });
});

it('finds nothing for a function that places no blocks', () => {
  expect(findRegionOfCode('say hello')).toBeUndefined();
});
