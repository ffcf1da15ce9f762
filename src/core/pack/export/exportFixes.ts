import type { RgbaImage } from '../../art/image';
import { DEFAULT_ENGINE_VERSION } from '../../catalog/gameVersion';
import type { Task } from '../../scheduler';
import { createDefaultPackIcon } from '../createDefaultPackIcon';
import { INITIAL_PACK_VERSION } from '../createPackFiles';
import { changeManifest, type ManifestChanges } from '../editManifest';
import type { Manifest } from '../manifest';
import type { FileChange, PackFiles } from '../packFiles';
import { encodePackIcon } from '../packIcon';
import { MAIN_FUNCTION_PATH, MANIFEST_PATH, PACK_ICON_PATH } from '../packPaths';
import { readText, removeByteOrderMark } from '../packText';
import { isUuid, type UuidGenerator } from '../uuid';
import type { ExportProblem } from './exportCheck';
import { rebuildManifest } from './rebuildManifest';

export interface FixContext {
  /** The name for a manifest that has none. */
  readonly name: string;
  readonly createUuid: UuidGenerator;
  /** The pixels of the present icon. Without them, a failing icon is replaced with the default. */
  readonly iconImage?: RgbaImage;
}

/** A new UUID would detach a pack from its worlds, and the other problems need the author's decision. */
const UNFIXABLE_CODES: readonly ExportProblem['code'][] = [
  'notVersion4Uuid',
  'notUtf8',
  'conflictCopies',
  'needsOtherPacks',
];

export function hasExportFix(problem: ExportProblem): boolean {
  return !UNFIXABLE_CODES.includes(problem.code);
}

/** Returns the changes that resolve `problem`. A file that a fix cannot read is kept as a backup. */
export function* planExportFix(
  problem: ExportProblem,
  files: PackFiles,
  context: FixContext,
): Task<FileChange[]> {
  switch (problem.code) {
    case 'missingManifest':
    case 'incompleteManifest':
      return [fixManifest(files, context)];
    case 'invalidManifestJson':
      return [...createBackup(files, MANIFEST_PATH), fixManifest(files, context)];
    case 'invalidUuid':
    case 'duplicateUuid':
      return changeManifest(files, (manifest) => replaceUnusableUuids(manifest, context.createUuid));
    case 'invalidVersion':
    case 'missingEngineVersion':
      return changeManifest(files, fillMissingVersions);
    case 'missingIcon':
    case 'iconNotPng':
    case 'iconNotSquare':
      return yield* fixIcon(files, context);
    case 'noFunctions':
      return [{ kind: 'writeText', path: MAIN_FUNCTION_PATH, text: '' }];
    case 'byteOrderMark':
      return problem.paths.map((path) => ({
        kind: 'writeBytes',
        path,
        bytes: removeByteOrderMark(files.get(path) ?? new Uint8Array()),
      }));
    default:
      return [];
  }
}

function fixManifest(files: PackFiles, context: FixContext): FileChange {
  return {
    kind: 'writeText',
    path: MANIFEST_PATH,
    text: rebuildManifest(readText(files, MANIFEST_PATH), context),
  };
}

/** The header comes first, so in a duplicate pair it keeps the UUID by which worlds know the pack. */
function replaceUnusableUuids(manifest: Manifest, createUuid: UuidGenerator): ManifestChanges {
  const usedUuids = new Set<string>();
  function getUsableUuid(uuid: string): string {
    if (!isUuid(uuid) || usedUuids.has(uuid.toLowerCase())) return createUuid();
    usedUuids.add(uuid.toLowerCase());
    return uuid;
  }
  const headerUuid = getUsableUuid(manifest.headerUuid);
  return { headerUuid, modules: manifest.modules.map(({ uuid }) => ({ uuid: getUsableUuid(uuid) })) };
}

function fillMissingVersions(manifest: Manifest): ManifestChanges {
  const { version = INITIAL_PACK_VERSION, minEngineVersion = DEFAULT_ENGINE_VERSION } = manifest;
  const modules = manifest.modules.map((module) => ({ version: module.version ?? version }));
  return { version, minEngineVersion, modules };
}

function* fixIcon(files: PackFiles, { iconImage }: FixContext): Task<FileChange[]> {
  if (iconImage)
    return [{ kind: 'writeBytes', path: PACK_ICON_PATH, bytes: yield* encodePackIcon(iconImage) }];
  return [
    ...createBackup(files, PACK_ICON_PATH),
    { kind: 'writeBytes', path: PACK_ICON_PATH, bytes: createDefaultPackIcon() },
  ];
}

function createBackup(files: PackFiles, path: string): FileChange[] {
  const bytes = files.get(path);
  if (!bytes?.length) return [];
  let backupPath = `${path}.bak`;
  while (files.has(backupPath)) backupPath += '.bak';
  return [{ kind: 'writeBytes', path: backupPath, bytes }];
}
