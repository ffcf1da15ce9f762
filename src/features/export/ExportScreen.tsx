import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Screen, ScreenHeader } from '../../ui';
import { ProjectLoader, useProject, type Project } from '../storage';
import { ExportFlow } from './ExportFlow';

interface ExportScreenProps extends ScreenProps<'Export'> {
  /** Supplied by the navigator, because the projects feature imports this one. */
  readonly renderProjectCover: (project: Project) => ReactNode;
}

export function ExportScreen({ navigation, route, renderProjectCover }: ExportScreenProps): ReactNode {
  const { t } = useLingui();
  const { projectId } = route.params;
  const metadata = useProject(projectId);
  const cover = metadata && renderProjectCover(metadata);

  return (
    <ProjectLoader projectId={projectId}>
      {(project) => (
        <Screen>
          <ScreenHeader title={t`Export`} onBack={navigation.goBack} />
          <ExportFlow project={project} name={metadata?.name ?? ''} cover={cover} />
        </Screen>
      )}
    </ProjectLoader>
  );
}
