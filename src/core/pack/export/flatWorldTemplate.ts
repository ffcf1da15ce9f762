import { hex } from '@scure/base';
import { Float32, Int32 } from 'nbtify';
import type { PackFiles } from '../packFiles';
import { encodeText } from '../packText';

const FLAT_WORLD_LAYERS = {
  biome_id: 1,
  block_layers: [
    { block_name: 'minecraft:bedrock', count: 1 },
    { block_name: 'minecraft:dirt', count: 2 },
    { block_name: 'minecraft:grass', count: 1 },
  ],
  encoding_version: 6,
  structure_options: null,
  world_version: 'version.post_1_18',
};

const INTEGER_TAGS = {
  Generator: 2, // Flat.
  GameType: 1, // Creative.
  Difficulty: 1, // Easy, so that hostile mobs can be summoned.
  SpawnX: 0,
  SpawnY: 32767, // The game finds the surface.
  SpawnZ: 0,
  StorageVersion: 10,
  NetworkVersion: 588,
  WorldVersion: 1,
  Platform: 2,
  NetherScale: 8,
  LimitedWorldOriginX: 0,
  LimitedWorldOriginY: 32767,
  LimitedWorldOriginZ: 0,
  limitedWorldDepth: 16,
  limitedWorldWidth: 16,
  functioncommandlimit: 10000,
  maxcommandchainlength: 65535,
  permissionsLevel: 0,
  playerPermissionsLevel: 1,
  randomtickspeed: 1,
  serverChunkTickRange: 4,
  spawnradius: 0,
};

const ENABLED_FLAGS = [
  ...[
    'cheatsEnabled',
    'commandsEnabled',
    'commandblocksenabled',
    'commandblockoutput',
    'sendcommandfeedback',
  ],
  ...['hasBeenLoadedInCreative', 'showcoordinates', 'showdeathmessages', 'showtags', 'spawnMobs'],
  ...['dodaylightcycle', 'doentitydrops', 'dofiretick', 'domobloot', 'dotiledrops', 'naturalregeneration'],
  ...['drowningdamage', 'falldamage', 'firedamage', 'freezedamage', 'mobgriefing', 'pvp', 'tntexplodes'],
  ...['MultiplayerGame', 'MultiplayerGameIntent', 'LANBroadcast', 'LANBroadcastIntent'],
];

const DISABLED_FLAGS = [
  ...[
    'domobspawning',
    'doweathercycle',
    'doinsomnia',
    'doimmediaterespawn',
    'keepinventory',
    'ForceGameType',
  ],
  ...['bonusChestEnabled', 'startWithMapEnabled', 'educationFeaturesEnabled', 'immutableWorld'],
  ...['hasLockedBehaviorPack', 'hasLockedResourcePack', 'isFromLockedTemplate', 'isFromWorldTemplate'],
  ...['isSingleUseWorld', 'isWorldTemplateOptionLocked', 'texturePacksRequired'],
];

const ENABLED_ABILITIES = [
  'attackmobs',
  'attackplayers',
  'build',
  'doorsandswitches',
  'mine',
  'opencontainers',
];

/** The level.dat tags of a flat creative world with cheats on. The game upgrades it from 1.20 on opening. */
export function createFlatWorldTags(): Record<string, unknown> {
  return {
    ...Object.fromEntries(Object.entries(INTEGER_TAGS).map(([name, value]) => [name, new Int32(value)])),
    ...createFlagTags(ENABLED_FLAGS, true),
    ...createFlagTags(DISABLED_FLAGS, false),
    FlatWorldLayers: JSON.stringify(FLAT_WORLD_LAYERS),
    InventoryVersion: '1.20.0',
    baseGameVersion: '*',
    lastOpenedWithVersion: [1, 20, 0, 0, 1].map((part) => new Int32(part)),
    MinimumCompatibleClientVersion: [1, 20, 0, 0, 0].map((part) => new Int32(part)),
    RandomSeed: 1n,
    Time: 1n,
    currentTick: 1n,
    abilities: {
      ...createFlagTags(ENABLED_ABILITIES, true),
      walkSpeed: new Float32(0.1),
      flySpeed: new Float32(0.05),
    },
  };
}

function createFlagTags(names: readonly string[], value: boolean): Record<string, boolean> {
  return Object.fromEntries(names.map((name) => [name, value]));
}

/** Two LevelDB log records: the comparator's name, then the number of the current log file. */
const EMPTY_DATABASE_MANIFEST_RECORDS = [
  '56f9b8f81c0001011a6c6576656c64622e4279746577697365436f6d70617261746f72',
  'a49c8bbe0800010203090003040400',
];

/** A LevelDB database with no keys. The game generates each chunk when a player first comes near it. */
export function createEmptyDatabaseFiles(): PackFiles {
  return new Map([
    ['db/CURRENT', encodeText('MANIFEST-000002\n')],
    ['db/MANIFEST-000002', hex.decode(EMPTY_DATABASE_MANIFEST_RECORDS.join(''))],
    ['db/000003.log', new Uint8Array()],
  ]);
}
