import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui';
import { ProjectLoader } from '../storage';
import { FileDialogs } from './files/FileDialogs';
import { ToolDialogs } from './tools/ToolDialogs';
import { PackDiagnosticsProvider } from './workspace/PackDiagnosticsProvider';
import { WorkspaceLayout } from './workspace/WorkspaceLayout';
import { WorkspaceProvider } from './workspace/WorkspaceProvider';

export function EditorScreen({ route: { params } }: ScreenProps<'Editor'>): ReactNode {
  return (
    <ProjectLoader projectId={params.projectId}>
      {(project) => (
        <WorkspaceProvider key={project.id} project={project} routeParams={params}>
          <PackDiagnosticsProvider project={project}>
            <Screen>
              <WorkspaceLayout />
              <FileDialogs />
              <ToolDialogs />
            </Screen>
          </PackDiagnosticsProvider>
        </WorkspaceProvider>
      )}
    </ProjectLoader>
  );
}
