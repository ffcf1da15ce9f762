import { readPngSize } from '../../art/readPngSize';
import type { Task } from '../../scheduler';
import { isConflictCopyPath } from '../conflictCopy';
import { findManifest, readManifest, type Manifest } from '../manifest';
import type { PackFiles } from '../packFiles';
import { getFunctionName, MANIFEST_PATH, PACK_ICON_PATH, TICK_JSON_PATH } from '../packPaths';
import { decodeText, hasByteOrderMark, isUtf8Text } from '../packText';
import { isUuid, isVersion4Uuid } from '../uuid';
import type { ExportCheck, ExportCheckId, ExportProblem } from './exportCheck';
import { selectExportedFiles } from './selectExportedFiles';

const WARNING_CODES: readonly ExportProblem['code'][] = [
  'notVersion4Uuid',
  'byteOrderMark',
  'notUtf8',
  'conflictCopies',
  'needsOtherPacks',
];

/** Returns the five required checks, followed by each advisory check that has a warning. */
export function* runExportChecks(projectFiles: PackFiles): Task<ExportCheck[]> {
  const files = selectExportedFiles(projectFiles);
  const manifest = findManifest(files);
  const hasFunctions = [...files.keys()].some((path) => getFunctionName(path) !== undefined);
  const conflictPaths = [...projectFiles.keys()].filter(isConflictCopyPath);

  const advisoryChecks = [
    createCheck('encoding', yield* findEncodingProblem(files)),
    createCheck(
      'conflictCopies',
      conflictPaths.length > 0 ? { code: 'conflictCopies', paths: conflictPaths } : undefined,
    ),
    createCheck('dependencies', manifest?.dependencyUuids.length ? { code: 'needsOtherPacks' } : undefined),
  ];
  return [
    createCheck('manifest', findManifestProblem(files.get(MANIFEST_PATH))),
    manifest ? createCheck('uuids', findUuidProblem(manifest)) : { id: 'uuids', status: 'skipped' },
    manifest ? createCheck('versions', findVersionProblem(manifest)) : { id: 'versions', status: 'skipped' },
    createCheck('icon', findIconProblem(files.get(PACK_ICON_PATH))),
    createCheck('functions', hasFunctions ? undefined : { code: 'noFunctions' }),
    ...advisoryChecks.filter(({ status }) => status !== 'pass'),
  ];
}

export function canExport(checks: readonly ExportCheck[]): boolean {
  return checks.every(({ status }) => status !== 'fail');
}

function createCheck(id: ExportCheckId, problem: ExportProblem | undefined): ExportCheck {
  if (!problem) return { id, status: 'pass' };
  return { id, status: WARNING_CODES.includes(problem.code) ? 'warning' : 'fail', problem };
}

function findManifestProblem(bytes: Uint8Array | undefined): ExportProblem | undefined {
  if (!bytes) return { code: 'missingManifest' };
  const result = readManifest(decodeText(bytes));
  if (result.kind === 'invalidJson') return { code: 'invalidManifestJson', line: result.line };
  const isComplete = result.kind === 'parsed' && result.manifest.formatVersion && result.manifest.name.trim();
  return isComplete ? undefined : { code: 'incompleteManifest' };
}

function findUuidProblem({ headerUuid, modules }: Manifest): ExportProblem | undefined {
  const uuids = [headerUuid, ...modules.map(({ uuid }) => uuid)].map((uuid) => uuid.toLowerCase());
  if (!uuids.every(isUuid)) return { code: 'invalidUuid' };
  if (new Set(uuids).size < uuids.length) return { code: 'duplicateUuid' };
  return uuids.every(isVersion4Uuid) ? undefined : { code: 'notVersion4Uuid' };
}

function findVersionProblem(manifest: Manifest): ExportProblem | undefined {
  if (![manifest, ...manifest.modules].every(({ version }) => version)) return { code: 'invalidVersion' };
  return manifest.minEngineVersion ? undefined : { code: 'missingEngineVersion' };
}

function findIconProblem(bytes: Uint8Array | undefined): ExportProblem | undefined {
  if (!bytes) return { code: 'missingIcon' };
  const size = readPngSize(bytes);
  if (!size) return { code: 'iconNotPng' };
  return size.width === size.height ? undefined : { code: 'iconNotSquare' };
}

function* findEncodingProblem(files: PackFiles): Task<ExportProblem | undefined> {
  const markedPaths: string[] = [];
  const invalidPaths: string[] = [];
  for (const [path, bytes] of files) {
    if (getFunctionName(path) === undefined && path !== MANIFEST_PATH && path !== TICK_JSON_PATH) continue;
    if (hasByteOrderMark(bytes)) markedPaths.push(path);
    if (!isUtf8Text(decodeText(bytes))) invalidPaths.push(path);
    yield;
  }
  if (markedPaths.length > 0) return { code: 'byteOrderMark', paths: markedPaths };
  return invalidPaths.length > 0 ? { code: 'notUtf8', paths: invalidPaths } : undefined;
}
