import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useRootNavigation } from '../../navigation/routes';
import { Notice } from '../../ui';
import type { OpenProject } from '../storage';

interface InvalidFileNoticeProps {
  readonly project: OpenProject;
  readonly path: string;
  readonly line: number;
}

export function InvalidFileNotice({ project, path, line }: InvalidFileNoticeProps): ReactNode {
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
