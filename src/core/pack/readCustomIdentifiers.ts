import type { CustomIdentifiers, SourceFile } from './packSource';

// Entity files run to megabytes and only a few names are needed, so they are searched, not parsed.
const IDENTIFIER_PATTERN = /"identifier"\s*:\s*"([^":]+:[^"]+)"/;
const FAMILY_LIST_PATTERN = /"family"\s*:\s*\[([^[\]]*)\]/g;
const STRING_PATTERN = /"([^"]+)"/g;
/** A key whose object starts with one of the responses that an event can have. */
const EVENT_PATTERN =
  /"([\w:.]+)"\s*:\s*\{\s*"(?:add|remove|sequence|randomize|first_valid|trigger|queue_command|set_property)"/g;
const STRUCTURE_PATH_PATTERN = /^structures\/(.+)\.mcstructure$/i;
const LOOT_TABLE_PATH_PATTERN = /^loot_tables\/(.+)\.json$/i;

type EntityNames = Pick<CustomIdentifiers, 'entityEvents' | 'entityFamilies'>;

const namesByEntityFile = new WeakMap<SourceFile, EntityNames>();

/** `paths` lists every file of the pack. Structures and loot tables are named after their paths. */
export function readCustomIdentifiers(
  jsonFiles: readonly SourceFile[],
  paths: readonly string[],
): CustomIdentifiers {
  const listFiles = (directory: string): SourceFile[] =>
    jsonFiles.filter(({ path }) => path.toLowerCase().startsWith(`${directory}/`));
  const entityFiles = listFiles('entities');
  const entityNames = entityFiles.map(readEntityNames);
  return {
    blocks: readIdentifiers(listFiles('blocks')),
    items: readIdentifiers(listFiles('items')),
    entities: readIdentifiers(entityFiles),
    entityEvents: [...new Set(entityNames.flatMap(({ entityEvents }) => entityEvents))],
    entityFamilies: [...new Set(entityNames.flatMap(({ entityFamilies }) => entityFamilies))],
    // A structure's first subdirectory is its namespace.
    structures: paths.flatMap((path) => STRUCTURE_PATH_PATTERN.exec(path)?.[1]?.replace('/', ':') ?? []),
    lootTables: paths.flatMap((path) => LOOT_TABLE_PATH_PATTERN.exec(path)?.[1] ?? []),
  };
}

function readIdentifiers(files: readonly SourceFile[]): string[] {
  return files
    .flatMap(({ text }) => IDENTIFIER_PATTERN.exec(text.slice(text.indexOf('"description"')))?.[1] ?? [])
    .filter((identifier) => !identifier.startsWith('minecraft:'));
}

function readEntityNames(file: SourceFile): EntityNames {
  const { text } = file;
  const names = namesByEntityFile.get(file) ?? {
    entityEvents: listCaptures(text.slice(text.indexOf('"events"')), EVENT_PATTERN),
    entityFamilies: listCaptures(text, FAMILY_LIST_PATTERN).flatMap((list) =>
      listCaptures(list, STRING_PATTERN),
    ),
  };
  namesByEntityFile.set(file, names);
  return names;
}

function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}
