import { useLingui } from '@lingui/react/macro';
import Braces from 'lucide-react-native/icons/braces';
import type { ReactNode } from 'react';
import { useRootNavigation } from '../../navigation/routes';
import { IconButton, Notice, Screen, ScreenHeader, ScrollPage } from '../../ui';
import { SaveNotice, SaveStatusText, useProjectValue, type OpenProject } from '../storage';

interface PackFileProps {
  readonly project: OpenProject;
  readonly path: string;
}

/** The frame of a form that edits one JSON file of the pack. */
export function PackFileScreen({
  project,
  path,
  title,
  children,
}: PackFileProps & { readonly title: string; readonly children: ReactNode }): ReactNode {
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

export function InvalidFileNotice({
  project,
  path,
  line,
}: PackFileProps & { readonly line: number }): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  const action = {
    label: t`Edit as text`,
    onPress: () => navigation.popTo('Editor', { projectId: project.id, path, line }),
  };
  return (
    <Notice
      tone="error"
      action={action}
    >{t`${path} has a mistake near line ${line}. Fix it to use this form.`}</Notice>
  );
}
