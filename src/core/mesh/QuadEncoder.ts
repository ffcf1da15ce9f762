import { getTexture, type Pattern } from '../art/patterns/pattern';
import type { Face } from '../art/shapes/cuboid';
import type { Texture } from '../art/texture';
import { getFaceBrightness, RISER_OCCLUSION_FACTOR } from './lighting';
import { QUAD_OFFSETS, QUAD_STRIDE } from './sceneMesh';

/** Converts faces to quads, and collects the textures that they use. */
export class QuadEncoder {
  readonly textures: Texture[] = [];
  private readonly textureIndexByPattern = new Map<Pattern, number>();

  encodeFace(face: Face, isEmissive = false): Int16Array {
    const { corner, edgeU, edgeV, textureRegion } = face;
    const brightness = getFaceBrightness(face.direction, isEmissive);
    const lowerBrightness = face.isRiser ? brightness * RISER_OCCLUSION_FACTOR : brightness;
    const quad = new Int16Array(QUAD_STRIDE);
    quad.set([corner.x, corner.y, corner.z, this.getTextureIndex(face.pattern)], QUAD_OFFSETS.corner);
    quad.set([edgeU.x, edgeU.y, edgeU.z, textureRegion.width], QUAD_OFFSETS.edgeU);
    quad.set([edgeV.x, edgeV.y, edgeV.z, textureRegion.height], QUAD_OFFSETS.edgeV);
    quad.set([lowerBrightness, lowerBrightness, brightness, brightness], QUAD_OFFSETS.brightness);
    quad.set([textureRegion.column, textureRegion.row], QUAD_OFFSETS.textureOrigin);
    return quad;
  }

  private getTextureIndex(pattern: Pattern): number {
    let textureIndex = this.textureIndexByPattern.get(pattern);
    if (textureIndex === undefined) {
      textureIndex = this.textures.push(getTexture(pattern)) - 1;
      this.textureIndexByPattern.set(pattern, textureIndex);
    }
    return textureIndex;
  }
}
