import { useSyncExternalStore } from 'react';
import type { OpenProject } from '../storage';

export function useFileText(project: OpenProject, path: string): string | undefined {
  return useSyncExternalStore(project.subscribe, () => project.readText(path));
}
