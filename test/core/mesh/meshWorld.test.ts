import { NORMALS } from '../../../src/core/geometry/direction';
import { createBox } from '../../../src/core/geometry/box';
import { addVectors } from '../../../src/core/geometry/vector';
import { meshWorld } from '../../../src/core/mesh';
import { createSeededRandom, getRandomInteger } from '../../../src/core/random/seededRandom';
import { runTaskSync } from '../../../src/core/scheduler';
import { World } from '../../../src/core/simulator';
import { findTopQuad, getExtent, getTotalArea, listQuads, meshCommands } from './meshFixtures';

/** Spans the eight chunks that meet at the origin. */
const COORDINATES = [-4, -3, -2, -1, 0, 1, 2, 3];

function createRandomWorld(seed: number) {
  const getRandom = createSeededRandom(seed);
  const pickCoordinate = () => COORDINATES[getRandomInteger(getRandom, 0, COORDINATES.length - 1)]!;
  const pickPosition = () => ({ x: pickCoordinate(), y: pickCoordinate(), z: pickCoordinate() });
  const world = new World();
  for (const id of Array(12).fill(['stone', 'dirt', 'air']).flat()) {
    world.fillBox(createBox(pickPosition(), pickPosition()), { id, states: {} });
  }
  return world;
}

function countExposedFaces(world: World) {
  return COORDINATES.flatMap((x) => COORDINATES.flatMap((y) => COORDINATES.map((z) => ({ x, y, z }))))
    .filter((position) => world.getBlock(position).id !== 'air')
    .flatMap((position) => Object.values(NORMALS).map((normal) => addVectors(position, normal)))
    .filter((neighbor) => world.getBlock(neighbor).id === 'air').length;
}

describe('visible faces', () => {
  it('gives an empty world no chunks', () => {
    expect(meshCommands([]).chunks).toEqual([]);
  });

  it('merges a box within one chunk into six quads', () => {
    expect(meshCommands(['fill 1 1 1 9 5 7 stone']).quadCount).toBe(6);
  });

  it('places merged quads on the surface of the box', () => {
    expect(getExtent(listQuads(meshCommands(['fill -2 -1 -3 1 2 3 stone'])))).toEqual([
      -32, -16, -48, 32, 48, 64,
    ]);
  });

  it('keeps different blocks in separate quads', () => {
    expect(meshCommands(['setblock 0 0 0 stone', 'setblock 1 0 0 dirt']).quadCount).toBe(10);
  });

  it.each([1, 2, 3, 4, 5])('covers exactly the exposed area of random build %i', (seed) => {
    const world = createRandomWorld(seed);
    expect(getTotalArea(listQuads(runTaskSync(meshWorld(world))))).toBe(countExposedFaces(world));
  });
});

describe('translucent blocks', () => {
  it('keeps glass out of the opaque quads', () => {
    expect(meshCommands(['setblock 0 0 0 glass']).chunks[0]?.opaqueQuads).toHaveLength(0);
  });

  it('omits the faces between two glass blocks in different chunks', () => {
    expect(getTotalArea(listQuads(meshCommands(['fill 15 0 0 16 0 0 glass'])))).toBe(10);
  });

  it('omits the faces between still and flowing water', () => {
    expect(meshCommands(['setblock 0 0 0 water', 'setblock 1 0 0 flowing_water']).quadCount).toBe(10);
  });

  it('keeps the stone face behind glass', () => {
    expect(
      findTopQuad(meshCommands(['setblock 0 0 0 stone', 'setblock 0 1 0 glass']), 0, 1, 0),
    ).toBeDefined();
  });

  it('leaves faces unmerged when a chunk mixes kinds of glass', () => {
    expect(meshCommands(['fill 0 0 0 1 0 0 glass', 'setblock 5 0 0 ice']).quadCount).toBe(16);
  });
});

describe('ambient occlusion', () => {
  it.each([
    ['north', 'fill 0 1 0 4 1 0 stone', 2, 1, [255, 255, 173, 173]],
    ['south', 'fill 0 1 4 4 1 4 stone', 2, 3, [173, 173, 255, 255]],
    ['west', 'fill 0 1 0 0 1 4 stone', 1, 2, [173, 255, 173, 255]],
    ['east', 'fill 4 1 0 4 1 4 stone', 3, 2, [255, 173, 255, 173]],
  ])('darkens the floor corners that touch a wall to the %s', (_side, wall, x, z, expectedBrightness) => {
    expect(findTopQuad(meshCommands(['fill 0 0 0 4 0 4 stone', wall]), x, 1, z)?.brightness).toEqual(
      expectedBrightness,
    );
  });

  it('leaves a glowing floor bright beside a wall', () => {
    const mesh = meshCommands(['fill 0 0 0 4 0 4 glowstone', 'fill 0 1 0 4 1 0 stone']);
    expect(findTopQuad(mesh, 2, 1, 1)?.brightness).toEqual([255, 255, 255, 255]);
  });
});

describe('layer cut', () => {
  it('hides the layers above maxY', () => {
    expect(getExtent(listQuads(meshCommands(['fill 0 0 0 0 40 0 stone'], { maxY: 2 })))).toEqual([
      0, 0, 0, 16, 48, 16,
    ]);
  });

  it('closes a cut that lies on a chunk border', () => {
    expect(findTopQuad(meshCommands(['fill 0 0 0 2 40 2 stone'], { maxY: 15 }), 1, 16, 1)).toBeDefined();
  });
});

describe('quad limit', () => {
  it('reports a mesh that was cut short', () => {
    expect(meshCommands(['fill 0 0 0 0 40 0 stone'], { maxQuadCount: 1 }).isCapped).toBe(true);
  });

  it('keeps the lowest chunks', () => {
    const mesh = meshCommands(['setblock 0 40 0 stone', 'setblock 0 0 0 stone'], { maxQuadCount: 1 });
    expect(mesh.chunks.map(({ origin }) => origin.y)).toEqual([0]);
  });

  it('does not report a complete mesh that ends on the limit', () => {
    expect(meshCommands(['setblock 0 0 0 stone'], { maxQuadCount: 6 }).isCapped).toBe(false);
  });
});
