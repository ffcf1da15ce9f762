import { useLingui } from '@lingui/react/macro';
import Braces from 'lucide-react-native/icons/braces';
import type { ReactNode } from 'react';
import { useRootNavigation } from '../../navigation/routes';
import { IconButton, Screen, ScreenHeader, ScrollPage } from '../../ui';
import { SaveNotice, SaveStatusText, useProjectValue, type OpenProject } from '../storage';

interface PackFileScreenProps {
  readonly project: OpenProject;
  readonly path: string;
  readonly title: string;
  readonly children: ReactNode;
}

/** The frame of a form that edits one JSON file of the pack. */
export function PackFileScreen({ project, path, title, children }: PackFileScreenProps): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  const hasFile = useProjectValue(project, 'paths').includes(path);
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={<SaveStatusText project={project} />} onBack={navigation.goBack}>
        {hasFile && (
          <IconButton
            icon={Braces}
            label={t`Edit as text`}
            onPress={() => navigation.popTo('Editor', { projectId: project.id, path })}
          />
        )}
      </ScreenHeader>
      <ScrollPage>
        <SaveNotice project={project} />
        {children}
      </ScrollPage>
    </Screen>
  );
}
