import { useSyncExternalStore } from 'react';
import type { OpenProject } from './OpenProject';

type ObservedProperty = 'paths' | 'source' | 'saveStatus' | 'isReadOnly' | 'readOnlyReason';

/** Returns one property of `project`, and re-renders when it changes. */
export function useProjectValue<Name extends ObservedProperty>(
  project: OpenProject,
  name: Name,
): OpenProject[Name] {
  return useSyncExternalStore(project.subscribe, () => project[name]);
}
