import { write } from 'nbtify';
import { createSlug } from '../createSlug';
import { findManifest } from '../manifest';
import type { PackFiles } from '../packFiles';
import { formatJson } from '../packJson';
import { encodeText } from '../packText';
import { createEmptyDatabaseFiles, createFlatWorldTags } from './flatWorldTemplate';

/** Consoles limit a whole path to 80 characters. */
const MAX_PACK_DIRECTORY_LENGTH = 10;

/** Creates a flat creative world with the pack attached and active. The pack must pass the export checks. */
export async function createWorldFiles(
  packFiles: PackFiles,
  name: string,
  createdAt: Date,
): Promise<PackFiles> {
  const manifest = findManifest(packFiles);
  if (!manifest?.version) throw new Error('packFiles must contain a manifest with header.version');

  // nbtify writes modified UTF-8 and the game reads standard UTF-8. They differ on surrogate pairs and NUL.
  const levelName = name.replace(/[\ud800-\udfff\x00-\x1f]/g, '').trim() || 'World';
  const levelData = await write(
    {
      ...createFlatWorldTags(),
      LevelName: levelName,
      LastPlayed: BigInt(Math.floor(createdAt.getTime() / 1000)),
    },
    { rootName: '', endian: 'little', compression: null, bedrockLevel: true },
  );
  const packDirectory = `behavior_packs/${createSlug(name, MAX_PACK_DIRECTORY_LENGTH) || 'pack'}`;
  const activePacks = [{ pack_id: manifest.headerUuid, version: manifest.version }];

  return new Map([
    ['level.dat', levelData],
    ['level.dat_old', levelData],
    ['levelname.txt', encodeText(levelName)],
    ['world_behavior_packs.json', encodeText(formatJson(activePacks))],
    ...createEmptyDatabaseFiles(),
    ...[...packFiles].map(([path, bytes]) => [`${packDirectory}/${path}`, bytes] as const),
  ]);
}
