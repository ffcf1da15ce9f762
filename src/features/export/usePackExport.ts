import { useMutation } from '@tanstack/react-query';
import { applyFileChanges } from '../../core/pack/applyFileChanges';
import { changeManifest } from '../../core/pack/editManifest';
import { exportPack, type ExportFormat } from '../../core/pack/export/exportPack';
import { createExportRecord, type ExportRecord } from '../../core/pack/export/exportRecord';
import type { ExportReport } from '../../core/pack/export/exportReport';
import type { NamedFile } from '../../core/pack/packFiles';
import { runTask, type AsyncTask } from '../../core/scheduler';
import { playHaptic, useTaskControl } from '../../ui';
import { useProjectRepository, type OpenProject } from '../storage';
import { useRecordEvent } from '../telemetry';

type PackExportState =
  | { readonly status: 'idle' | 'failed' }
  | { readonly status: 'running'; readonly progress: number }
  | { readonly status: 'exported'; readonly file: NamedFile };

interface ExportRequest {
  readonly report: ExportReport;
  readonly format: ExportFormat;
}

interface PackExport {
  readonly state: PackExportState;
  readonly startExport: (request: ExportRequest, onExported: (file: NamedFile) => void) => void;
  readonly cancelExport: () => void;
}

/** Builds the archive. The project's version changes only once the archive is complete. */
export function usePackExport(project: OpenProject, name: string): PackExport {
  const repository = useProjectRepository();
  const recordEvent = useRecordEvent();
  const { progress, createTaskOptions, cancelTask } = useTaskControl();

  async function exportProject({ report, format }: ExportRequest): Promise<NamedFile | undefined> {
    // The game does not compare the version of a pack that arrives inside a world.
    const isVersioned = format === 'mcpack';
    const version = isVersioned ? report.nextVersion : undefined;
    const versionChanges = version ? changeManifest(report.files, () => ({ version })) : [];
    const files = applyFileChanges(report.files, versionChanges);

    async function* buildArchive(): AsyncTask<{ file: NamedFile; record: ExportRecord }> {
      return { record: yield* createExportRecord(files), file: yield* exportPack(files, { format, name }) };
    }
    const outcome = await runTask(buildArchive(), createTaskOptions());
    if (outcome.kind === 'cancelled') return undefined;

    // Even a read-only project takes the version, or its next export would repeat it with other content.
    if (isVersioned) {
      project.applyChanges(versionChanges);
      await project.flush();
      await repository.recordExport(project.id, outcome.result.record);
    }
    return outcome.result.file;
  }

  const {
    data: file,
    isPending,
    isError,
    mutate,
  } = useMutation({
    mutationFn: exportProject,
    onError: () => recordEvent({ name: 'export_failed', reason: 'packingFailed' }),
  });

  function getState(): PackExportState {
    if (isPending) return { status: 'running', progress };
    return file ? { status: 'exported', file } : { status: isError ? 'failed' : 'idle' };
  }

  function startExport(request: ExportRequest, onExported: (file: NamedFile) => void): void {
    mutate(request, {
      onSuccess: (exportedFile) => {
        if (!exportedFile) return;
        playHaptic('success');
        recordEvent({ name: 'export_succeeded' });
        onExported(exportedFile);
      },
    });
  }

  return { state: getState(), startExport, cancelExport: cancelTask };
}
