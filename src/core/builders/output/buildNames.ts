import { findPathProblem, MAX_PATH_LENGTH } from '../../editing/findPathProblem';
import type { PackReader } from '../../editing/PackReader';
import { FUNCTIONS_DIRECTORY, getFunctionPath } from '../../pack/packPaths';
import { findSectionFunctions } from './buildSections';

export const BUILD_NAME_PATTERN = /^[a-z0-9_]+(\/[a-z0-9_]+)*$/;

/** Leaves room for the longest helper name. */
export const MAX_BUILD_NAME_LENGTH = MAX_PATH_LENGTH - getFunctionPath('/stage_999').length;

/** Whether a new build can take `buildName` for its function, its helper directory and its section. */
export function isBuildNameAvailable({ paths, source }: PackReader, buildName: string): boolean {
  const hasCollision = [getFunctionPath(buildName), `${FUNCTIONS_DIRECTORY}/${buildName}`].some(
    (path) => findPathProblem(paths, path) !== undefined,
  );
  return !hasCollision && findSectionFunctions(source, buildName).length === 0;
}

/** Returns the first available name among `<namespace>/<kind>`, `<namespace>/<kind>_2` and so on. */
export function suggestBuildName(pack: PackReader, namespace: string, kind: string): string {
  // An imported pack may have a directory that differs from the namespace only in letter case.
  const directoryPath = `${FUNCTIONS_DIRECTORY}/${namespace}`;
  const hasCaseCollision = findPathProblem(pack.paths, directoryPath)?.kind === 'caseCollision';
  const baseName = hasCaseCollision ? `${namespace}_${kind}` : `${namespace}/${kind}`;
  const candidates = Array.from({ length: 999 }, (_, index) =>
    index === 0 ? baseName : `${baseName}_${index + 1}`,
  );
  return candidates.find((name) => isBuildNameAvailable(pack, name)) ?? baseName;
}
