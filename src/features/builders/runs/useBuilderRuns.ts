import { useMemo } from 'react';
import { z } from 'zod';
import { storeHooks } from '../../../store';
import type { BuilderRun } from './BuilderRun';

const checksumsSchema = z.record(z.string(), z.number()).catch({});

/** Returns the project's saved runs, newest first. */
export function useBuilderRuns(projectId: string): BuilderRun[] {
  const table = storeHooks.useTable('builderRuns');
  return useMemo(
    () =>
      Object.entries(table)
        .filter(([, row]) => row.projectId === projectId)
        .map(([id, row]) => ({ ...row, id, checksums: checksumsSchema.parse(row.checksums) }))
        .sort((first, second) => second.createdAt - first.createdAt),
    [table, projectId],
  );
}
