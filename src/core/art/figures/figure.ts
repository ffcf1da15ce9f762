import type { Skin } from '../blockArt';
import type { Color } from '../color';
import { addOverlay, type Pattern } from '../patterns/pattern';
import { paintGrain } from '../patterns/terrainPatterns';
import { createCuboidFaces, type Cuboid, type Face } from '../shapes/cuboid';
import { TEXTURE_SIZE } from '../texture';

/** One box of a figure that faces south, with its feet centered on the origin. */
export interface FigurePart {
  readonly cuboid: Cuboid;
  readonly skin: Skin;
}

export function createPart(cuboid: Cuboid, color: Color, front?: Pattern): FigurePart {
  const side = paintGrain(color, 0.035);
  return { cuboid, skin: { side, front: front && addOverlay(side, front) } };
}

/** Creates a part and its mirror image on the figure's other side. */
export function createPartPair(cuboid: Cuboid, color: Color): FigurePart[] {
  const [minX, minY, minZ, maxX, maxY, maxZ] = cuboid;
  const part = createPart(cuboid, color);
  return [part, { ...part, cuboid: [-maxX, minY, minZ, -minX, maxY, maxZ] }];
}

/** Each face shows the center of its texture, where paintSprite draws. */
export function createFigureFaces(parts: readonly FigurePart[]): Face[] {
  return parts
    .flatMap(({ cuboid, skin }) => createCuboidFaces([cuboid], skin))
    .map((face) => {
      const { width, height } = face.textureRegion;
      const column = (TEXTURE_SIZE - width) >> 1;
      const row = (TEXTURE_SIZE - height) >> 1;
      return { ...face, textureRegion: { column, row, width, height } };
    });
}
