import { DEFAULT_ENGINE_VERSION, type GameVersion } from '../catalog/gameVersion';
import { readManifest } from './manifest';
import type { PackFiles } from './packFiles';
import { getFunctionName, MANIFEST_PATH, TICK_JSON_PATH } from './packPaths';
import type { CustomIdentifiers, PackSource, SourceFile } from './packSource';
import { decodeText } from './packText';

const DEFINITION_PATH_PATTERN = /^(blocks|items|entities)\/.+\.json$/i;

// Entity files run to megabytes and only their identifier is needed, so they are searched, not parsed.
const IDENTIFIER_PATTERN = /"identifier"\s*:\s*"([^":]+:[^"]+)"/;

export function readPackSource(files: PackFiles): PackSource {
  const sourceEntries = [...files].filter(([path]) => isSourcePath(path));
  return buildPackSource(sourceEntries.map(([path, bytes]) => ({ path, text: decodeText(bytes) })));
}

/** Whether the file at `path` contributes to a PackSource. */
export function isSourcePath(path: string): boolean {
  return (
    getFunctionName(path) !== undefined ||
    DEFINITION_PATH_PATTERN.test(path) ||
    [MANIFEST_PATH, TICK_JSON_PATH].includes(path.toLowerCase())
  );
}

/** Assembles files that are already decoded. They keep their object identity. */
export function buildPackSource(sourceFiles: Iterable<SourceFile>): PackSource {
  const functions = new Map<string, SourceFile>();
  const jsonFiles: SourceFile[] = [];
  for (const file of sourceFiles) {
    const functionName = getFunctionName(file.path);
    if (functionName === undefined) jsonFiles.push(file);
    else functions.set(functionName, file);
  }
  return {
    engineVersion: readEngineVersion(jsonFiles.find(({ path }) => path.toLowerCase() === MANIFEST_PATH)),
    functions,
    tickJson: jsonFiles.find(({ path }) => path.toLowerCase() === TICK_JSON_PATH),
    customIdentifiers: {
      blocks: readIdentifiers(jsonFiles, 'blocks'),
      items: readIdentifiers(jsonFiles, 'items'),
      entities: readIdentifiers(jsonFiles, 'entities'),
    },
  };
}

function readEngineVersion(manifestFile: SourceFile | undefined): GameVersion {
  const result = readManifest(manifestFile?.text ?? '');
  return (result.kind === 'parsed' && result.manifest.minEngineVersion) || DEFAULT_ENGINE_VERSION;
}

function readIdentifiers(jsonFiles: readonly SourceFile[], directory: keyof CustomIdentifiers): string[] {
  return jsonFiles
    .filter(({ path }) => path.toLowerCase().startsWith(`${directory}/`))
    .flatMap(({ text }) => IDENTIFIER_PATTERN.exec(text.slice(text.indexOf('"description"')))?.[1] ?? [])
    .filter((identifier) => !identifier.startsWith('minecraft:'));
}
