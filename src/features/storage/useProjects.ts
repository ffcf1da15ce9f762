import { useMemo } from 'react';
import { storeHooks } from '../../store';
import { isExpired, toProject, type Project } from './Project';

/** The projects that count toward the free limit: no Lab pack and none deleted. Last modified first. */
export function useProjects(): readonly Project[] {
  return useFilteredProjects(isListed);
}

/** The deleted projects that can still be restored. Last deleted first. */
export function useDeletedProjects(): readonly Project[] {
  return useFilteredProjects(isRestorable);
}

export function useProject(projectId: string): Project | undefined {
  const exists = storeHooks.useHasRow('projects', projectId);
  const metadata = storeHooks.useRow('projects', projectId);
  return useMemo(() => (exists ? toProject(projectId, metadata) : undefined), [exists, projectId, metadata]);
}

function useFilteredProjects(predicate: (project: Project) => boolean): readonly Project[] {
  const table = storeHooks.useTable('projects');
  return useMemo(
    () =>
      Object.entries(table)
        .map(([id, metadata]) => toProject(id, metadata))
        .filter(predicate)
        .sort((first, second) => getSortTime(second) - getSortTime(first)),
    [table, predicate],
  );
}

function isListed(project: Project): boolean {
  return !project.isLabPack && project.deletedAt === undefined;
}

function isRestorable(project: Project): boolean {
  return !project.isLabPack && project.deletedAt !== undefined && !isExpired(project);
}

function getSortTime(project: Project): number {
  return project.deletedAt ?? project.modifiedAt;
}
