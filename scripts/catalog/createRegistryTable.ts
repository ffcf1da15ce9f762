import * as vanillaData from '@minecraft/vanilla-data';
import {
  compareVersions,
  DEFAULT_ENGINE_VERSION,
  type GameVersion,
} from '../../src/core/catalog/gameVersion';
import { normalizeIdentifier } from '../../src/core/catalog/normalizeIdentifier';
import type { RegistryRow, SharedRow } from '../../src/core/catalog/tables/tableRows';
import { createLegacyItemTable } from './createItemTables';
import { createLegacyStateTable } from './createLegacyBlockTables';
import { groupIdsByValue } from './groupIdsByValue';
import * as javaNames from './javaNames';
import { LEGACY_BLOCK_NAMES, LEGACY_ITEM_NAMES } from './legacyNames';
import type { Release, Sources } from './loadSources';
import * as supplements from './supplements';

/** The release that @minecraft/vanilla-data in package.json describes. */
const VANILLA_DATA_VERSION: GameVersion = [1, 26, 50];

export function createRegistryTable(sources: Sources): RegistryRow[] {
  return [
    createBlockRegistry(sources),
    createItemRegistry(sources),
    createEntityRegistry(sources),
    {
      name: 'effect',
      ids: listIds(vanillaData.MinecraftEffectTypes, supplements.ADDITIONAL_EFFECT_IDS),
      versions: supplements.EFFECT_IDS_BY_VERSION,
      javaNames: javaNames.JAVA_EFFECT_NAMES,
    },
    {
      name: 'enchantment',
      ids: listIds(vanillaData.MinecraftEnchantmentTypes),
      javaNames: javaNames.JAVA_ENCHANTMENT_NAMES,
    },
    { name: 'biome', ids: listIds(vanillaData.MinecraftBiomeTypes), javaNames: javaNames.JAVA_BIOME_NAMES },
    {
      name: 'structureFeature',
      ids: listIds(vanillaData.MinecraftFeatureTypes, supplements.ABANDONED_CAMPS.ids),
      versions: [supplements.ABANDONED_CAMPS],
      javaNames: javaNames.JAVA_STRUCTURE_NAMES,
    },
    {
      name: 'cameraPreset',
      ids: Object.values(vanillaData.MinecraftCameraPresetsTypes),
      versions: supplements.CAMERA_PRESET_IDS_BY_VERSION,
    },
    ...createOpenRegistries(sources),
  ];
}

function createBlockRegistry(sources: Sources): RegistryRow {
  const ids = [...sources.latestRelease.palette.keys()].sort();
  const unlistedIds = ids.filter(
    (id) => supplements.TECHNICAL_BLOCK_PATTERN.test(id) || supplements.EDUCATION_ID_PATTERN.test(id),
  );
  const renamedIds = listRenamedBlockIds(sources);
  return {
    name: 'block',
    ids: ids.filter((id) => !unlistedIds.includes(id)),
    unlistedIds: [...unlistedIds, ...LEGACY_BLOCK_NAMES],
    versions: groupByFirstVersion(
      sources,
      ids.filter((id) => !renamedIds.includes(id)),
      (release, id) => release.palette.has(id),
    ),
    javaNames: {
      ...selectJavaBlockNames(sources, [...ids, ...LEGACY_BLOCK_NAMES]),
      ...javaNames.JAVA_BLOCK_NAMES,
    },
  };
}

