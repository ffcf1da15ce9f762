import { getBackdrop, type Backdrop, type RgbaImage } from '../../src/core/art';
import type { Skin } from '../../src/core/art/blockArt';
import { addEmblem } from '../../src/core/art/blocks/defineArt';
import { TRANSPARENT, WHITE } from '../../src/core/art/color';
import { addBorder, addRectangles, type Pattern, type Rectangle } from '../../src/core/art/patterns/pattern';
import { addFringe, paintGrain, paintSoil } from '../../src/core/art/patterns/terrainPatterns';
import { createCuboidFaces, FULL_CUBOID } from '../../src/core/art/shapes/cuboid';
import { renderScene } from '../../src/core/mesh';
import { meshFaces } from '../../src/core/mesh/meshFigures';
import { runTaskSync } from '../../src/core/scheduler';

const SLASH = `
  ........
  ........
  ........
  ........
  ........
  .....aaa
  ....aaaa
  ....aaa.
  ...aaaa.
  ..aaaa..
  ..aaa...
  .aaaa...
  aaaa....
  aaa.....`;

const CURSOR: Rectangle = [3, 11, 9, 3];

const ICON_SKY: Backdrop = { ...getBackdrop(1), skyColors: [0x3f9cf2, 0x8ccbf8, 0xd4f0f8], layers: [] };

/** By file name. The adaptive icons keep the mark inside the circle that Android never crops. */
export const BRAND_IMAGES = new Map<string, () => RgbaImage>([
  ['icon', () => renderMark(createColorSkin(), 1024, 0.11, ICON_SKY)],
  ['adaptive-icon', () => renderMark(createColorSkin(), 1024, 0.24)],
  ['monochrome-icon', () => renderMark(createMonochromeSkin(), 1024, 0.24)],
  ['splash', () => renderMark(createColorSkin(), 768, 0)],
  ['logo', () => renderMark(createColorSkin(), 192, 0)],
]);

/** The mark is a terminal with turf on top. */
function createColorSkin(): Skin {
  const turf = paintSoil(0x5bd67d, 0.08);
  return addPrompt(addFringe(paintGrain(0x3d4d6c, 0.02), turf), turf);
}

function createMonochromeSkin(): Skin {
  const outline = addBorder(
    () => TRANSPARENT,
    () => WHITE,
  );
  return addPrompt(outline, () => WHITE);
}

function addPrompt(side: Pattern, top: Pattern): Skin {
  return { top, front: addEmblem(side, SLASH, WHITE), side: addRectangles(side, WHITE, CURSOR) };
}

function renderMark(skin: Skin, size: number, padding: number, backdrop?: Backdrop): RgbaImage {
  const mesh = meshFaces(createCuboidFaces([FULL_CUBOID], skin));
  return runTaskSync(
    renderScene([{ mesh }], { width: size, height: size, padding, backdrop, supersampling: 3 }),
  );
}
