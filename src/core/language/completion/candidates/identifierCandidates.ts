import {
  getIdentifierVersion,
  getJavaNames,
  listIdentifiers,
  normalizeIdentifier,
  type RegistryName,
} from '../../../catalog';
import type { CustomIdentifiers } from '../../../pack/packSource';
import type { Candidate } from '../candidate';
import type { CompletionKind } from '../completion';
import { COMMON_NAMES } from './commonNames';

const KINDS_BY_REGISTRY: Partial<Record<RegistryName, CompletionKind>> = {
  block: 'block',
  item: 'item',
  entity: 'entity',
};

const vanillaCandidatesByRegistry = new Map<RegistryName, readonly Candidate[]>();

/** Lists the pack's own identifiers, and then the game's. */
export function listIdentifierCandidates(
  registryName: RegistryName,
  customIdentifiers: CustomIdentifiers,
): Candidate[] {
  const kind = KINDS_BY_REGISTRY[registryName] ?? 'identifier';
  const vanillaCandidates =
    vanillaCandidatesByRegistry.get(registryName) ?? createVanillaCandidates(registryName, kind);
  vanillaCandidatesByRegistry.set(registryName, vanillaCandidates);
  return listCustomIds(registryName, customIdentifiers)
    .map((label): Candidate => ({ label, kind, text: formatIdentifier(label) }))
    .concat(vanillaCandidates);
}

export function listStructureCandidates({ structures }: CustomIdentifiers): Candidate[] {
  return structures.map((label) => ({ label, kind: 'identifier', text: formatIdentifier(label) }));
}

/** Outside a function path, the game accepts a slash or a space only in quotes. */
function formatIdentifier(name: string): string {
  return name.includes('/') || name.includes(' ') ? JSON.stringify(name) : name;
}

function listCustomIds(
  registryName: RegistryName,
  { blocks, items, entities, entityEvents, entityFamilies, lootTables }: CustomIdentifiers,
): readonly string[] {
  switch (registryName) {
    case 'block':
      return blocks;
    case 'item':
    case 'tool':
      return [...items, ...blocks];
    case 'entity':
      return entities;
    case 'entityEvent':
      return entityEvents;
    case 'entityFamily':
      return entityFamilies;
    case 'lootTable':
      return lootTables;
    default:
      return [];
  }
}

function createVanillaCandidates(registryName: RegistryName, kind: CompletionKind): Candidate[] {
  const javaIdsById = new Map<string, string[]>();
  for (const [javaId, id] of getJavaNames(registryName))
    javaIdsById.set(id, [...(javaIdsById.get(id) ?? []), javaId]);

  return listNamesByLikelihood(registryName).map((label) => ({
    label,
    kind,
    text: formatIdentifier(label),
    aliases: javaIdsById.get(label),
    since: getIdentifierVersion(registryName, normalizeIdentifier(label)),
  }));
}

/** Lists a registry's common names, and then the others from the shortest to the longest. */
function listNamesByLikelihood(registryName: RegistryName): string[] {
  const namesByLength: string[][] = [];
  for (const name of listIdentifiers(registryName)) (namesByLength[name.length] ??= []).push(name);
  return [...new Set([...(COMMON_NAMES[registryName] ?? []), ...namesByLength.flat()])];
}
