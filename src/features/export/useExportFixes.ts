import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import type { RgbaImage } from '../../core/art/image';
import type { ExportProblem } from '../../core/pack/export/exportCheck';
import { planExportFix } from '../../core/pack/export/exportFixes';
import type { ExportReport } from '../../core/pack/export/exportReport';
import { fixFailingChecks } from '../../core/pack/export/fixFailingChecks';
import { PACK_ICON_SIZE } from '../../core/pack/packIcon';
import { PACK_ICON_PATH } from '../../core/pack/packPaths';
import { runTask } from '../../core/scheduler';
import { useServices } from '../../services/Services';
import { playHaptic, useTaskControl } from '../../ui';
import { useProjectRepository, useUndoableChanges, type OpenProject } from '../storage';

interface ExportFixes {
  readonly isFixing: boolean;
  readonly fixProblem: (problem: ExportProblem) => void;
  readonly fixAllProblems: () => void;
}

export function useExportFixes(project: OpenProject, name: string, report: ExportReport): ExportFixes {
  const { t } = useLingui();
  const { photoLibrary } = useServices();
  const { createUuid } = useProjectRepository();
  const { createTaskOptions } = useTaskControl();
  const applyUndoableChanges = useUndoableChanges(project);
  const { mutate, isPending } = useMutation({ mutationFn: applyFixes, throwOnError: true });

  /** Resolves to undefined when the icon passes its check, is missing or is unreadable. */
  async function decodeFailingIcon(): Promise<RgbaImage | undefined> {
    const bytes = report.files.get(PACK_ICON_PATH);
    if (!bytes || !report.checks.some(({ id, status }) => id === 'icon' && status === 'fail'))
      return undefined;
    return photoLibrary.decodeImage(bytes, PACK_ICON_SIZE).catch(() => undefined);
  }

  /** Without `problem`, fixes every failing check. */
  async function applyFixes(problem: ExportProblem | undefined): Promise<void> {
    const { signal } = createTaskOptions();
    const context = { name, createUuid, iconImage: await decodeFailingIcon() };
    const files = project.readFiles();
    const task = problem ? planExportFix(problem, files, context) : fixFailingChecks(files, context);
    const outcome = await runTask(task, { signal });
    if (outcome.kind === 'cancelled') return;

    const changes = outcome.result;
    const overwritesFile = changes.some(({ path }) => files.has(path));
    if (overwritesFile) applyUndoableChanges(changes, t`Your pack was fixed.`);
    else project.applyChanges(changes);
    playHaptic('selection');
  }

  return { isFixing: isPending, fixProblem: mutate, fixAllProblems: () => mutate(undefined) };
}
