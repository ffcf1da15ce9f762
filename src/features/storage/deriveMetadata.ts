import { isConflictCopyPath } from '../../core/pack/conflictCopy';
import { createSlug } from '../../core/pack/createSlug';
import { findManifest } from '../../core/pack/manifest';
import type { PackFiles } from '../../core/pack/packFiles';
import { readPackTitle } from '../../core/pack/packTitle';
import type { ProjectMetadata } from './Project';

export const MAX_NAMESPACE_LENGTH = 16;
const FALLBACK_NAMESPACE = 'pack';

/** The metadata that follows from a pack's files. An unreadable manifest contributes nothing. */
export function deriveMetadata(files: PackFiles): Partial<ProjectMetadata> {
  const conflictCopyCount = [...files.keys()].filter(isConflictCopyPath).length;
  const manifest = findManifest(files);
  if (manifest === undefined) return { conflictCopyCount };
  const { name, description } = readPackTitle(files);
  return { conflictCopyCount, packUuid: manifest.headerUuid, description, ...(name !== '' && { name }) };
}

/** The metadata of a project that is new on this device. */
export function createMetadata(files: PackFiles, overrides: Partial<ProjectMetadata> = {}): ProjectMetadata {
  const derivedMetadata = deriveMetadata(files);
  const name = overrides.name ?? derivedMetadata.name ?? FALLBACK_NAMESPACE;
  return {
    conflictCopyCount: 0,
    createdAt: Date.now(),
    modifiedAt: Date.now(),
    ...derivedMetadata,
    ...overrides,
    name,
    description: overrides.description ?? derivedMetadata.description ?? '',
    namespace: overrides.namespace ?? suggestNamespace(name),
    storage: overrides.storage ?? 'device',
  };
}

/** Converts `Café Tower!` to `cafe_tower`. */
export function suggestNamespace(projectName: string): string {
  return createSlug(projectName, MAX_NAMESPACE_LENGTH) || FALLBACK_NAMESPACE;
}
