import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { applyFileChanges } from '../../core/pack/applyFileChanges';
import { regenerateUuids } from '../../core/pack/editManifest';
import { createExportRecord } from '../../core/pack/export/exportRecord';
import type { ImportedPack } from '../../core/pack/import/importResult';
import { runTask } from '../../core/scheduler';
import { useRootNavigation } from '../../navigation/routes';
import { useTaskControl, useToast } from '../../ui';
import { useProjectGate } from '../purchases';
import { useProjectRepository, type Project } from '../storage';
import { useRecordEvent } from '../telemetry';

export type DuplicateResolution = 'keepBoth' | 'newUuids' | 'replace';

interface SaveRequest {
  readonly pack: ImportedPack;
  /** The project that already has the pack's UUID, and what the user chose to do about it. */
  readonly duplicate?: { readonly project: Project; readonly resolution: DuplicateResolution };
}

interface PackSaver {
  readonly savePack: (request: SaveRequest) => void;
  /** `declined` means that the user closed the paywall. */
  readonly status: 'idle' | 'saving' | 'declined' | 'failed';
  readonly progress: number;
}

/** Creates a project from an imported pack, and then replaces the screen with its editor. */
export function useSavePack(): PackSaver {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  const repository = useProjectRepository();
  const showToast = useToast();
  const recordEvent = useRecordEvent();
  const { requestProjectSlot } = useProjectGate();
  const { progress, createTaskOptions } = useTaskControl();

  async function createProject({ pack, duplicate }: SaveRequest): Promise<Project | undefined> {
    const replacedProject = duplicate?.resolution === 'replace' ? duplicate.project : undefined;
    if (!replacedProject && !(await requestProjectSlot())) return undefined;

    const uuidChanges =
      duplicate?.resolution === 'newUuids' ? regenerateUuids(pack.files, repository.createUuid) : [];
    const files = applyFileChanges(pack.files, uuidChanges);
    const taskOptions = createTaskOptions();
    // The game may have this pack already, so it counts as exported: the first edit raises its version.
    const record = await runTask(createExportRecord(files), taskOptions);
    if (record.kind === 'cancelled') return undefined;

    const project = await repository.createProject(
      {
        files,
        name: pack.name,
        namespace: replacedProject?.namespace,
        storage: replacedProject?.storage,
        lastExportVersion: record.result.version,
        lastExportContentHash: record.result.contentHash,
      },
      taskOptions,
    );
    recordEvent({ name: 'project_created' });
    if (replacedProject) {
      await repository
        .deleteProject(replacedProject.id)
        .catch(() =>
          showToast({ tone: 'error', message: t`The old pack could not be deleted, so you have both.` }),
        );
    }
    return project;
  }

  const { data: project, status, mutate } = useMutation({ mutationFn: createProject });

  useEffect(() => {
    if (project) navigation.replace('Editor', { projectId: project.id });
  }, [navigation, project]);

  const statuses = {
    idle: 'idle',
    pending: 'saving',
    error: 'failed',
    success: project ? 'saving' : 'declined',
  } as const;
  return { savePack: mutate, status: statuses[status], progress };
}
