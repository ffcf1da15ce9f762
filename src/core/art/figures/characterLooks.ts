import type { Outfit } from './createPersonParts';

export type CharacterLookName =
  'explorer' | 'builder' | 'ranger' | 'wizard' | 'astronaut' | 'knight' | 'diver' | 'robot';

export interface CharacterLook extends Outfit {
  readonly name: CharacterLookName;
}

export const CHARACTER_LOOKS: readonly [CharacterLook, ...CharacterLook[]] = [
  {
    name: 'explorer',
    skinColor: 0xe2ac80,
    hairColor: 0x4a2e1e,
    shirtColor: 0xf08a2c,
    trouserColor: 0x2f4470,
    accessories: [{ cuboid: [-3, 11, -6, 3, 18, -3], color: 0x6e8a3c }],
  },
  {
    name: 'builder',
    skinColor: 0x9a6440,
    hairColor: 0x241a18,
    shirtColor: 0x3c84dc,
    trouserColor: 0x35507c,
    accessories: [
      { cuboid: [-6, 27, -6, 6, 28, 7], color: 0xf8c828 },
      { cuboid: [-6, 28, -6, 6, 31, 6], color: 0xf8c828 },
    ],
  },
  {
    name: 'ranger',
    skinColor: 0xf2c8a4,
    hairColor: 0xb8502a,
    shirtColor: 0x4c9448,
    trouserColor: 0x6a4a2e,
    accessories: [
      { cuboid: [-3, 13, -7, 3, 27, -5], color: 0xb8502a },
      { cuboid: [-5, 17, -4, 5, 19, 4], color: 0xd8c070 },
    ],
  },
  {
    name: 'wizard',
    skinColor: 0xd8a478,
    hairColor: 0xd8d8e0,
    shirtColor: 0x7048c0,
    trouserColor: 0x56349c,
    accessories: [
      { cuboid: [-7, 28, -7, 7, 30, 7], color: 0x56349c },
      { cuboid: [-4, 30, -4, 4, 33, 4], color: 0x7048c0 },
      { cuboid: [-2, 33, -2, 2, 36, 2], color: 0x7048c0 },
      { cuboid: [-1, 36, -1, 1, 38, 1], color: 0xf8d048 },
    ],
  },
  {
    name: 'astronaut',
    skinColor: 0x8c5a3c,
    hairColor: 0xeef0f4,
    shirtColor: 0xeef0f4,
    trouserColor: 0xd0d4dc,
    accessories: [
      { cuboid: [-4, 10, -7, 4, 18, -3], color: 0xa8b0bc },
      { cuboid: [-6, 22, -2, 6, 26, 2], color: 0xf07830 },
      { cuboid: [-6, 18, -6, 6, 20, 6], color: 0xa8b0bc },
    ],
  },
  {
    name: 'knight',
    skinColor: 0xecbc94,
    hairColor: 0xa4acb8,
    shirtColor: 0xb4bcc8,
    trouserColor: 0x7c8490,
    accessories: [
      { cuboid: [-1, 29, -6, 1, 33, 3], color: 0xd83838 },
      { cuboid: [-4, 4, -4, 4, 19, -3], color: 0xc02c34 },
    ],
  },
  {
    name: 'diver',
    skinColor: 0xbc8458,
    hairColor: 0x1c2c44,
    shirtColor: 0x1cacb8,
    trouserColor: 0x1c2c44,
    accessories: [
      { cuboid: [-3, 9, -7, 3, 20, -3], color: 0xf8c828 },
      { cuboid: [5, 21, 1, 7, 32, 3], color: 0xf07830 },
      { cuboid: [-5, 0, 3, 5, 1, 7], color: 0xf8c828 },
    ],
  },
  {
    name: 'robot',
    skinColor: 0xb8e4e8,
    hairColor: 0x6c7888,
    shirtColor: 0x8c98a8,
    trouserColor: 0x5c6674,
    accessories: [
      { cuboid: [-1, 29, -1, 1, 32, 1], color: 0x5c6674 },
      { cuboid: [-2, 32, -2, 2, 35, 2], color: 0xf04c44 },
      { cuboid: [-6, 22, -1, 6, 25, 2], color: 0xf8c828 },
    ],
  },
];

/** Returns the first look when `name` is unknown. */
export function getCharacterLook(name: string): CharacterLook {
  return CHARACTER_LOOKS.find((look) => look.name === name) ?? CHARACTER_LOOKS[0];
}
