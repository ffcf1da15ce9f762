import { type Color, mixColors, shadeColor, TRANSPARENT } from '../color';
import { paintSprite } from '../patterns/paintSprite';
import type { Pattern } from '../patterns/pattern';
import { paintGrain } from '../patterns/terrainPatterns';
import type { Cuboid } from '../shapes/cuboid';
import { createPart, createPartPair, type FigurePart } from './figure';

export interface Outfit {
  readonly skinColor: Color;
  readonly hairColor: Color;
  readonly shirtColor: Color;
  readonly trouserColor: Color;
  /** Hats, packs and other extra boxes. The head spans [-5, 19, -5] to [5, 29, 5]. */
  readonly accessories?: readonly { readonly cuboid: Cuboid; readonly color: Color }[];
}

export const EYE_COLOR: Color = 0x2a2030;
const SHOE_COLOR: Color = 0x43342e;

const HEAD_FRONT = `
  bbbbbbbbbb
  bbbbbbbbbb
  bbbbbbaabb
  baaaaaaaab
  aaaaaaaaaa
  aacaaaacaa
  aacaaaacaa
  addaaaadda
  aaaa--aaaa
  aaaaaaaaaa`;

const HEAD_SIDE = `
  bbbbbbbbbb
  bbbbbbbbbb
  bbbbbbbbbb
  bbBbbbbBbb
  bBbbBBbbBb
  abbbbbbbba
  aAAAAAAAAa
  aaaaaaaaaa
  aaaaaaaaaa
  aaaaaaaaaa`;

const JACKET_DETAILS = `
  ..AbbA..
  ...AA...
  ...+....
  ...+....
  ...+.AA.
  ...+....
  ...+....
  ...+....
  ---++---
  ........`;

/** A figure 29 texels tall, which is the player's 1.8 blocks. */
export function createPersonParts(outfit: Outfit): FigurePart[] {
  const { skinColor, hairColor, shirtColor, trouserColor, accessories = [] } = outfit;
  const headPalette = [skinColor, hairColor, EYE_COLOR, mixColors(skinColor, 0xf05c54, 0.28)];
  const trouserSeam: Pattern = (x) => (x === 8 ? shadeColor(trouserColor, -0.3) : TRANSPARENT);
  return [
    ...createPartPair([1, 0, -2, 4, 2, 3], SHOE_COLOR),
    createPart([-4, 2, -2, 4, 9, 2], trouserColor, trouserSeam),
    createPart([-4, 9, -3, 4, 19, 3], shirtColor, paintSprite(JACKET_DETAILS, [shirtColor, skinColor])),
    ...createPartPair([4, 12, -2, 7, 19, 2], shadeColor(shirtColor, -0.08)),
    ...createPartPair([4, 9, -2, 7, 12, 2], skinColor),
    {
      cuboid: [-5, 19, -5, 5, 29, 5],
      skin: {
        side: paintSprite(HEAD_SIDE, headPalette),
        front: paintSprite(HEAD_FRONT, headPalette),
        top: paintGrain(hairColor),
        bottom: paintGrain(skinColor),
      },
    },
    ...accessories.map(({ cuboid, color }) => createPart(cuboid, color)),
  ];
}
