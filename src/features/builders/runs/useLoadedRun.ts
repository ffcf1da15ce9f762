import { skipToken, useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { decodeJson } from '../../../services/files/jsonFiles';
import { useProjectRepository } from '../../storage';
import { getParametersFileName, type LoadedRun } from './BuilderRun';
import { useBuilderRuns } from './useBuilderRuns';

/** Reads a saved run with its parameters. `run` is undefined without a `runId`. */
export function useLoadedRun(
  projectId: string,
  runId: string | undefined,
): { run: LoadedRun | undefined; isLoading: boolean } {
  const repository = useProjectRepository();
  const run = useBuilderRuns(projectId).find(({ id }) => id === runId);

  async function readParameters(id: string): Promise<object> {
    const bytes = await repository.readAttachment(projectId, getParametersFileName(id));
    return decodeJson(bytes, z.looseObject({})) ?? {};
  }

  const { data: parameters, isLoading } = useQuery({
    queryKey: ['builderRun', runId],
    queryFn: run ? () => readParameters(run.id) : skipToken,
    throwOnError: true,
  });
  return { run: run && parameters && { ...run, parameters }, isLoading };
}
