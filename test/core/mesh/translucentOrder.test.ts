import { getChunkDistance, getSortKey, sortTranslucentQuads } from '../../../src/core/mesh';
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

it('keeps the sort key while the camera stays beyond one corner of the chunk', () => {
  const chunk = meshMixedGlass();
  expect(getSortKey(chunk, { x: 40, y: 30, z: 90 })).toBe(getSortKey(chunk, { x: 90, y: 20, z: 40 }));
});

it('changes the sort key when the camera crosses to the other side', () => {
  const chunk = meshMixedGlass();
  expect(getSortKey(chunk, { x: 40, y: 30, z: 40 })).not.toBe(getSortKey(chunk, { x: -40, y: 30, z: 40 }));
});

it('measures the distance to the camera in whole chunks', () => {
  expect(getChunkDistance(meshMixedGlass(), { x: 40, y: 8, z: -1 })).toBe(3);
});
