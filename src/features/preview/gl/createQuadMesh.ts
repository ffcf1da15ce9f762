import {
  BufferAttribute,
  InstancedBufferGeometry,
  InstancedInterleavedBuffer,
  InterleavedBufferAttribute,
  Mesh,
  type Material,
} from 'three';
import { QUAD_OFFSETS, QUAD_STRIDE } from '../../../core/mesh/sceneMesh';
import type { QuadBatch } from './batchQuads';

const UNIT_SQUARE_VERTICES = [0, 0, 0, 1, 0, 0, 0, 1, 0, 1, 1, 0];
const UNIT_SQUARE_INDEXES = [0, 1, 2, 2, 1, 3];

/** Creates a mesh with one instance of a unit square for each quad. The caller disposes of its geometry. */
export function createQuadMesh({ origin, quads }: QuadBatch, material: Material): Mesh {
  const buffer = new InstancedInterleavedBuffer(quads, QUAD_STRIDE);
  const geometry = new InstancedBufferGeometry();
  geometry.instanceCount = quads.length / QUAD_STRIDE;
  geometry
    .setIndex(UNIT_SQUARE_INDEXES)
    .setAttribute('position', new BufferAttribute(new Float32Array(UNIT_SQUARE_VERTICES), 3))
    .setAttribute('cornerAndTextureIndex', new InterleavedBufferAttribute(buffer, 4, QUAD_OFFSETS.corner))
    .setAttribute('edgeUAndWidth', new InterleavedBufferAttribute(buffer, 4, QUAD_OFFSETS.edgeU))
    .setAttribute('edgeVAndHeight', new InterleavedBufferAttribute(buffer, 4, QUAD_OFFSETS.edgeV))
    .setAttribute('brightness', new InterleavedBufferAttribute(buffer, 4, QUAD_OFFSETS.brightness))
    .setAttribute('textureOrigin', new InterleavedBufferAttribute(buffer, 2, QUAD_OFFSETS.textureOrigin));

  const mesh = new Mesh(geometry, material);
  mesh.position.copy(origin);
  // Three.js would cull by the bounds of the unit square.
  mesh.frustumCulled = false;
  return mesh;
}
