import { MeshCache, renderScene, type Mesh, type MeshOptions } from '../../../src/core/mesh';
import { runTaskSync } from '../../../src/core/scheduler';
import { listQuads, meshCommands } from './meshFixtures';

/** Ends at the eastern border of its chunk. */
const FENCES = 'fill 10 1 1 15 2 6 oak_fence';

function meshEdit(editedCommands: string[], options?: MeshOptions) {
  const cache = new MeshCache();
  const originalMesh = meshCommands([FENCES], { cache });
  return { originalMesh, editedMesh: meshCommands(editedCommands, { ...options, cache }) };
}

function renderMesh(mesh: Mesh) {
  return runTaskSync(renderScene([{ mesh }], { width: 24, height: 24 }));
}

it('reuses the mesh of a chunk that an edit leaves alone', () => {
  const { originalMesh, editedMesh } = meshEdit(['setblock 40 0 0 stone', FENCES]);
  expect(editedMesh.chunks).toContain(originalMesh.chunks[0]);
});

it.each([
  ['a replaced block', [FENCES, 'setblock 12 2 3 stone']],
  ['a block outside the old bounds', [FENCES, 'setblock 0 9 12 stone']],
  ['a smaller build', ['fill 14 1 1 15 2 6 oak_fence']],
  ['a neighbor in the next chunk', [FENCES, 'setblock 16 1 3 stone']],
])('gives the quads of an uncached mesh after %s', (_edit, commands) => {
  expect(listQuads(meshEdit(commands).editedMesh)).toEqual(listQuads(meshCommands(commands)));
});

it('meshes a chunk again when it is cut', () => {
  expect(meshEdit([FENCES], { maxY: 1 }).editedMesh.quadCount).toBe(
    meshCommands([FENCES], { maxY: 1 }).quadCount,
  );
});

it('shows another block that takes the same palette index', () => {
  const commands = [FENCES.replace('oak', 'crimson')];
  expect(renderMesh(meshEdit(commands).editedMesh)).toEqual(renderMesh(meshCommands(commands)));
});
