import { getFunctionName } from '../../../core/pack/packPaths';
import { useProjectValue } from '../../storage';
import { useWorkspace } from './useWorkspace';

/** The name of the function that the preview runs. */
export function usePreviewFunction(): string {
  const { project, session, activePath } = useWorkspace();
  const functionPaths = useProjectValue(project, 'paths').filter(getFunctionName);
  const preferredPath = [session.previewPath, activePath].find(
    (path) => path && functionPaths.includes(path),
  );
  return getFunctionName(preferredPath ?? functionPaths[0] ?? '') ?? 'main';
}
