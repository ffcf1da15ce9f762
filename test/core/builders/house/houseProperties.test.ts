import { houseBuilder } from '../../../../src/core/builders/house/houseBuilder';
import { createHouseLayout, listFloorLevels } from '../../../../src/core/builders/house/HouseLayout';
import {
  getHouseHeight,
  HOUSE_RANGES,
  ROOF_TYPES,
} from '../../../../src/core/builders/house/houseParameters';
import { MATERIAL_SET_IDS } from '../../../../src/core/builders/house/materialSets';
import { planHouse } from '../../../../src/core/builders/house/planHouse';
import { getBlockStates, getBlockStateValue } from '../../../../src/core/catalog';
import { getBoxSize } from '../../../../src/core/geometry/box';
import { World } from '../../../../src/core/simulator';
import { getProgramDiagnostics, generateProgram, runProgram } from '../runProgram';
import { createSampler } from '../createSampler';
import { listConnectedAir, listWalkablePositions } from './floodFill';

function sampleHouses(sampleCount, maxSize, maxFloorCount) {
  const { pickInteger, pickElement } = createSampler(maxSize);
  return Array.from({ length: sampleCount }, () => ({
    width: pickInteger({ ...HOUSE_RANGES.width, maximum: maxSize }),
    depth: pickInteger({ ...HOUSE_RANGES.depth, maximum: maxSize }),
    floorCount: pickInteger({ ...HOUSE_RANGES.floorCount, maximum: maxFloorCount }),
    floorHeight: pickInteger(HOUSE_RANGES.floorHeight),
    material: pickElement(MATERIAL_SET_IDS),
    roof: pickElement(ROOF_TYPES),
    hasBalconies: pickElement([true, true, false]),
    hasLights: pickElement([true, true, false]),
  }));
}

// Small houses have the most special cases, and are the cheapest to check.
const HOUSES = [
  ...ROOF_TYPES.map((roof) => ({ width: 3, depth: 3, floorCount: 2, floorHeight: 3, roof })),
  ...sampleHouses(40, 16, 3),
  ...sampleHouses(4, HOUSE_RANGES.width.maximum, HOUSE_RANGES.floorCount.maximum),
  { width: 64, depth: 64, floorCount: 32, floorHeight: 8 },
];

describe.each(HOUSES)('%j', (overrides) => {
  const house = { ...houseBuilder.defaultParameters, ...overrides };
  const { footprint, interior, roofY } = createHouseLayout(house);
  const program = generateProgram(houseBuilder, house);
  const { world, bounds, warnings } = runProgram(program);

  it('has no diagnostics', () => {
    expect(getProgramDiagnostics(program)).toEqual([]);
  });

  it('runs within the limits of the game', () => {
    expect(warnings).toEqual([]);
  });

  it('has the exact outer size, above one layer of foundation', () => {
    expect(getBoxSize(bounds)).toEqual({ x: house.width, y: getHouseHeight(house) + 1, z: house.depth });
  });

  it('gives exactly the blocks of its blueprint', () => {
    expect(countDifferences(world, applyBlueprint(planHouse(house)))).toBe(0);
  });

  it('lets a player walk from the door to every floor', () => {
    const positions = listWalkablePositions(world, { x: footprint.max.x + 1, y: 0, z: 0 });
    expect([...new Set(positions.map(({ y }) => y))]).toEqual(expect.arrayContaining(listFloorLevels(house)));
  });

  it('has no hole in the walls of the ground floor', () => {
    const box = { min: footprint.min, max: { ...footprint.max, y: house.floorHeight - 1 } };
    expect(listConnectedAir(world, interior.max, box).filter(isOnOuterFace)).toEqual([]);
  });

  it('has no hole at the eaves', () => {
    const box = { min: { ...footprint.min, y: roofY }, max: { ...footprint.max, y: roofY } };
    expect(listConnectedAir(world, { ...interior.max, y: roofY }, box).filter(isOnOuterFace)).toEqual([]);
  });

  it('has a support for every lantern', () => {
    const lanterns = planHouse(house)
      .sections.flatMap(({ operations }) => operations)
      .filter(({ block }) => block?.id === 'lantern');
    const supports = lanterns.map(({ box: { min }, block }) =>
      world.getBlock({ ...min, y: min.y + (block.states.hanging ? 1 : -1) }),
    );
    expect(supports.filter(({ id }) => /^air$|ladder|_stairs$/.test(id))).toEqual([]);
  });

  function isOnOuterFace({ x, z }) {
    return x === footprint.min.x || x === footprint.max.x || z === footprint.min.z || z === footprint.max.z;
  }
});

/** Applies the operations directly, without the emitter, the parser or the simulator's commands. */
function applyBlueprint({ sections }) {
  const world = new World();
  const fills = [];
  for (const operation of sections.flatMap(({ operations }) => operations)) {
    if (operation.kind === 'fill') {
      fills.push(operation);
      world.fillBox(operation.box, operation.block);
    } else {
      const { sourceBox, box } = operation;
      const raisePosition = (position) => ({ ...position, y: position.y + box.min.y - sourceBox.min.y });
      for (const {
        box: { min, max },
        block,
      } of fills) {
        if (min.y >= sourceBox.min.y && max.y <= sourceBox.max.y)
          world.fillBox({ min: raisePosition(min), max: raisePosition(max) }, block);
      }
    }
  }
  return world;
}

function countDifferences(actualWorld, expectedWorld) {
  const actualKeys = actualWorld.palette.map(getBlockKey);
  const expectedKeys = expectedWorld.palette.map(getBlockKey);
  let differenceCount = Math.abs(actualWorld.blockCount - expectedWorld.blockCount);
  for (const { chunkX, chunkY, chunkZ, paletteIndexes } of expectedWorld.getChunks()) {
    const actualIndexes = actualWorld.getChunk(chunkX, chunkY, chunkZ).paletteIndexes;
    differenceCount += paletteIndexes.filter(
      (index, cell) => expectedKeys[index] !== actualKeys[actualIndexes[cell]],
    ).length;
  }
  return differenceCount;
}

function getBlockKey(block) {
  return [
    block.id,
    ...[...getBlockStates(block.id).keys()].map((name) => getBlockStateValue(block, name)),
  ].join();
}
