import { DEFAULT_ENGINE_VERSION, type GameVersion } from '../catalog/gameVersion';
import { readManifest } from './manifest';
import type { PackFiles } from './packFiles';
import { getFunctionName, MANIFEST_PATH, TICK_JSON_PATH } from './packPaths';
import type { PackSource, SourceFile } from './packSource';
import { decodeText } from './packText';
import { readCustomIdentifiers } from './readCustomIdentifiers';

const DEFINITION_PATH_PATTERN = /^(blocks|items|entities)\/.+\.json$/i;

export function readPackSource(files: PackFiles): PackSource {
  const sourceEntries = [...files].filter(([path]) => isSourcePath(path));
  return buildPackSource(
    sourceEntries.map(([path, bytes]) => ({ path, text: decodeText(bytes) })),
    [...files.keys()],
  );
}

/** Whether the file at `path` contributes to a PackSource. */
export function isSourcePath(path: string): boolean {
  return (
    getFunctionName(path) !== undefined ||
    DEFINITION_PATH_PATTERN.test(path) ||
    [MANIFEST_PATH, TICK_JSON_PATH].includes(path.toLowerCase())
  );
}

/** Assembles files that are already decoded. They keep their object identity. `paths` lists the whole pack. */
export function buildPackSource(
  sourceFiles: Iterable<SourceFile>,
  paths: readonly string[] = [],
): PackSource {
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
    customIdentifiers: readCustomIdentifiers(jsonFiles, paths),
  };
}

function readEngineVersion(manifestFile: SourceFile | undefined): GameVersion {
  const result = readManifest(manifestFile?.text ?? '');
  return (result.kind === 'parsed' && result.manifest.minEngineVersion) || DEFAULT_ENGINE_VERSION;
}
