import type { Backdrop } from '../../art/backdrops/backdrop';
import { paintBackdrop } from '../../art/backdrops/paintBackdrop';
import { createImage, type RgbaImage } from '../../art/image';
import { resizeImage } from '../../art/resizeImage';
import type { Texture } from '../../art/texture';
import type { Vector3 } from '../../geometry/box';
import { addVectors, AXES, type Axis, scaleVector, ZERO_VECTOR } from '../../geometry/vector';
import type { Task } from '../../scheduler';
import { splitQuads } from '../quads';
import { type Mesh, QUAD_OFFSETS, QUAD_STRIDE } from '../sceneMesh';
import { getChunkDistance, sortTranslucentQuads } from '../translucentOrder';
import { drawQuad } from './drawQuad';
import { CAMERA_POSITION, type ProjectedQuad, projectQuad } from './projection';

export interface PlacedMesh {
  readonly mesh: Mesh;
  readonly position?: Vector3;
}

export interface RenderOptions {
  readonly width: number;
  readonly height: number;
  /** Without one, the background is transparent. */
  readonly backdrop?: Backdrop;
  /** The free space on each side, as a share of the image's shorter side. */
  readonly padding?: number;
  /** Smooths edges by averaging this many samples along each axis of a pixel. The cost grows with its square. */
  readonly supersampling?: number;
}

interface DrawBatch {
  readonly quads: Int16Array;
  readonly origin: Vector3;
  readonly textures: readonly Texture[];
  readonly isTranslucent: boolean;
}

const QUADS_PER_BATCH = 128;

/** Draws meshes without a GPU, at a three-quarter view that is fitted to the image. */
export function* renderScene(meshes: readonly PlacedMesh[], options: RenderOptions): Task<RgbaImage> {
  const { backdrop, padding = 0.05, supersampling = 1 } = options;
  const width = options.width * supersampling;
  const height = options.height * supersampling;
  const batches = yield* createBatches(meshes);
  const { min, max } = yield* getProjectedBounds(batches);
  const margin = 2 * padding * Math.min(width, height);
  const scale = Math.min((width - margin) / (max.x - min.x), (height - margin) / (max.y - min.y));
  const translation = addVectors(
    { x: width / 2, y: height / 2, z: 0 },
    scaleVector(addVectors(min, max), -scale / 2),
  );

  const image = backdrop ? paintBackdrop(backdrop, width, height) : createImage(width, height);
  const target = { image, depths: new Float32Array(width * height).fill(-Infinity) };
  for (const { quads, origin, textures, isTranslucent } of batches) {
    yield;
    for (const quad of splitQuads(quads)) {
      const projection = projectQuad(quad, origin);
      if (!projection) continue;
      const pixelProjection = {
        corner: addVectors(scaleVector(projection.corner, scale), translation),
        edgeU: scaleVector(projection.edgeU, scale),
        edgeV: scaleVector(projection.edgeV, scale),
      };
      const texture = textures[quad[QUAD_OFFSETS.textureIndex]!]!;
      yield* drawQuad(target, pixelProjection, { quad, texture, isTranslucent });
    }
  }
  return supersampling === 1 ? image : yield* resizeImage(image, options);
}

/** Returns the opaque quads, and then the translucent ones from back to front. */
function* createBatches(meshes: readonly PlacedMesh[]): Task<DrawBatch[]> {
  const chunks = meshes
    .flatMap(({ mesh, position = ZERO_VECTOR }) =>
      mesh.chunks.map((chunk) => ({
        ...chunk,
        origin: addVectors(chunk.origin, position),
        textures: mesh.textures,
      })),
    )
    .map((chunk) => ({ chunk, distance: getChunkDistance(chunk, CAMERA_POSITION) }))
    .sort((first, second) => second.distance - first.distance);
  const batches: DrawBatch[] = [];
  const batchLength = QUADS_PER_BATCH * QUAD_STRIDE;
  for (const isTranslucent of [false, true]) {
    for (const { chunk } of chunks) {
      const { origin, textures } = chunk;
      const quads = isTranslucent ? sortTranslucentQuads(chunk, CAMERA_POSITION) : chunk.opaqueQuads;
      for (let start = 0; start < quads.length; start += batchLength) {
        batches.push({ quads: quads.subarray(start, start + batchLength), origin, textures, isTranslucent });
      }
      yield;
    }
  }
  return batches;
}

function* getProjectedBounds(batches: readonly DrawBatch[]): Task<{ min: Vector3; max: Vector3 }> {
  const min = { x: Infinity, y: Infinity, z: Infinity };
  const max = { x: -Infinity, y: -Infinity, z: -Infinity };
  const extendBounds = ({ corner, edgeU, edgeV }: ProjectedQuad, axis: Axis): void => {
    min[axis] = Math.min(min[axis], corner[axis] + Math.min(0, edgeU[axis]) + Math.min(0, edgeV[axis]));
    max[axis] = Math.max(max[axis], corner[axis] + Math.max(0, edgeU[axis]) + Math.max(0, edgeV[axis]));
  };
  for (const { quads, origin } of batches) {
    for (const quad of splitQuads(quads)) {
      const projection = projectQuad(quad, origin);
      if (projection) for (const axis of AXES) extendBounds(projection, axis);
    }
    yield;
  }
  return { min, max };
}
