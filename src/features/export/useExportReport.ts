import { useCallback, useEffect, useState } from 'react';
import { ValidationCache } from '../../core/language';
import { createExportReport, type ExportReport } from '../../core/pack/export/exportReport';
import { useTaskWithProgress, type TaskState } from '../../ui';
import { useProjectRepository, type OpenProject } from '../storage';

/** Checks the project now, and again after each change. */
export function useExportReport(project: OpenProject): TaskState<ExportReport> {
  const repository = useProjectRepository();
  const [files, setFiles] = useState(() => project.readFiles());
  const [validationCache] = useState(() => new ValidationCache());

  useEffect(
    () =>
      project.subscribe((changes) => {
        if (changes.length > 0) setFiles(project.readFiles());
      }),
    [project],
  );

  return useTaskWithProgress(
    useCallback(
      () =>
        createExportReport({
          files,
          source: project.source,
          lastExport: repository.findLastExport(project.id),
          validationCache,
        }),
      [files, project, repository, validationCache],
    ),
  );
}
