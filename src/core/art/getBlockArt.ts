import { createLazyValue } from '../lazy/createLazyValue';
import type { BlockArt } from './blockArt';
import { addEmblem, defineCube } from './blocks/defineArt';
import { createDerivedRules, findAliasTarget } from './blocks/derivedBlocks';
import { createDyeRules } from './blocks/dyedBlocks';
import { createFurnitureRules, createFurnitureTable } from './blocks/furnitureBlocks';
import { createLightRules, createLightTable } from './blocks/lightBlocks';
import { createMachineTable } from './blocks/machineBlocks';
import { createPlantRules, createPlantTable } from './blocks/plantBlocks';
import { createStoneRules, createStoneTable } from './blocks/stoneBlocks';
import { createTerrainTable } from './blocks/terrainBlocks';
import { createWoodRules } from './blocks/woodBlocks';
import { WHITE } from './color';
import { QUESTION_MARK } from './patterns/emblemSprites';
import { paintPolished } from './patterns/masonryPatterns';

const getTable = createLazyValue(
  () =>
    new Map(
      [
        createStoneTable,
        createTerrainTable,
        createPlantTable,
        createLightTable,
        createFurnitureTable,
        createMachineTable,
      ].flatMap((createTable) => Object.entries(createTable())),
    ),
);

const getRules = createLazyValue(() => [
  ...createDyeRules(),
  ...createWoodRules(),
  ...createStoneRules(),
  ...createPlantRules(),
  ...createLightRules(),
  ...createFurnitureRules(),
  ...createDerivedRules(findBlockArt),
]);

const getPlaceholderArt = createLazyValue(() =>
  defineCube(addEmblem(paintPolished(0xb44cd0), QUESTION_MARK, WHITE)),
);

const derivedArtById = new Map<string, BlockArt | undefined>();

/** Returns a purple cube with a question mark for an identifier without art, such as an add-on's block. */
export function getBlockArt(id: string): BlockArt {
  return findBlockArt(id) ?? getPlaceholderArt();
}

export function findBlockArt(id: string): BlockArt | undefined {
  if (id.includes(':')) return undefined;
  const listedArt = getTable().get(id);
  if (listedArt) return listedArt;
  if (!derivedArtById.has(id)) derivedArtById.set(id, deriveArt(id));
  return derivedArtById.get(id);
}

function deriveArt(id: string): BlockArt | undefined {
  for (const { idPattern, createArt } of getRules()) {
    const match = idPattern.exec(id);
    const art = match && createArt(...match.slice(1));
    if (art) return art;
  }
  const aliasTarget = findAliasTarget(id);
  return aliasTarget === undefined ? undefined : findBlockArt(aliasTarget);
}