/** minecraft-data also lists items that commands refuse, such as `water`, so it adds only the newest ones. */
function createItemRegistry(sources: Sources): RegistryRow {
  const registeredIds = [...sources.latestRelease.stackSizes.keys()];
  const coveredRelease = sources.releases.findLast(
    ({ version }) => compareVersions(version, VANILLA_DATA_VERSION) <= 0,
  );
  const newestIds = registeredIds.filter(
    (id) => !coveredRelease?.stackSizes.has(id) && !id.endsWith('double_slab'),
  );
  const ids = listIds(vanillaData.MinecraftItemTypes, newestIds);
  const renamedIds = [
    ...listRenamedBlockIds(sources),
    ...createLegacyItemTable(sources).flatMap(({ value }) => Object.values(value)),
  ];
  return {
    name: 'item',
    ids,
    unlistedIds: [
      ...registeredIds.filter((id) => supplements.EDUCATION_ID_PATTERN.test(id)).sort(),
      ...LEGACY_ITEM_NAMES,
    ],
    versions: groupByFirstVersion(
      sources,
      ids.filter((id) => !renamedIds.includes(id)),
      (release, id) => release.stackSizes.has(id),
    ),
    javaNames: {
      ...selectJavaBlockNames(sources, [...ids, ...LEGACY_ITEM_NAMES]),
      ...javaNames.JAVA_ITEM_NAMES,
    },
  };
}

function createEntityRegistry(sources: Sources): RegistryRow {
  const ids = listIds(vanillaData.MinecraftEntityTypes, supplements.ADDITIONAL_ENTITY_IDS);
  return {
    name: 'entity',
    ids,
    versions: groupByFirstVersion(sources, ids, (release, id) => release.stackSizes.has(`${id}_spawn_egg`)),
    javaNames: javaNames.JAVA_ENTITY_NAMES,
  };
}

function createOpenRegistries({ vanillaPacks }: Sources): RegistryRow[] {
  const { sounds, particles, fogs, animations } = vanillaPacks.ResourcePack;
  const { entities, loot_tables: lootTablePaths } = vanillaPacks.BehaviorPack;
  return [
    { name: 'sound', ids: sounds },
    { name: 'music', ids: sounds.filter((sound) => /^(music|record)\./.test(sound)) },
    { name: 'particle', ids: particles },
    { name: 'fog', ids: fogs },
    { name: 'animation', ids: sortUnique(animations.map(({ id }) => id)) },
    { name: 'entityEvent', ids: sortUnique(entities.flatMap(({ events }) => events)) },
    { name: 'entityFamily', ids: sortUnique(entities.flatMap(({ families }) => families)) },
    { name: 'lootTable', ids: lootTablePaths.map((path) => path.replace(/^loot_tables\/|\.json$/g, '')) },
  ];
}

/** A block that 1.21.0 has under another name is not a later addition. */
function listRenamedBlockIds(sources: Sources): string[] {
  return createLegacyStateTable(sources).flatMap(({ value }) => value.upgrades.flatMap(({ id }) => id ?? []));
}

function groupByFirstVersion(
  { releases }: Sources,
  ids: readonly string[],
  isInRelease: (release: Release, id: string) => boolean,
): SharedRow<GameVersion>[] {
  const entries = ids.map(
    (id) =>
      [id, releases.find((release) => isInRelease(release, id))?.version ?? DEFAULT_ENGINE_VERSION] as const,
  );
  return groupIdsByValue(
    entries.filter(([, version]) => compareVersions(version, DEFAULT_ENGINE_VERSION) > 0),
  );
}

/** A Java block maps to several Bedrock blocks, such as a slab and its double. The shortest name is the plain one. */
function selectJavaBlockNames(sources: Sources, acceptedIds: readonly string[]): Record<string, string> {
  const readId = (blockText: string): string => normalizeIdentifier(blockText.replace(/\[.*/, ''));
  const entries = Object.entries(sources.bedrockBlockByJavaBlock)
    .map(([javaBlock, bedrockBlock]) => [readId(javaBlock), readId(bedrockBlock)] as const)
    .filter(([javaId, id]) => !acceptedIds.includes(javaId) && acceptedIds.includes(id))
    .filter(([, id]) => !supplements.TECHNICAL_BLOCK_PATTERN.test(id))
    .sort(([, first], [, second]) => second.length - first.length);
  return Object.fromEntries(entries);
}

function listIds(vanillaEnum: Record<string, string>, additionalIds: readonly string[] = []): string[] {
  return sortUnique([...Object.values(vanillaEnum).map(normalizeIdentifier), ...additionalIds]);
}

function sortUnique(ids: readonly string[]): string[] {
  return [...new Set(ids)].sort();
}
