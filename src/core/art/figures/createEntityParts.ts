import { type Color, shadeColor } from '../color';
import { paintSprite } from '../patterns/paintSprite';
import type { Cuboid } from '../shapes/cuboid';
import { createPersonParts, EYE_COLOR } from './createPersonParts';
import { createPart, createPartPair, type FigurePart } from './figure';

/** Builds a body from its main color and an accent color. */
type BodyPlan = (color: Color, accentColor: Color) => FigurePart[];

const ANIMAL_EYES = `
  a....a
  a....a
  ......
  ......`;

const createPerson: BodyPlan = (skinColor, shirtColor) =>
  createPersonParts({
    skinColor,
    shirtColor,
    hairColor: shadeColor(skinColor, -0.4),
    trouserColor: shadeColor(shirtColor, -0.35),
  });

const createLargeAnimal: BodyPlan = (color, accentColor) => [
  ...createPartPair([2, 0, -8, 5, 6, -5], shadeColor(color, -0.15)),
  ...createPartPair([2, 0, 3, 5, 6, 6], shadeColor(color, -0.15)),
  createPart([-5, 6, -8, 5, 15, 6], color),
  createHead([-4, 11, 5, 4, 19, 12], color),
  createPart([-2, 11, 12, 2, 14, 13], accentColor),
  ...createPartPair([4, 16, 7, 6, 18, 9], accentColor),
];

const createSmallAnimal: BodyPlan = (color, accentColor) => [
  ...createPartPair([1, 0, -6, 3, 4, -4], accentColor),
  ...createPartPair([1, 0, 1, 3, 4, 3], accentColor),
  createPart([-3, 4, -6, 3, 9, 3], color),
  createPart([-1, 7, -11, 1, 9, -6], accentColor),
  createHead([-4, 6, 3, 4, 12, 8], color),
  createPart([-1, 6, 8, 1, 8, 10], accentColor),
  ...createPartPair([2, 12, 4, 4, 14, 5], color),
];

const createWingedAnimal: BodyPlan = (color, accentColor) => [
  ...createPartPair([1, 0, 0, 2, 3, 1], accentColor),
  createPart([-3, 3, -5, 3, 8, 3], color),
  ...createPartPair([3, 6, -4, 7, 7, 1], shadeColor(color, -0.12)),
  createHead([-4, 7, 0, 4, 13, 5], color),
  createPart([-1, 8, 5, 1, 10, 7], accentColor),
];

const createFish: BodyPlan = (color, accentColor) => [
  createHead([-4, 3, -4, 4, 9, 7], color),
  createPart([-1, 2, -9, 1, 10, -4], accentColor),
  createPart([-1, 9, -1, 1, 11, 3], accentColor),
];

const createCrawler: BodyPlan = (color, eyeColor) => [
  ...[-6, -2, 2].flatMap((z) => [
    ...createPartPair([4, 4, z, 10, 6, z + 2], color),
    ...createPartPair([10, 0, z, 12, 6, z + 2], color),
  ]),
  createPart([-5, 3, -9, 5, 10, 3], color),
  createHead([-4, 3, 3, 4, 9, 9], color, eyeColor),
];

const createBlob: BodyPlan = (color, eyeColor) => [createHead([-6, 0, -6, 6, 11, 6], color, eyeColor)];

const createPillar: BodyPlan = (color, eyeColor) => [
  createPart([-5, 0, -5, 5, 4, 5], shadeColor(color, -0.2)),
  createPart([-3, 4, -3, 3, 17, 3], color),
  createHead([-5, 17, -5, 5, 26, 5], color, eyeColor),
];

const createStand: BodyPlan = (color, baseColor) => [
  createPart([-6, 0, -6, 6, 1, 6], baseColor),
  createPart([-1, 1, -1, 1, 29, 1], color),
  createPart([-6, 21, -2, 6, 24, 2], color),
  createPart([-4, 12, -2, 4, 14, 2], color),
];

const createVehicle: BodyPlan = (color, floorColor) => [
  createPart([-5, 0, -8, 5, 2, 8], floorColor),
  ...createPartPair([5, 1, -10, 7, 9, 10], color),
  createPart([-5, 1, -10, 5, 9, -8], color),
  createPart([-5, 1, 8, 5, 9, 10], color),
];

