import { createBox, getBoxUnion, type Box } from '../../../src/core/geometry/box';
import { addVectors } from '../../../src/core/geometry/vector';
import { meshWorld, QUAD_OFFSETS, type Mesh, type MeshOptions } from '../../../src/core/mesh';
import { getQuadVector, splitQuads } from '../../../src/core/mesh/quads';
import { createPackSource } from '../../../src/core/pack/packSource';
import { runTaskSync } from '../../../src/core/scheduler';
import { simulateFunction } from '../../../src/core/simulator';

export function meshCommands(commands: string[], options?: MeshOptions) {
  const source = createPackSource({ main: commands.join('\n') });
  const { world, warnings } = runTaskSync(simulateFunction(source, { entryFunction: 'main' }));
  expect(warnings).toEqual([]);
  return runTaskSync(meshWorld(world, options));
}

/** Decodes every quad to its extent in world coordinates, its area and its corner brightness. */
export function listQuads({ chunks }: Mesh) {
  return chunks.flatMap(({ origin, opaqueQuads, translucentQuads }) =>
    [...splitQuads(opaqueQuads), ...splitQuads(translucentQuads)].map((quad) => {
      const corner = addVectors(origin, getQuadVector(quad, 'corner'));
      const edgeU = getQuadVector(quad, 'edgeU');
      const edgeV = getQuadVector(quad, 'edgeV');
      return {
        ...createBox(corner, addVectors(corner, addVectors(edgeU, edgeV))),
        area: Math.hypot(edgeU.x, edgeU.y, edgeU.z) * Math.hypot(edgeV.x, edgeV.y, edgeV.z),
        facesUp: edgeU.z * edgeV.x - edgeU.x * edgeV.z > 0,
        brightness: [...quad.subarray(QUAD_OFFSETS.brightness, QUAD_OFFSETS.brightness + 4)],
      };
    }),
  );
}

export function listTopQuads(mesh: Mesh, y: number) {
  return listQuads(mesh).filter((quad) => quad.facesUp && quad.min.y === y);
}

/** Finds the upward face at height `y` that covers block column (x, z). */
export function findTopQuad(mesh: Mesh, x: number, y: number, z: number) {
  return listTopQuads(mesh, y).find(({ min, max }) => min.x <= x && x < max.x && min.z <= z && z < max.z);
}

export function getTotalArea(quads: { area: number }[]) {
  return quads.reduce((total, { area }) => total + area, 0);
}

/** Returns [minX, minY, minZ, maxX, maxY, maxZ] in sixteenths of a block. */
export function getExtent(quads: Box[]) {
  const { min, max } = quads.reduce(getBoxUnion);
  return [min.x, min.y, min.z, max.x, max.y, max.z].map((coordinate) => coordinate * 16);
}
