import { QUAD_STRIDE, UNITS_PER_BLOCK } from '../../../../src/core/mesh';
import { getQuadCenter, splitQuads } from '../../../../src/core/mesh/quads';
import { runTaskSync } from '../../../../src/core/scheduler';
import { batchQuads } from '../../../../src/features/preview/gl/batchQuads';
import { batchTranslucentQuads } from '../../../../src/features/preview/gl/batchTranslucentQuads';
import { buildContent } from '../buildContent';

function batchChunksAt(...originXs: number[]) {
  return runTaskSync(
    batchQuads(originXs.map((x) => ({ origin: { x, y: 0, z: 0 }, quads: new Int16Array(QUAD_STRIDE) }))),
  );
}

/** Returns the centres of a row of glass blocks that spans two regions, in drawing order. */
function getGlassCenterXs(directionX: number) {
  const { mesh } = buildContent([
    'setblock -3 0 0 glass',
    'setblock 2 0 0 red_stained_glass',
    'setblock 5 0 0 ice',
    'setblock 20 0 0 glass',
  ]);
  const faceXs = runTaskSync(batchTranslucentQuads(mesh.chunks, { x: directionX, y: -1, z: -1 })).flatMap(
    ({ origin, quads }) => splitQuads(quads).map((quad) => origin.x + getQuadCenter(quad).x),
  );
  return [...new Set(faceXs.filter((x) => !Number.isInteger(x)))];
}

it('merges neighbouring chunks into one batch', () => {
  expect(batchChunksAt(0, 16, 32)).toHaveLength(1);
});

it('preserves positions far beyond the range of 16 bits', () => {
  const worldXs = batchChunksAt(-16, 1_000_016).map(
    ({ origin, quads }) => origin.x + quads[0] / UNITS_PER_BLOCK,
  );
  expect(worldXs).toEqual([-16, 1_000_016]);
});

it('draws eastern glass first when looking east', () => {
  expect(getGlassCenterXs(1)).toEqual([20.5, 5.5, 2.5, -2.5]);
});

it('draws western glass first when looking west', () => {
  expect(getGlassCenterXs(-1)).toEqual([-2.5, 2.5, 5.5, 20.5]);
});
