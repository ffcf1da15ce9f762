import { createBox } from '../../../src/core/geometry/box';
import { findTopQuad, getExtent, listQuads, meshCommands } from './meshFixtures';

const ground = { surfaceId: 'grass_block', soilId: 'dirt' };
const figurePositions = [{ x: 0.5, y: 0, z: 0.5 }];

it('puts ground under the character in an empty world', () => {
  expect(findTopQuad(meshCommands([], { ground }), 0, 0, 0)).toBeDefined();
});

it('sets a pond into the surface', () => {
  expect(findTopQuad(meshCommands(['setblock 2 -1 2 water'], { ground }), 2, -1, 2)?.area).toBe(1);
});

it('moves the ground below a cellar', () => {
  expect(meshCommands(['setblock 0 -5 0 stone'], { ground }).groundBounds?.max.y).toBe(-6);
});

it('keeps a pillar of ground under a figure beside a cellar', () => {
  const mesh = meshCommands(['setblock 2 -5 2 stone'], { ground, figurePositions });
  expect(findTopQuad(mesh, 0, 0, 0)).toBeDefined();
});

it('puts no pillar into a cellar', () => {
  const mesh = meshCommands(['setblock 0 -5 0 stone'], { ground, figurePositions });
  expect(findTopQuad(mesh, 0, 0, 0)).toBeUndefined();
});

it('gives a distant build its own island', () => {
  expect(meshCommands(['setblock 1000 64 1000 stone'], { ground }).groundBounds).toEqual({
    min: { x: 997, y: 62, z: 997 },
    max: { x: 1003, y: 63, z: 1003 },
  });
});

it('sizes the island for groundFor instead of the blocks present', () => {
  const groundFor = createBox({ x: 0, y: 0, z: 0 }, { x: 10, y: 0, z: 0 });
  expect(meshCommands([], { ground, groundFor }).groundBounds?.max.x).toBe(13);
});

it('keeps the widest island within 16-bit coordinates', () => {
  const mesh = meshCommands(['setblock -1 0 0 stone', 'setblock 1398 0 0 stone'], { ground });
  expect(getExtent(listQuads(mesh))[0]).toBe(-201 * 16);
});

it('leaves a build that is too wide without an island', () => {
  expect(
    meshCommands(['setblock 0 0 0 stone', 'setblock 100000 0 0 stone'], { ground }).groundBounds?.max.x,
  ).toBe(3);
});

it('darkens the ground beside a build', () => {
  const quad = findTopQuad(meshCommands(['fill 0 0 0 2 0 2 stone'], { ground }), 1, 0, 3);
  expect(quad?.brightness).toEqual([255, 255, 183, 183]);
});

it('lets blocks beyond the quad limit cast no shadow', () => {
  const quad = findTopQuad(meshCommands(['fill 0 0 0 2 0 2 stone'], { ground, maxQuadCount: 0 }), 1, 0, 3);
  expect(quad?.brightness).toEqual([255, 255, 255, 255]);
});

it('lets glass cast no shadow', () => {
  const quad = findTopQuad(meshCommands(['fill 0 0 0 2 0 2 glass'], { ground }), 1, 0, 3);
  expect(quad?.brightness).toEqual([255, 255, 255, 255]);
});
