import { z } from 'zod';

export const fileVersionSchema = z.object({
  /** Null records a deletion. */
  hash: z.hash('sha256').nullable(),
  modifiedAt: z.number(),
  /** A version vector: the number of changes that each replica has made to the file, by replica id. */
  vector: z.record(z.uuid(), z.int().positive()),
});

export type FileVersion = Readonly<z.infer<typeof fileVersionSchema>>;

/** Stands for a path of which a replica has no record. Every other version descends from it. */
export const ABSENT_VERSION: FileVersion = { hash: null, modifiedAt: 0, vector: {} };

export interface SyncDecision {
  /** The side whose content goes under the file's normal name. */
  readonly winner: 'local' | 'remote';
  /** Whether the other side's content must be kept as a conflict copy. */
  readonly isConflict: boolean;
  readonly mergedVersion: FileVersion;
}

/** Decides between two versions of one file. Clocks only choose which side of a conflict keeps the name. */
export function decideSync(local: FileVersion, remote: FileVersion): SyncDecision {
  const localIncludesRemote = includesChanges(local, remote);
  const isConcurrent = localIncludesRemote === includesChanges(remote, local);
  const isLocalWinner = isConcurrent ? winsConflict(local, remote) : localIncludesRemote;
  return {
    winner: isLocalWinner ? 'local' : 'remote',
    isConflict: isConcurrent && local.hash !== null && remote.hash !== null && local.hash !== remote.hash,
    mergedVersion: { ...(isLocalWinner ? local : remote), vector: mergeVectors(local, remote) },
  };
}

/** Returns the version that follows `previous` after the replica changed the file's content. */
export function advanceVersion(
  previous: FileVersion,
  replicaId: string,
  content: Omit<FileVersion, 'vector'>,
): FileVersion {
  return { ...content, vector: { ...previous.vector, [replicaId]: getChangeCount(previous, replicaId) + 1 } };
}

export function areVersionsEqual(first: FileVersion, second: FileVersion): boolean {
  return first.hash === second.hash && includesChanges(first, second) && includesChanges(second, first);
}

function includesChanges(version: FileVersion, other: FileVersion): boolean {
  return Object.entries(other.vector).every(
    ([replicaId, count]) => getChangeCount(version, replicaId) >= count,
  );
}

/** An edit beats a deletion, then the newer edit wins. The hash breaks a tie alike on every device. */
function winsConflict(version: FileVersion, other: FileVersion): boolean {
  if (version.hash === null || other.hash === null) return other.hash === null;
  if (version.modifiedAt !== other.modifiedAt) return version.modifiedAt > other.modifiedAt;
  return version.hash > other.hash;
}

function mergeVectors(first: FileVersion, second: FileVersion): FileVersion['vector'] {
  const replicaIds = Object.keys({ ...first.vector, ...second.vector });
  return Object.fromEntries(
    replicaIds.map((id) => [id, Math.max(getChangeCount(first, id), getChangeCount(second, id))]),
  );
}

function getChangeCount(version: FileVersion, replicaId: string): number {
  return version.vector[replicaId] ?? 0;
}
