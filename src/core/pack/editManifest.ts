import type { JSONPath } from 'jsonc-parser/lib/esm/main.js';
import { compareVersions, formatVersion, type GameVersion } from '../catalog/gameVersion';
import { findManifest, readManifest, type Manifest, type ManifestModule } from './manifest';
import type { FileChange, PackFiles } from './packFiles';
import { findJsonNode, setJsonValue } from './packJson';
import { MANIFEST_PATH } from './packPaths';
import { readText } from './packText';
import type { UuidGenerator } from './uuid';

/** An omitted field keeps its value. */
export interface ManifestChanges extends Partial<Omit<Manifest, 'modules' | 'dependencyUuids'>> {
  /** By index into the manifest's modules. */
  readonly modules?: readonly Partial<Omit<ManifestModule, 'type'>>[];
}

/** From this format on, every version is a string. */
const STRING_VERSION_FORMAT = 3;

/**
 * Rewrites only the values that differ, so unknown fields, comments and layout survive.
 * Throws when `readManifest` cannot read `text`.
 */
export function editManifest(text: string, changes: ManifestChanges): string {
  const result = readManifest(text);
  if (result.kind !== 'parsed') throw new Error(`text must be a readable manifest, got ${result.kind}`);
  const { manifest } = result;
  let editedText = text;

  function setValue<Value>(path: JSONPath, currentValue: Value, value: Value | undefined): void {
    if (value !== undefined && value !== currentValue) editedText = setJsonValue(editedText, path, value);
  }

  function setVersion(path: JSONPath, currentVersion?: GameVersion, version?: GameVersion): void {
    if (!version || (currentVersion && compareVersions(version, currentVersion) === 0)) return;
    const isString = currentVersion && findJsonNode(text, path)?.type === 'string';
    const needsString = isString || (manifest.formatVersion ?? 0) >= STRING_VERSION_FORMAT;
    editedText = setJsonValue(editedText, path, needsString ? formatVersion(version) : version);
  }

  setValue(['format_version'], manifest.formatVersion, changes.formatVersion);
  setValue(['header', 'name'], manifest.name, changes.name);
  setValue(['header', 'description'], manifest.description, changes.description);
  setValue(['header', 'uuid'], manifest.headerUuid, changes.headerUuid);
  setVersion(['header', 'version'], manifest.version, changes.version);
  setVersion(['header', 'min_engine_version'], manifest.minEngineVersion, changes.minEngineVersion);
  manifest.modules.forEach(({ uuid, version }, index) => {
    setValue(['modules', index, 'uuid'], uuid, changes.modules?.[index]?.uuid);
    setVersion(['modules', index, 'version'], version, changes.modules?.[index]?.version);
  });
  return editedText;
}

/** Returns the file change for an edit of the pack's manifest, or none when the manifest is unreadable. */
export function changeManifest(
  files: PackFiles,
  getChanges: (manifest: Manifest) => ManifestChanges,
): FileChange[] {
  const manifest = findManifest(files);
  if (!manifest) return [];
  const text = editManifest(readText(files, MANIFEST_PATH), getChanges(manifest));
  return [{ kind: 'writeText', path: MANIFEST_PATH, text }];
}

/** Gives the pack a new identity, so that the game keeps it apart from the pack it was copied from. */
export function regenerateUuids(files: PackFiles, createUuid: UuidGenerator): FileChange[] {
  return changeManifest(files, ({ modules }) => ({
    headerUuid: createUuid(),
    modules: modules.map(() => ({ uuid: createUuid() })),
  }));
}
