import { z } from 'zod';
import { fileVersionSchema } from '../../../core/sync/fileVersion';
import { decodeJson, encodeJson } from '../../../services/files/jsonFiles';
import { isSafeRelativePath } from '../../../services/files/safePaths';
import { projectMetadataSchema } from '../Project';
import { PACK_DIRECTORY } from '../ProjectDirectory';
import type { SyncContext } from './SyncContext';

const INDEX_PATH = 'index.json';
const REPLICATION_TIMEOUT_MS = 60 * 60 * 1000;

/** The entries of a Map from path to version. */
export const versionEntriesSchema = z.array(
  z.tuple([z.string().refine(isSafeRelativePath), fileVersionSchema]),
);

const mirrorIndexSchema = z.object({
  metadata: projectMetadataSchema.pick({
    name: true,
    namespace: true,
    createdAt: true,
    modifiedAt: true,
    deletedAt: true,
    iconPackId: true,
    iconKey: true,
  }),
  /** True once a device has taken the project off the drive. */
  isRemoved: z.boolean(),
  writtenAt: z.number(),
  versions: versionEntriesSchema,
});

export type MirrorIndex = z.infer<typeof mirrorIndexSchema>;

/** A missing file has the hash of a deletion. */
export type MirrorFile =
  { readonly hash: string; readonly bytes: Uint8Array } | { readonly hash: null; readonly bytes?: undefined };

/** One project on the cloud drive: its pack as plain files, and an index of their versions. */
export class CloudMirror {
  constructor(
    private readonly context: SyncContext,
    private readonly projectId: string,
  ) {}

  /** Resolves to undefined when the index is missing or was only partly written. */
  async readIndex(): Promise<MirrorIndex | 'downloading' | undefined> {
    const result = await this.context.cloudDrive.readFile(`${this.projectId}/${INDEX_PATH}`);
    if (result.kind === 'downloading') return 'downloading';
    return result.kind === 'found' ? decodeJson(result.bytes, mirrorIndexSchema) : undefined;
  }

  writeIndex(mirrorIndex: Omit<MirrorIndex, 'writtenAt'>): Promise<void> {
    const bytes = encodeJson(mirrorIndexSchema.parse({ ...mirrorIndex, writtenAt: Date.now() }));
    return this.context.cloudDrive.writeFile(`${this.projectId}/${INDEX_PATH}`, bytes);
  }

  async readFile(path: string): Promise<MirrorFile | 'downloading'> {
    const result = await this.context.cloudDrive.readFile(this.getDrivePath(path));
    if (result.kind === 'downloading') return 'downloading';
    if (result.kind === 'missing') return { hash: null };
    return { hash: await this.context.cryptoProvider.hashBytes(result.bytes), bytes: result.bytes };
  }

  /** Deletes the file when `bytes` is undefined. */
  replaceFile(path: string, bytes: Uint8Array | undefined): Promise<void> {
    const { cloudDrive } = this.context;
    const drivePath = this.getDrivePath(path);
    return bytes ? cloudDrive.writeFile(drivePath, bytes) : cloudDrive.deleteEntry(drivePath);
  }

  deletePackFiles(): Promise<void> {
    return this.context.cloudDrive.deleteEntry(`${this.projectId}/${PACK_DIRECTORY}`);
  }

  private getDrivePath(path: string): string {
    return `${this.projectId}/${PACK_DIRECTORY}/${path}`;
  }
}

/**
 * A file that differs from a recent index is still in transit. One that differs from an old index was
 * edited outside the app, and waiting would not change it.
 */
export function isReplicationPending(mirrorIndex: MirrorIndex | undefined): boolean {
  return mirrorIndex === undefined || Date.now() - mirrorIndex.writtenAt < REPLICATION_TIMEOUT_MS;
}
