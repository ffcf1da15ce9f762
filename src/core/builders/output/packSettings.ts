import { compareVersions, type GameVersion } from '../../catalog/gameVersion';
import type { PackReader } from '../../editing/PackReader';
import { editManifest } from '../../pack/editManifest';
import { readManifest } from '../../pack/manifest';
import type { FileChange } from '../../pack/packFiles';
import { MANIFEST_PATH, TICK_JSON_PATH } from '../../pack/packPaths';
import type { PackSource } from '../../pack/packSource';
import { addTickFunction, removeTickFunction } from '../../pack/tickJson';
import type { BuildProgram } from '../Builder';
import { TICK_HELPER } from '../emitter/createAnchoredProgram';
import { getHelperFunction } from '../emitter/createProgram';

/** Returns undefined when the program needs tick.json and that file is invalid. */
export function planTickJsonChanges(
  { source: { tickJson } }: PackReader,
  { tickFunction }: BuildProgram,
  buildName: string,
): FileChange[] | undefined {
  const { path = TICK_JSON_PATH, text: currentText = '' } = tickJson ?? {};
  const text = tickFunction
    ? addTickFunction(currentText, tickFunction)
    : removeTickFunction(currentText, getHelperFunction({ buildName }, TICK_HELPER));
  if (text === undefined) return undefined;
  return text === currentText ? [] : [{ kind: 'writeText', path, text }];
}

/** Returns undefined when the program needs a later engine version and the manifest is invalid. */
export function planManifestChanges(pack: PackReader, program: BuildProgram): FileChange[] | undefined {
  const minEngineVersion = getRaisedEngineVersion(pack.source, program);
  if (!minEngineVersion) return [];
  const text = pack.readText(MANIFEST_PATH) ?? '';
  if (readManifest(text).kind !== 'parsed') return undefined;
  return [{ kind: 'writeText', path: MANIFEST_PATH, text: editManifest(text, { minEngineVersion }) }];
}

/** Returns the `min_engine_version` that the program needs, unless the pack already has it. */
export function getRaisedEngineVersion(
  { engineVersion }: PackSource,
  { minEngineVersion }: BuildProgram,
): GameVersion | undefined {
  return minEngineVersion && compareVersions(minEngineVersion, engineVersion) > 0
    ? minEngineVersion
    : undefined;
}
