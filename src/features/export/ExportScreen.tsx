import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Screen, ScreenHeader } from '../../ui';
import { ProjectLoader, useProject } from '../storage';
import { ExportFlow } from './ExportFlow';

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>): ReactNode {
  const { t } = useLingui();
  const { projectId } = route.params;
  const name = useProject(projectId)?.name ?? '';

  return (
    <ProjectLoader projectId={projectId}>
      {(project) => (
        <Screen>
          <ScreenHeader title={t`Export`} onBack={navigation.goBack} />
          <ExportFlow project={project} name={name} />
        </Screen>
      )}
    </ProjectLoader>
  );
}
