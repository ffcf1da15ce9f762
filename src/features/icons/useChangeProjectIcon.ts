import { useLingui } from '@lingui/react/macro';
import { PACK_ICON_PATH } from '../../core/pack/packPaths';
import { useToast } from '../../ui';
import { useProGate } from '../purchases';
import {
  applyUndoableChanges,
  CLOUD_OFFLINE_MESSAGE,
  DISK_FAILURE_MESSAGE,
  useProjectRepository,
  useUndoToast,
} from '../storage';
import type { IconChoice } from './iconChoice';
import { renderPackIcon } from './renderPackIcon';

/** Returns a function that replaces a project's pack_icon.png, and reports the outcome in a toast with Undo. */
export function useChangeProjectIcon(): (projectId: string, choice: IconChoice) => void {
  const { t } = useLingui();
  const repository = useProjectRepository();
  const { requestPro } = useProGate();
  const showToast = useToast();
  const showUndoToast = useUndoToast();

  function showDiskFailure(): void {
    showToast({ tone: 'error', message: t(DISK_FAILURE_MESSAGE) });
  }

  async function changeProjectIcon(projectId: string, choice: IconChoice): Promise<void> {
    const project = await repository.openProject(projectId);
    if (project.readOnlyReason === 'projectLimit' && !(await requestPro('projectLimit'))) return;
    if (project.readOnlyReason === 'cloudOffline') {
      return showToast({ tone: 'warning', message: t(CLOUD_OFFLINE_MESSAGE) });
    }

    const { iconPackId, iconKey } = repository.findProject(projectId) ?? {};
    const undoFileChange = applyUndoableChanges(project, [
      { kind: 'writeBytes', path: PACK_ICON_PATH, bytes: renderPackIcon(choice) },
    ]);
    if (!(await project.flush())) {
      undoFileChange();
      return showDiskFailure();
    }
    await repository.updateProject(projectId, choice);

    showUndoToast(t`Icon changed`, () => {
      const isUndone = undoFileChange();
      if (isUndone) repository.updateProject(projectId, { iconPackId, iconKey }).catch(showDiskFailure);
      return isUndone;
    });
  }

  return (projectId, choice) => void changeProjectIcon(projectId, choice).catch(showDiskFailure);
}
