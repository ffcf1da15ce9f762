import type { Backdrop } from './backdrop';
import { defineTowers, defineWindows } from './cityMotifs';
import {
  defineHills,
  defineMountains,
  definePines,
  defineRipples,
  defineRoundTrees,
  defineStalactites,
} from './landMotifs';
import { defineClouds, defineDisc, defineSpecks } from './skyMotifs';
import {
  CACTUS,
  defineSprites,
  PALM_ISLAND,
  RINGED_PLANET,
  SAILBOAT,
  type SpritePlacement,
  VOLCANO,
} from './spriteMotifs';

const PALM_PLACEMENTS: readonly SpritePlacement[] = [
  [0.17, 0.83, 1.4],
  [0.9, 0.655, 0.8],
];
const BOAT_PLACEMENTS: readonly SpritePlacement[] = [[0.82, 0.81, 1.1]];
const VOLCANO_PLACEMENTS: readonly SpritePlacement[] = [
  [0.8, 0.8, 2.2],
  [0.1, 0.8, 1.3],
];
const PLANET_PLACEMENTS: readonly SpritePlacement[] = [[0.22, 0.28, 1.5]];
const MIDDLE_SKYLINE = { horizon: 0.82, maxHeight: 26 };
const NEAR_SKYLINE = { horizon: 0.96, maxHeight: 24 };

