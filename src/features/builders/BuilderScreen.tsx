import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { LoadingState, Screen, ScreenHeader } from '../../ui';
import { ProjectLoader } from '../storage';
import { getBuilderEntry } from './builderEntries';
import { useLoadedRun } from './runs/useLoadedRun';

export function BuilderScreen({ navigation, route }: ScreenProps<'Builder'>): ReactNode {
  const { projectId, kind, runId } = route.params;
  const { t } = useLingui();
  const { run, isLoading } = useLoadedRun(projectId, runId);
  const { title, Component } = getBuilderEntry(kind);
  if (isLoading) {
    return (
      <Screen>
        <ScreenHeader title={t(title)} onBack={navigation.goBack} />
        <LoadingState label={t`Opening your pack…`} />
      </Screen>
    );
  }
  return (
    <ProjectLoader projectId={projectId}>
      {(project) => <Component title={t(title)} project={project} run={run} />}
    </ProjectLoader>
  );
}
