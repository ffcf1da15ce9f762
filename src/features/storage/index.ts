export { applyUndoableChanges } from './applyUndoableChanges';
export { MAX_NAMESPACE_LENGTH, suggestNamespace } from './deriveMetadata';
export { flushStorage } from './flushStorage';
export { OpenProject } from './OpenProject';
export { openStorage, type AppStorage } from './openStorage';
export {
  DELETED_PROJECT_RETENTION_DAYS,
  getRemainingDays,
  type Project,
  type StorageLocation,
} from './Project';
export type { ProjectRepository } from './ProjectRepository';
export { ProjectLoader } from './ProjectLoader';
export { SaveNotice } from './SaveNotice';
export { SaveStatusText } from './SaveStatusText';
export {
  CLOUD_FAILURE_MESSAGE,
  CLOUD_OFFLINE_MESSAGE,
  CLOUD_SIGN_IN_MESSAGE,
  DISK_FAILURE_MESSAGE,
  UNSAVED_CHANGES_MESSAGE,
} from './storageMessages';
export { StorageProvider, useProjectRepository, useStorage } from './StorageProvider';
export { usePackIconUri } from './usePackIconUri';
export { useDeletedProjects, useProject, useProjects } from './useProjects';
export { useProjectValue } from './useProjectValue';
export { useIsProjectLocked, useStorageStatus } from './useStorageStatus';
export { useUndoableChanges } from './useUndoableChanges';
export { useUndoToast } from './useUndoToast';
