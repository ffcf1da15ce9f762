import { useCallback, useEffect, useState } from 'react';
import { ValidationCache } from '../../core/language';
import { createExportReport, type ExportReport } from '../../core/pack/export/exportReport';
import { useTaskResult } from '../../ui';
import type { TaskResultState } from '../../ui/useTaskResult';
import { useProjectRepository, type OpenProject } from '../storage';

/** Checks the project now, and again after each change. */
export function useExportReport(project: OpenProject): TaskResultState<ExportReport> {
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

  return useTaskResult(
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
