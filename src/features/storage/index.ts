export { applyUndoableChanges } from './applyUndoableChanges';
export type { CloudStatus } from './cloud/CloudSync';
export { MAX_NAMESPACE_LENGTH, suggestNamespace } from './deriveMetadata';
export { flushStorage } from './flushStorage';
export { OpenProject, type ProjectListener, type SaveStatus } from './OpenProject';
export { openStorage, type AppStorage, type StorageDependencies } from './openStorage';
export {
  DELETED_PROJECT_RETENTION_DAYS,
  getRemainingDays,
  type Project,
  type StorageLocation,
} from './Project';
export type { NewProject, ProjectRepository } from './ProjectRepository';
export { ProjectLoader } from './ProjectLoader';
export { SaveNotice } from './SaveNotice';
export { SaveStatusText } from './SaveStatusText';
export { StorageProvider, useProjectRepository, useStorage } from './StorageProvider';
export { useOpenProject, useProjectValue, type OpenProjectState } from './useOpenProject';
export { usePackIconUri } from './usePackIconUri';
export { useDeletedProjects, useProject, useProjects } from './useProjects';
export { useIsProjectLocked, useStorageStatus } from './useStorageStatus';
export { useUndoableChanges } from './useUndoableChanges';
export { useUndoToast } from './useUndoToast';
