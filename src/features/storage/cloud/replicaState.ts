import { z } from 'zod';
import type { PackFiles } from '../../../core/pack/packFiles';
import { ABSENT_VERSION, advanceVersion, type FileVersion } from '../../../core/sync/fileVersion';
import { decodeJson, encodeJson } from '../../../services/files/jsonFiles';
import { versionEntriesSchema } from './CloudMirror';
import type { SyncContext } from './SyncContext';

const REPLICA_STATE_PATH = 'replica.json';

const replicaStateSchema = z.object({
  replicaId: z.uuid(),
  /** The project's `modifiedAt` when `versions` was last compared with its files. */
  scannedAt: z.number().optional(),
  /** The project's `deletedAt` at the end of the last sync. */
  deletedAt: z.number().optional(),
  versions: versionEntriesSchema,
});

/** What this device remembers about a cloud project between syncs. */
export type ReplicaState = z.infer<typeof replicaStateSchema>;

/** An open project returns the same bytes for an unchanged file, so only edited files are hashed again. */
const hashCache = new WeakMap<Uint8Array, string>();

export async function readReplicaState(context: SyncContext, projectId: string): Promise<ReplicaState> {
  const bytes = await context.index.getDirectory(projectId).readFile(REPLICA_STATE_PATH);
  return (
    decodeJson(bytes, replicaStateSchema) ?? { replicaId: context.cryptoProvider.createUuid(), versions: [] }
  );
}

export function writeReplicaState(
  context: SyncContext,
  projectId: string,
  state: ReplicaState,
): Promise<void> {
  const transaction = new Map([[REPLICA_STATE_PATH, encodeJson(state)]]);
  return context.index.getDirectory(projectId).commitTransaction(transaction);
}

/** Returns the versions of `state`, advanced for each file that was added, edited or deleted since. */
export async function scanVersions(
  context: SyncContext,
  state: ReplicaState,
  files: PackFiles,
  modifiedAt: number,
): Promise<Map<string, FileVersion>> {
  const versions = new Map<string, FileVersion>(state.versions);
  for (const path of new Set([...files.keys(), ...versions.keys()])) {
    const bytes = files.get(path);
    const hash = bytes ? await getHash(context, bytes) : null;
    const version = versions.get(path) ?? ABSENT_VERSION;
    if (hash !== version.hash)
      versions.set(path, advanceVersion(version, state.replicaId, { hash, modifiedAt }));
  }
  return versions;
}

async function getHash(context: SyncContext, bytes: Uint8Array): Promise<string> {
  const hash = hashCache.get(bytes) ?? (await context.cryptoProvider.hashBytes(bytes));
  hashCache.set(bytes, hash);
  return hash;
}
