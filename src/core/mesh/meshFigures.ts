import type { CharacterLook } from '../art/figures/characterLooks';
import { createEntityParts } from '../art/figures/createEntityParts';
import { createPersonParts } from '../art/figures/createPersonParts';
import { createFigureFaces } from '../art/figures/figure';
import type { Face } from '../art/shapes/cuboid';
import { ZERO_VECTOR } from '../geometry/vector';
import { QuadBuffer } from './QuadBuffer';
import { QuadEncoder } from './QuadEncoder';
import { createOpaqueChunk } from './quads';
import type { Mesh } from './sceneMesh';

/** The figure is 1.8 blocks tall, faces south and has its feet centered on the origin. */
export function meshCharacter(look: CharacterLook): Mesh {
  return meshFaces(createFigureFaces(createPersonParts(look)));
}

/** Placed like the character. `typeId` has no `minecraft:` prefix. */
export function meshEntityMarker(typeId: string): Mesh {
  return meshFaces(createFigureFaces(createEntityParts(typeId)));
}

export function meshFaces(faces: readonly Face[]): Mesh {
  const encoder = new QuadEncoder();
  const quads = new QuadBuffer();
  for (const face of faces) quads.addQuad(encoder.encodeFace(face));
  return { chunks: [createOpaqueChunk(ZERO_VECTOR, quads.takeQuads())], textures: encoder.textures };
}
