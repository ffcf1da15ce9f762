import { createMetadata } from '../deriveMetadata';
import { CloudMirror, isReplicationPending } from './CloudMirror';
import { writeReplicaState } from './replicaState';
import type { SyncContext } from './SyncContext';

/** Adds a project that another device put on the drive, once every one of its files has arrived. */
export async function downloadProject(context: SyncContext, projectId: string): Promise<void> {
  const mirror = new CloudMirror(context, projectId);
  const mirrorIndex = await mirror.readIndex();
  if (mirrorIndex === undefined || mirrorIndex === 'downloading') return;
  const { metadata, versions, isRemoved } = mirrorIndex;
  if (isRemoved || metadata.deletedAt !== undefined) return;

  const expectedFiles = versions.filter(([, { hash }]) => hash !== null);
  const files = new Map<string, Uint8Array>();
  // Reading a file starts its download, so the loop continues past one that has not arrived.
  for (const [path, { hash }] of expectedFiles) {
    const file = await mirror.readFile(path);
    if (file === 'downloading' || file.hash === null) continue;
    if (file.hash === hash || !isReplicationPending(mirrorIndex)) files.set(path, file.bytes);
  }
  if (files.size < expectedFiles.length) return;

  await context.index.addProject(projectId, createMetadata(files, { ...metadata, storage: 'cloud' }), files);
  await writeReplicaState(context, projectId, { replicaId: context.cryptoProvider.createUuid(), versions });
}
