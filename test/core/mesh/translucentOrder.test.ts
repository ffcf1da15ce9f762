import { getChunkDistance, sortTranslucentQuads } from '../../../src/core/mesh';
import { getQuadCenter, splitQuads } from '../../../src/core/mesh/quads';
import { meshCommands } from './meshFixtures';

function meshMixedGlass() {
  return meshCommands(['setblock 0 0 0 red_stained_glass', 'setblock 2 0 0 water']).chunks[0]!;
}

it.each([
  [100, [0, 1, 2, 3]],
  [-100, [3, 2, 1, 0]],
])('orders the faces on a ray from x = %i from far to near', (cameraX, expectedOrder) => {
  const quads = splitQuads(sortTranslucentQuads(meshMixedGlass(), { x: cameraX, y: 0.5, z: 0.5 }));
  const centersOnRay = quads.map(getQuadCenter).filter(({ y, z }) => y === 0.5 && z === 0.5);
  expect(centersOnRay.map(({ x }) => x)).toEqual(expectedOrder);
});

it('measures the distance to the camera in whole chunks', () => {
  expect(getChunkDistance(meshMixedGlass(), { x: 40, y: 8, z: -1 })).toBe(3);
});
