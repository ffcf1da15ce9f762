import { z } from 'zod';
import { DAY_MS } from '../../core/time/durations';
import type { StoreRow } from '../../store';

export const DELETED_PROJECT_RETENTION_DAYS = 30;

export type ProjectMetadata = Readonly<StoreRow<'projects'>>;
export type StorageLocation = ProjectMetadata['storage'];

export interface Project extends ProjectMetadata {
  readonly id: string;
  readonly isLabPack: boolean;
}

/** The content of a project's project.json. */
export const projectMetadataSchema = z.object({
  name: z.string(),
  description: z.string(),
  namespace: z.string(),
  storage: z.enum(['device', 'cloud']),
  createdAt: z.number(),
  modifiedAt: z.number(),
  deletedAt: z.number().optional(),
  packUuid: z.string().optional(),
  iconPackId: z.string().optional(),
  iconKey: z.string().optional(),
  labId: z.string().optional(),
  thumbnailSavedAt: z.number().optional(),
  conflictCopyCount: z.number(),
  lastExportVersion: z.string().optional(),
  lastExportContentHash: z.string().optional(),
}) satisfies z.ZodType<ProjectMetadata>;

export function toProject(id: string, metadata: ProjectMetadata): Project {
  return { ...metadata, id, isLabPack: metadata.labId !== undefined };
}

/** The days, rounded up, for which a deleted project can still be restored. Infinity when not deleted. */
export function getRemainingDays({ deletedAt = Infinity }: ProjectMetadata, now: number): number {
  return Math.ceil((deletedAt - now) / DAY_MS) + DELETED_PROJECT_RETENTION_DAYS;
}

export function isExpired(metadata: ProjectMetadata): boolean {
  return getRemainingDays(metadata, Date.now()) <= 0;
}
