import { createBox } from '../../../../src/core/geometry/box';
import { createSeededRandom, getRandomInteger } from '../../../../src/core/random/seededRandom';
import { World } from '../../../../src/core/simulator';

const STONE = { id: 'stone', states: {} };
const AIR = { id: 'air', states: {} };

it('keeps blocks at opposite corners of the world apart', () => {
  const world = new World();
  const min = { x: -30_000_000, y: -64, z: -30_000_000 };
  const max = { x: 30_000_000, y: 319, z: 30_000_000 };
  world.setBlock(min, STONE);
  world.setBlock(max, STONE);
  expect(world.getBounds()).toEqual({ min, max });
});

it('shrinks its bounds when blocks are removed', () => {
  const world = new World();
  world.fillBox(createBox({ x: -3, y: 0, z: 0 }, { x: 20, y: 0, z: 0 }), STONE);
  world.fillBox(createBox({ x: 5, y: 0, z: 0 }, { x: 20, y: 0, z: 0 }), AIR);
  expect(world.getBounds()?.max.x).toBe(4);
});

it('releases a chunk that becomes empty', () => {
  const world = new World();
  world.setBlock({ x: 1, y: 2, z: 3 }, STONE);
  world.setBlock({ x: 1, y: 2, z: 3 }, AIR);
  expect(world.getChunks()).toEqual([]);
});

it('keeps blockCount equal to the occupied cells after random fills', () => {
  const getRandom = createSeededRandom(1);
  const getCoordinate = () => getRandomInteger(getRandom, -15, 15);
  const getCorner = () => ({ x: getCoordinate(), y: getCoordinate(), z: getCoordinate() });
  const world = new World();
  for (const block of Array(20).fill([AIR, STONE]).flat())
    world.fillBox(createBox(getCorner(), getCorner()), block);
  const occupiedCells = world.getChunks().flatMap((chunk) => [...chunk.paletteIndexes].filter(Boolean));
  expect(world.blockCount).toBe(occupiedCells.length);
});
