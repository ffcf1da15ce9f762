import { listCommandNames } from './commandCatalog';
import type { GameVersion } from './gameVersion';
import { normalizeIdentifier } from './normalizeIdentifier';
import type { RegistryName } from './registryName';
import { getRegistryRows, indexRows } from './tables';
import type { RegistryRow } from './tables/tableRows';

interface RegistryIndex {
  readonly acceptedIds: ReadonlySet<string>;
  readonly versions: ReadonlyMap<string, GameVersion>;
  readonly javaNames: ReadonlyMap<string, string>;
}

const rows = new Map<RegistryName, RegistryRow>();
const indexes = new Map<RegistryName, RegistryIndex>();

/** Tells whether the unmodified game accepts a normalized `id`. It accepts legacy names too. */
export function hasIdentifier(registryName: RegistryName, id: string): boolean {
  return getIndex(registryName).acceptedIds.has(id);
}

/** Lists the current names as a command writes them: `stone`, but `minecraft:heart_particle`. */
export function listIdentifiers(registryName: RegistryName): readonly string[] {
  return getRow(registryName).ids;
}

/** Returns the first release with a normalized `id`, or undefined when 1.21.0 has it. */
export function getIdentifierVersion(registryName: RegistryName, id: string): GameVersion | undefined {
  return getIndex(registryName).versions.get(id);
}

/** Finds Bedrock's name for a normalized id that only Java Edition accepts. */
export function findBedrockIdentifier(registryName: RegistryName, javaId: string): string | undefined {
  return getJavaNames(registryName).get(javaId);
}

/** Returns Bedrock ids by Java Edition id, where the two differ. */
export function getJavaNames(registryName: RegistryName): ReadonlyMap<string, string> {
  return getIndex(registryName).javaNames;
}

function getIndex(registryName: RegistryName): RegistryIndex {
  let index = indexes.get(registryName);
  if (index === undefined) {
    const { ids, unlistedIds = [], versions = [], javaNames = {} } = getRow(registryName);
    index = {
      acceptedIds: new Set([...ids.map(normalizeIdentifier), ...unlistedIds]),
      versions: indexRows(versions),
      javaNames: new Map(Object.entries(javaNames)),
    };
    indexes.set(registryName, index);
  }
  return index;
}

function getRow(registryName: RegistryName): RegistryRow {
  const row = rows.get(registryName) ?? createRow(registryName);
  rows.set(registryName, row);
  return row;
}

function createRow(name: RegistryName): RegistryRow {
  if (name === 'commandName') return { name, ids: listCommandNames() };
  if (name === 'tool')
    return { ...getRow('item'), name, ids: ['mainhand', 'offhand', ...listIdentifiers('item')] };
  // Most recipes are named after the item that they make.
  if (name === 'recipe') return { name, ids: ['*', ...listIdentifiers('item')] };

  const row = getRegistryRows().find((registryRow) => registryRow.name === name);
  if (row === undefined) throw new RangeError(`registries.generated.json has no registry named "${name}"`);
  return row;
}
