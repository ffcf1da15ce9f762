import { createBox } from '../../../../src/core/geometry/box';
import { castRay } from '../../../../src/features/preview/camera/castRay';

const bounds = createBox({ x: -4, y: 0, z: -4 }, { x: 4, y: 4, z: 4 });
const eastwardRay = { origin: { x: 0.5, y: 1.5, z: 2.5 }, direction: { x: 1, y: 0, z: 0 } };

it('returns the cell nearest to the viewer, even before the origin', () => {
  expect(castRay(eastwardRay, bounds, () => true)).toEqual({ x: -4, y: 1, z: 2 });
});

it('follows a diagonal ray through empty cells', () => {
  const ray = { origin: { x: 0.5, y: 3, z: 0.5 }, direction: { x: 0.6, y: -0.8, z: 0 } };
  expect(castRay(ray, bounds, ({ y }) => y === 1)).toEqual({ x: 1, y: 1, z: 0 });
});

it('returns undefined for a ray that misses the bounds', () => {
  expect(castRay({ ...eastwardRay, origin: { x: 0, y: 9, z: 0 } }, bounds, () => true)).toBeUndefined();
});

it('visits a limited number of cells in very large bounds', () => {
  const isHit = jest.fn(() => false);
  castRay(eastwardRay, createBox({ x: -3e7, y: 0, z: 0 }, { x: 3e7, y: 4, z: 4 }), isHit);
  expect(isHit.mock.calls.length).toBeLessThan(5000);
});
