import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import type { Block } from '../../src/core/catalog/block';
import { compareVersions, type GameVersion } from '../../src/core/catalog/gameVersion';
import { normalizeIdentifier } from '../../src/core/catalog/normalizeIdentifier';
import { convertNbtStates, type NbtStates, readDataValueMap } from './readDataValueMap';
import type { BlockUpgradeSchema } from './upgradeBlock';

/** The last release that has every legacy block name which commands still accept. */
const OLDEST_VERSION: GameVersion = [1, 18, 10];

export interface Sources {
  /** Oldest first. */
  readonly releases: readonly Release[];
  readonly latestRelease: Release;
  readonly bedrockBlockByJavaBlock: Readonly<Record<string, string>>;
  readonly blockUpgradeSchemas: readonly BlockUpgradeSchema[];
  readonly itemUpgradeSchemas: readonly ItemUpgradeSchema[];
  /** The blocks of 1.12, by name and then by data value. */
  readonly dataValueMap: ReadonlyMap<string, readonly (Block | undefined)[]>;
  readonly vanillaPacks: VanillaPacks;
}

export interface Release {
  readonly version: GameVersion;
  /** Every permutation of each block's states, by block id. */
  readonly palette: ReadonlyMap<string, readonly Block[]>;
  readonly defaultBlocks: ReadonlyMap<string, Block | undefined>;
  readonly stackSizes: ReadonlyMap<string, number>;
}

export interface ItemUpgradeSchema {
  readonly renamedIds?: Readonly<Record<string, string>>;
  readonly remappedMetas?: Readonly<Record<string, Readonly<Record<string, string>>>>;
}

interface VanillaPacks {
  readonly ResourcePack: {
    sounds: string[];
    particles: string[];
    fogs: string[];
    animations: { id: string }[];
  };
  readonly BehaviorPack: {
    entities: { id: string; events: string[]; families: string[] }[];
    loot_tables: string[];
  };
}

/** The directory of each of a release's files in minecraft-data. */
type DataPaths = Readonly<Record<string, string>>;

export function loadSources(sourcesDirectory: string): Sources {
  const requireSource = createRequire(resolve(sourcesDirectory, 'package.json'));
  const dataDirectory = join(sourcesDirectory, 'node_modules/minecraft-data/minecraft-data/data');
  const blockSchemaDirectory = join(sourcesDirectory, 'BedrockBlockUpgradeSchema');
  const { bedrock } = readJson<{ bedrock: Record<string, DataPaths> }>(dataDirectory, 'dataPaths.json');
  const versions = Object.entries(bedrock)
    .map(([versionText, paths]) => ({ version: parseVersion(versionText), paths }))
    .filter(({ version }) => compareVersions(version, OLDEST_VERSION) >= 0)
    .sort((first, second) => compareVersions(first.version, second.version));
  const releases = versions.map(({ version, paths }) => readRelease(dataDirectory, version, paths));
  const latestRelease = releases.at(-1);
  if (latestRelease === undefined) throw new Error(`dataDirectory has no Bedrock release: ${dataDirectory}`);

  return {
    releases,
    latestRelease,
    bedrockBlockByJavaBlock: readJson(dataDirectory, `${versions.at(-1)?.paths.blocksJ2B}/blocksJ2B.json`),
    blockUpgradeSchemas: readJsonFiles(join(blockSchemaDirectory, 'nbt_upgrade_schema')),
    itemUpgradeSchemas: readJsonFiles(
      join(sourcesDirectory, 'BedrockItemUpgradeSchema/id_meta_upgrade_schema'),
    ),
    dataValueMap: readDataValueMap(readFileSync(join(blockSchemaDirectory, 'id_meta_to_nbt/1.12.0.bin'))),
    vanillaPacks: requireSource('bc-minecraft-bedrock-vanilla-data').MinecraftData.vanilla,
  };
}

function readRelease(dataDirectory: string, version: GameVersion, paths: DataPaths): Release {
  const readRows = <Row>(name: string): Row[] => readJson(dataDirectory, `${paths[name]}/${name}.json`);
  const permutations = readRows<{ name: string; states: NbtStates }>('blockStates').map(
    ({ name, states }) => ({
      id: normalizeIdentifier(name),
      states: convertNbtStates(states),
    }),
  );
  const blocks = readRows<{ name: string; defaultState: number }>('blocks');
  const items = readRows<{ name: string; stackSize: number }>('items');
  return {
    version,
    palette: Map.groupBy(permutations, ({ id }) => id),
    defaultBlocks: new Map(blocks.map(({ name, defaultState }) => [name, permutations[defaultState]])),
    stackSizes: new Map(items.map(({ name, stackSize }) => [name, stackSize])),
  };
}

/** Content arrives in tens: the hotfix 1.21.111 stands for 1.21.110. */
function parseVersion(versionText: string): GameVersion {
  const [major = 0, minor = 0, patch = 0] = versionText.split('.').map(Number);
  return [major, minor, patch - (patch % 10)];
}

function readJsonFiles<Content>(directory: string): Content[] {
  return readdirSync(directory)
    .sort()
    .map((fileName) => readJson(directory, fileName));
}

function readJson<Content>(directory: string, path: string): Content {
  return JSON.parse(readFileSync(join(directory, path), 'utf8'));
}
