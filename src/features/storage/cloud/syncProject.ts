import { getConflictCopyPath } from '../../../core/pack/conflictCopy';
import type { FileChange, PackFiles } from '../../../core/pack/packFiles';
import {
  ABSENT_VERSION,
  areVersionsEqual,
  decideSync,
  type FileVersion,
} from '../../../core/sync/fileVersion';
import type { OpenProject } from '../OpenProject';
import { CloudMirror, isReplicationPending, type MirrorIndex } from './CloudMirror';
import { planFileSync, startsWithBytes, type FileSyncPlan } from './planFileSync';
import { readReplicaState, scanVersions, writeReplicaState } from './replicaState';
import type { SyncContext } from './SyncContext';

type FileVersions = ReadonlyMap<string, FileVersion>;

/** `waiting` means that the drive has yet to deliver some content. */
export type SyncOutcome = 'synchronized' | 'waiting';

/**
 * Synchronizes a working copy with its mirror. The order of writes makes an interruption harmless:
 * content is safe on this device before it is overwritten on the drive, and the index is written last.
 */
export async function syncProject(context: SyncContext, projectId: string): Promise<SyncOutcome> {
  const { index, openProjects } = context;
  const mirror = new CloudMirror(context, projectId);
  const mirrorIndex = await mirror.readIndex();
  if (mirrorIndex === 'downloading') return 'waiting';

  const state = await readReplicaState(context, projectId);
  if (mirrorIndex) await adoptRemoteDeletion(context, projectId, mirrorIndex, state.deletedAt);
  if (mirrorIndex?.isRemoved) {
    await index.updateProject(projectId, { storage: 'device' });
    return 'synchronized';
  }

  const metadata = index.getProject(projectId);
  const { modifiedAt, deletedAt } = metadata;
  const isIndexCurrent = (versions: FileVersions): boolean =>
    mirrorIndex?.metadata.deletedAt === deletedAt && listDifferingPaths(versions, mirrorIndex).length === 0;
  const isStateCurrent = state.scannedAt === modifiedAt && state.deletedAt === deletedAt;
  if (isStateCurrent && isIndexCurrent(new Map(state.versions))) return 'synchronized';

  const project = await openProjects.openProject(projectId);
  const files = project.readFiles();
  const versions = await scanVersions(context, state, files, modifiedAt);
  const differingPaths = listDifferingPaths(versions, mirrorIndex);
  const allPlans = await planFiles(mirror, mirrorIndex, differingPaths, files, versions);

  // A file that the user edited in the meantime waits for the next sync.
  const plans = allPlans.filter(([path]) => project.readBytes(path) === files.get(path));
  const remotePaths = new Set(mirrorIndex?.versions.map(([path]) => path));
  const incomingPaths = new Set(differingPaths.filter((path) => remotePaths.has(path)));
  project.applyChanges(plans.flatMap(([path, plan]) => getLocalChanges(project, path, plan, incomingPaths)));
  if (!(await project.flush())) throw new Error(`Project "${projectId}" could not be saved`);

  const plannedVersions = plans.map(([path, { version }]) => [path, version] as const);
  const newState = {
    ...state,
    scannedAt: modifiedAt,
    versions: [...new Map([...versions, ...plannedVersions])],
  };
  await writeReplicaState(context, projectId, newState);

  for (const [path, { transfer }] of plans) {
    if (transfer?.direction === 'upload') await mirror.replaceFile(path, transfer.bytes);
  }
  const remoteVersions = new Map([...(mirrorIndex?.versions ?? []), ...plannedVersions]);
  if (!isIndexCurrent(remoteVersions)) {
    await mirror.writeIndex({ metadata, isRemoved: false, versions: [...remoteVersions] });
  }
  if (state.deletedAt !== deletedAt) await writeReplicaState(context, projectId, { ...newState, deletedAt });
  return plans.length === differingPaths.length ? 'synchronized' : 'waiting';
}

/**
 * Follows a deletion or restoration on another device, unless this device has one of its own to publish,
 * or saved the project after the deletion.
 */
async function adoptRemoteDeletion(
  { index }: SyncContext,
  projectId: string,
  { metadata: { deletedAt } }: MirrorIndex,
  lastSyncedDeletedAt: number | undefined,
): Promise<void> {
  const project = index.getProject(projectId);
  const isSavedAfterDeletion = deletedAt !== undefined && project.modifiedAt > deletedAt;
  if (project.deletedAt !== lastSyncedDeletedAt || isSavedAfterDeletion) return;
  if (deletedAt !== lastSyncedDeletedAt) await index.updateProject(projectId, { deletedAt });
}

function listDifferingPaths(versions: FileVersions, mirrorIndex: MirrorIndex | undefined): string[] {
  const remoteVersions = new Map(mirrorIndex?.versions);
  return [...new Set([...versions.keys(), ...remoteVersions.keys()])].filter(
    (path) =>
      !areVersionsEqual(versions.get(path) ?? ABSENT_VERSION, remoteVersions.get(path) ?? ABSENT_VERSION),
  );
}

async function planFiles(
  mirror: CloudMirror,
  mirrorIndex: MirrorIndex | undefined,
  paths: readonly string[],
  files: PackFiles,
  versions: FileVersions,
): Promise<[string, FileSyncPlan][]> {
  const remoteVersions = new Map(mirrorIndex?.versions);
  const plans: [string, FileSyncPlan][] = [];
  for (const path of paths) {
    const localVersion = versions.get(path) ?? ABSENT_VERSION;
    const remoteVersion = remoteVersions.get(path) ?? ABSENT_VERSION;
    if (localVersion.hash === remoteVersion.hash) {
      plans.push([path, { version: decideSync(localVersion, remoteVersion).mergedVersion }]);
      continue;
    }
    const remoteFile = await mirror.readFile(path);
    if (remoteFile === 'downloading') continue;
    const plan = planFileSync({
      localVersion,
      localBytes: files.get(path),
      remoteVersion,
      remoteFile,
      isReplicationPending: isReplicationPending(mirrorIndex),
    });
    if (plan) plans.push([path, plan]);
  }
  return plans;
}

function getLocalChanges(
  project: OpenProject,
  path: string,
  { transfer, conflictBytes }: FileSyncPlan,
  incomingPaths: ReadonlySet<string>,
): FileChange[] {
  const changes: FileChange[] = [];
  if (conflictBytes) {
    // A copy that an interrupted sync already made is reused. A download could overwrite an incoming path.
    const holdsOtherContent = (copyPath: string): boolean =>
      incomingPaths.has(copyPath) || !startsWithBytes(conflictBytes, project.readBytes(copyPath));
    changes.push({
      kind: 'writeBytes',
      path: getConflictCopyPath(path, holdsOtherContent),
      bytes: conflictBytes,
    });
  }
  if (transfer?.direction === 'download') {
    changes.push(
      transfer.bytes ? { kind: 'writeBytes', path, bytes: transfer.bytes } : { kind: 'delete', path },
    );
  }
  return changes;
}
