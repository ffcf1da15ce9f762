import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { ProjectLoader } from '../storage';
import { getBuilderEntry } from './builderEntries';
import { useBuilderRuns } from './runs/useBuilderRuns';

export function BuilderScreen({ route }: ScreenProps<'Builder'>): ReactNode {
  const { projectId, kind, runId } = route.params;
  const { t } = useLingui();
  const run = useBuilderRuns(projectId).find(({ id }) => id === runId);
  const { title, Component } = getBuilderEntry(kind);
  return (
    <ProjectLoader projectId={projectId}>
      {(project) => <Component title={t(title)} project={project} run={run} />}
    </ProjectLoader>
  );
}
