import { useEffect, useMemo, useState } from 'react';
import type { OpenProject } from './OpenProject';
import { useStorage } from './StorageProvider';

export type OpenProjectState =
  | { readonly status: 'loading' }
  | { readonly status: 'failed'; readonly retry: () => void }
  | { readonly status: 'ready'; readonly project: OpenProject };

/** Loads a project. Edits do not re-render the caller: observe them with `useProjectValue`. */
export function useOpenProject(projectId: string): OpenProjectState {
  const { openProjects } = useStorage();
  const [result, setResult] = useState<{ projectId: string; state: OpenProjectState }>();
  const settledState = result?.projectId === projectId ? result.state : undefined;

  useEffect(() => {
    if (settledState) return;
    let isCurrent = true;
    const settleState = (state: OpenProjectState): void => {
      if (isCurrent) setResult({ projectId, state });
    };
    openProjects.openProject(projectId).then(
      (project) => settleState({ status: 'ready', project }),
      () => settleState({ status: 'failed', retry: () => setResult(undefined) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [openProjects, projectId, settledState]);

  // A project that another screen has open is ready on the first render.
  const project = openProjects.findOpenProject(projectId);
  return useMemo(
    () => settledState ?? (project ? { status: 'ready', project } : { status: 'loading' }),
    [settledState, project],
  );
}
