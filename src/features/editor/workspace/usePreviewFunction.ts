import { getFunctionName } from '../../../core/pack/packPaths';
import { useProjectValue } from '../../storage';
import { useWorkspace } from './useWorkspace';

/** The name of the function that the preview runs. */
export function usePreviewFunction(): string {
  const { project, session, activePath } = useWorkspace();
  const paths = useProjectValue(project, 'paths');
  const preferredPath = [session.previewPath, activePath].find(
    (path) => path && getFunctionName(path) && paths.includes(path),
  );
  return getFunctionName(preferredPath ?? paths.find(getFunctionName) ?? '') ?? 'main';
}
