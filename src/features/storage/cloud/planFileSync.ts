import { decideSync, type FileVersion } from '../../../core/sync/fileVersion';
import type { MirrorFile } from './CloudMirror';

interface FileSyncInput {
  readonly localVersion: FileVersion;
  readonly localBytes: Uint8Array | undefined;
  /** The version in the drive's index, which `remoteFile` may not match. */
  readonly remoteVersion: FileVersion;
  readonly remoteFile: MirrorFile;
  readonly isReplicationPending: boolean;
}

export interface FileSyncPlan {
  /** The version that both sides record afterwards. */
  readonly version: FileVersion;
  /** `bytes` is undefined for a deletion. */
  readonly transfer?: { readonly direction: 'upload' | 'download'; readonly bytes: Uint8Array | undefined };
  /** The content that the transfer would destroy. */
  readonly conflictBytes?: Uint8Array;
}

/** Plans the sync of a file whose versions differ in content. Returns undefined to wait for the drive. */
export function planFileSync(input: FileSyncInput): FileSyncPlan | undefined {
  const { localVersion, localBytes, remoteVersion, remoteFile, isReplicationPending } = input;
  const { winner, isConflict, mergedVersion: version } = decideSync(localVersion, remoteVersion);

  if (remoteFile.hash === localVersion.hash) {
    // When the drive kept our file but another device's index, only that device has both contents.
    // Publishing our version unmerged makes it resolve the conflict.
    if (isConflict) return { version: localVersion };
    return winner === 'local' ? { version } : undefined;
  }

  const matchesIndex = remoteFile.hash === remoteVersion.hash;
  const hasArrived = matchesIndex || (remoteFile.bytes !== undefined && !isReplicationPending);
  if (!hasArrived && (isConflict || winner === 'remote')) return undefined;

  if (winner === 'remote') {
    const transfer = { direction: 'download', bytes: remoteFile.bytes } as const;
    return { version, transfer, conflictBytes: isConflict ? localBytes : undefined };
  }
  // An interrupted upload leaves a prefix of our own file. Other unindexed content is someone's edit.
  const isUnindexedEdit = !matchesIndex && !startsWithBytes(localBytes, remoteFile.bytes);
  const transfer = { direction: 'upload', bytes: localBytes } as const;
  return { version, transfer, conflictBytes: isConflict || isUnindexedEdit ? remoteFile.bytes : undefined };
}

export function startsWithBytes(bytes: Uint8Array | undefined, prefix: Uint8Array | undefined): boolean {
  return prefix === undefined || prefix.every((byte, index) => bytes?.[index] === byte);
}