const createPin: BodyPlan = (color, accentColor) => [
  createPart([-1, 0, -1, 1, 8, 1], accentColor),
  createPart([-2, 8, -2, 2, 11, 2], color),
  createPart([-4, 11, -4, 4, 17, 4], color),
  createPart([-2, 17, -2, 2, 18, 2], accentColor),
];

/** The first match applies. */
const BODIES: readonly (readonly [typePattern: RegExp, plan: BodyPlan, color: Color, accentColor: Color])[] =
  [
    [/horse|donkey|mule|camel|llama$/, createLargeAnimal, 0xa8784a, 0x54382a],
    [/piglin|pigman/, createPerson, 0xeca48c, 0xa87c30],
    [/^(zombie|drowned|husk)/, createPerson, 0x74a85c, 0x7c6448],
    [/skeleton$|^(stray|bogged|parched)$/, createPerson, 0xe4e4dc, 0xb4b4b0],
    [/villager|trader$|^npc$/, createPerson, 0xcc9870, 0x8c6444],
    [/^(pillager|vindicator|evocation_illager|witch)$/, createPerson, 0xa4acac, 0x5c3c64],
    [/golem$/, createPerson, 0xdcd8d0, 0xc4bcb0],
    [/^player$/, createPerson, 0xc88c60, 0xd8548c],
    [/^(pig|hoglin|zoglin)$/, createLargeAnimal, 0xf4acac, 0xdc7c84],
    [/^(cow|mooshroom|ravager|sniffer)$/, createLargeAnimal, 0x70503a, 0xecdccc],
    [/^(sheep|goat|polar_bear|panda)$/, createLargeAnimal, 0xf0f0ec, 0x8c7c70],
    [/^wolf$/, createSmallAnimal, 0xc8c8cc, 0x8c8480],
    [/^(fox|cat|ocelot)$/, createSmallAnimal, 0xec8c38, 0xf8f0e4],
    [/^(rabbit|armadillo)$/, createSmallAnimal, 0xb08c68, 0xecdccc],
    [/^(frog|turtle)$/, createSmallAnimal, 0x5ca44c, 0xd8d890],
    [/^chicken$/, createWingedAnimal, 0xf8f8f4, 0xf4ac2c],
    [/^(parrot|allay|vex)$/, createWingedAnimal, 0x44b4ec, 0xf4ac2c],
    [/^bee$/, createWingedAnimal, 0xf8cc38, 0x3c2c24],
    [/^(bat|phantom|ender_dragon|wither)$/, createWingedAnimal, 0x5c5070, 0x2c2434],
    [/fish$|squid$|guardian$|^(cod|salmon|dolphin|axolotl|tadpole)$/, createFish, 0x6ca4cc, 0xf49c5c],
    [/spider$|^endermite$/, createCrawler, 0x443a3c, 0xf04438],
    [/^slime$/, createBlob, 0x7cd064, 0x24441c],
    [/^magma_cube$/, createBlob, 0x6c2418, 0xfcb42c],
    [/ghast$/, createBlob, 0xf4f4f4, 0x545458],
    [/^creeper$/, createPillar, 0x64bc54, 0x1c2c1c],
    [/^(enderman|warden)$/, createPillar, 0x28242f, 0xd47cfc],
    [/^(blaze|breeze)$/, createPillar, 0xf8b830, 0x5c2c10],
    [/^armor_stand$/, createStand, 0xbf975a, 0xa3a5a8],
    [/boat$/, createVehicle, 0xbf975a, 0x8a6538],
    [/minecart$/, createVehicle, 0x8c9098, 0x4a4c54],
  ];

/** Returns a toy figure that suggests the kind of entity, or a map pin for a type that has none. */
export function createEntityParts(typeId: string): FigurePart[] {
  const body = BODIES.find(([typePattern]) => typePattern.test(typeId));
  if (!body) return createPin(0xf8b830, 0xfff0b8);
  const [, createBody, color, accentColor] = body;
  return createBody(color, accentColor);
}

function createHead(cuboid: Cuboid, color: Color, eyeColor = EYE_COLOR): FigurePart {
  return createPart(cuboid, color, paintSprite(ANIMAL_EYES, [eyeColor]));
}