export const BACKDROPS: readonly [Backdrop, ...Backdrop[]] = [
  {
    id: 1,
    name: 'meadow',
    skyColors: [0x58a8f0, 0x9ccdf5, 0xd4ebf6],
    layers: [
      { motif: defineClouds(), color: 0xffffff, strength: 0.65 },
      { motif: defineMountains({ horizon: 0.7, maxHeight: 22 }), color: 0x80b0e4, strength: 0.45 },
      { motif: defineHills({ horizon: 0.73, amplitude: 4 }), color: 0x70b8c4, strength: 0.6 },
      { motif: defineRoundTrees({ horizon: 0.83, maxHeight: 10 }), color: 0x60b4a4, strength: 0.72 },
      { motif: defineHills({ horizon: 0.9, amplitude: 3 }), color: 0x4ca888, strength: 0.85 },
    ],
    ground: { surfaceId: 'grass_block', soilId: 'dirt' },
  },
  {
    id: 2,
    name: 'sunset',
    skyColors: [0x45387c, 0xa8648c, 0xf09c70, 0xfcd08c],
    layers: [
      { motif: defineDisc({ centerX: 0.84, centerY: 0.56, radius: 13 }), color: 0xffe0a0, strength: 0.3 },
      { motif: defineDisc({ centerX: 0.84, centerY: 0.56, radius: 9 }), color: 0xfff0c0, strength: 0.9 },
      { motif: defineClouds(), color: 0xffd0c0, strength: 0.35 },
      { motif: defineHills({ horizon: 0.7, amplitude: 6 }), color: 0xb4688c, strength: 0.65 },
      { motif: defineHills({ horizon: 0.84, amplitude: 4 }), color: 0x7c4878, strength: 0.85 },
    ],
    ground: { surfaceId: 'grass_block', soilId: 'dirt' },
  },
  {
    id: 3,
    name: 'night',
    skyColors: [0x0e1636, 0x223068, 0x3a4a8c],
    layers: [
      { motif: defineSpecks({ density: 42, maxSize: 0.9 }), color: 0xffffff, strength: 0.7 },
      { motif: defineDisc({ centerX: 0.2, centerY: 0.24, radius: 10 }), color: 0xc8d4ff, strength: 0.1 },
      { motif: defineDisc({ centerX: 0.2, centerY: 0.24, radius: 6 }), color: 0xf4f0d8, strength: 1 },
      { motif: defineHills({ horizon: 0.7, amplitude: 6 }), color: 0x1c2858, strength: 0.7 },
      { motif: definePines({ horizon: 0.88, maxHeight: 18 }), color: 0x141c44, strength: 0.9 },
    ],
    ground: { surfaceId: 'grass_block', soilId: 'dirt' },
  },
  {
    id: 4,
    name: 'lagoon',
    skyColors: [0x38b4b8, 0x90dccc, 0xe4f6dc],
    layers: [
      { motif: defineClouds(), color: 0xffffff, strength: 0.5 },
      { motif: defineMountains({ horizon: 0.66, maxHeight: 13 }), color: 0x48a898, strength: 0.4 },
      { motif: defineHills({ horizon: 0.64, amplitude: 0 }), color: 0x20a8c4, strength: 0.75 },
      { motif: defineRipples({ horizon: 0.64 }), color: 0x98e4e8, strength: 0.9 },
      { motif: defineSprites(PALM_ISLAND, PALM_PLACEMENTS), color: 0x187860, strength: 0.9 },
      { motif: defineSprites(PALM_ISLAND, PALM_PLACEMENTS, 'o'), color: 0xf4e4ac, strength: 1 },
      { motif: defineSprites(SAILBOAT, BOAT_PLACEMENTS), color: 0xa85038, strength: 0.9 },
      { motif: defineSprites(SAILBOAT, BOAT_PLACEMENTS, 'o'), color: 0xffffff, strength: 0.9 },
    ],
    ground: { surfaceId: 'sand', soilId: 'sandstone' },
  },
  {
    id: 5,
    name: 'desert',
    skyColors: [0x68b0e0, 0xf0dcb0, 0xfcc888],
    layers: [
      { motif: defineDisc({ centerX: 0.2, centerY: 0.24, radius: 13 }), color: 0xfff8dc, strength: 0.3 },
      { motif: defineDisc({ centerX: 0.2, centerY: 0.24, radius: 8 }), color: 0xfffbe8, strength: 1 },
      {
        motif: defineMountains({ horizon: 0.74, maxHeight: 90, plateauHeight: 30 }),
        color: 0xc86c48,
        strength: 0.55,
      },
      { motif: defineHills({ horizon: 0.84, amplitude: 3 }), color: 0xecb870, strength: 0.85 },
      {
        motif: defineSprites(CACTUS, [
          [0.12, 0.88, 1.6],
          [0.7, 0.86, 0.9],
          [0.88, 0.9, 1.3],
        ]),
        color: 0x6c8c48,
        strength: 0.9,
      },
      { motif: defineHills({ horizon: 0.94, amplitude: 2 }), color: 0xd89450, strength: 0.9 },
    ],
    ground: { surfaceId: 'sand', soilId: 'red_sandstone' },
  },
  {
    id: 6,
    name: 'snow',
    skyColors: [0x7c9cd0, 0xb8d0ec, 0xe8f0fa],
    layers: [
      { motif: defineMountains({ horizon: 0.7, maxHeight: 36 }), color: 0xffffff, strength: 0.75 },
      { motif: defineMountains({ horizon: 0.8, maxHeight: 20 }), color: 0x94b0d8, strength: 0.6 },
      { motif: definePines({ horizon: 0.92, maxHeight: 16 }), color: 0x6c90b8, strength: 0.75 },
      { motif: defineSpecks({ density: 34, maxSize: 1.3 }), color: 0xffffff, strength: 0.9 },
    ],
    ground: { surfaceId: 'snow', soilId: 'packed_ice' },
  },
  {
    id: 7,
    name: 'blossom',
    skyColors: [0x94b4f0, 0xd8c8f0, 0xfce0e8],
    layers: [
      { motif: defineClouds(), color: 0xffffff, strength: 0.45 },
      { motif: defineMountains({ horizon: 0.72, maxHeight: 22 }), color: 0xb4a0dc, strength: 0.45 },
      { motif: defineRoundTrees({ horizon: 0.86, maxHeight: 22 }), color: 0xf098c0, strength: 0.7 },
      { motif: defineSpecks({ density: 18, maxSize: 1.4 }), color: 0xfff0f8, strength: 0.9 },
    ],
    ground: { surfaceId: 'grass_block', soilId: 'dirt' },
  },
  {
    id: 8,
    name: 'forest',
    skyColors: [0x4c9890, 0xa4d0ac, 0xe4f0c4],
    layers: [
      { motif: defineClouds(), color: 0xf4fce4, strength: 0.25 },
      { motif: definePines({ horizon: 0.66, maxHeight: 22 }), color: 0x5ca488, strength: 0.4 },
      { motif: definePines({ horizon: 0.8, maxHeight: 28 }), color: 0x3c8870, strength: 0.6 },
      { motif: definePines({ horizon: 0.96, maxHeight: 34 }), color: 0x246454, strength: 0.85 },
    ],
    ground: { surfaceId: 'moss_block', soilId: 'dirt' },
  },
  {
    id: 9,
    name: 'volcano',
    skyColors: [0x24101c, 0x6c2024, 0xe0602c],
    layers: [
      { motif: defineClouds(), color: 0x180c14, strength: 0.35 },
      { motif: defineMountains({ horizon: 0.76, maxHeight: 30 }), color: 0x581c20, strength: 0.55 },
      { motif: defineSprites(VOLCANO, VOLCANO_PLACEMENTS), color: 0x30141c, strength: 0.9 },
      { motif: defineSprites(VOLCANO, VOLCANO_PLACEMENTS, 'o'), color: 0xfc9028, strength: 0.9 },
      { motif: defineHills({ horizon: 0.8, amplitude: 0 }), color: 0xfc9028, strength: 0.9 },
      { motif: defineRipples({ horizon: 0.8 }), color: 0xffdc60, strength: 1 },
      { motif: defineHills({ horizon: 0.95, amplitude: 4 }), color: 0x24121a, strength: 1 },
      { motif: defineSpecks({ density: 16, maxSize: 1.1 }), color: 0xffb040, strength: 0.9 },
    ],
    ground: { surfaceId: 'netherrack', soilId: 'blackstone' },
  },
  {
    id: 10,
    name: 'space',
    skyColors: [0x08081c, 0x241450, 0x54288c],
    layers: [
      { motif: defineSpecks({ density: 70, maxSize: 0.8 }), color: 0xffffff, strength: 0.75 },
      { motif: defineSprites(RINGED_PLANET, PLANET_PLACEMENTS), color: 0x68a8f0, strength: 1 },
      { motif: defineSprites(RINGED_PLANET, PLANET_PLACEMENTS, 's'), color: 0x4068c4, strength: 1 },
      { motif: defineSprites(RINGED_PLANET, PLANET_PLACEMENTS, 'o'), color: 0xf4dcb0, strength: 1 },
      { motif: defineDisc({ centerX: 0.86, centerY: 0.36, radius: 4 }), color: 0xf8b888, strength: 0.9 },
      { motif: defineMountains({ horizon: 0.86, maxHeight: 20 }), color: 0x34186c, strength: 0.7 },
      { motif: defineMountains({ horizon: 0.94, maxHeight: 14 }), color: 0x1c1040, strength: 0.8 },
    ],
    ground: { surfaceId: 'end_stone', soilId: 'end_stone' },
  },
  {
    id: 11,
    name: 'cave',
    skyColors: [0x141c2c, 0x20404c, 0x2c7074],
    layers: [
      { motif: defineStalactites({ maxLength: 46 }), color: 0x30505c, strength: 0.55 },
      { motif: defineMountains({ horizon: 0.88, maxHeight: 44 }), color: 0x1c3c48, strength: 0.65 },
      { motif: defineStalactites({ maxLength: 26 }), color: 0x0c121c, strength: 0.9 },
      { motif: defineHills({ horizon: 0.92, amplitude: 5 }), color: 0x101c28, strength: 0.9 },
      { motif: defineSpecks({ density: 12, maxSize: 1.1 }), color: 0x7cf4dc, strength: 0.85 },
    ],
    ground: { surfaceId: 'dripstone_block', soilId: 'deepslate' },
  },
  {
    id: 12,
    name: 'city',
    skyColors: [0x28306c, 0x7c5ca8, 0xf4a4a0],
    layers: [
      { motif: defineSpecks({ density: 14, maxSize: 0.8 }), color: 0xffffff, strength: 0.5 },
      { motif: defineTowers({ horizon: 0.7, maxHeight: 30 }), color: 0x7860a8, strength: 0.55 },
      { motif: defineTowers(MIDDLE_SKYLINE), color: 0x484484, strength: 0.85 },
      { motif: defineWindows(MIDDLE_SKYLINE), color: 0x9c84b4, strength: 0.8 },
      { motif: defineTowers(NEAR_SKYLINE), color: 0x242450, strength: 1 },
      { motif: defineWindows(NEAR_SKYLINE), color: 0xffdc88, strength: 1 },
    ],
    ground: { surfaceId: 'polished_deepslate', soilId: 'brick_block' },
  },
];

/** Returns the first backdrop when `id` is unknown. */
export function getBackdrop(id: number): Backdrop {
  return BACKDROPS.find((backdrop) => backdrop.id === id) ?? BACKDROPS[0];
}
