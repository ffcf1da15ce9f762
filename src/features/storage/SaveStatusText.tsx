import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Text } from '../../ui';
import type { OpenProject } from './OpenProject';
import { useProjectValue } from './useOpenProject';

export function SaveStatusText({ project }: { readonly project: OpenProject }): ReactNode {
  const { t } = useLingui();
  const saveStatus = useProjectValue(project, 'saveStatus');
  const labels = { saved: t`Saved`, saving: t`Saving…`, failed: t`Couldn’t save` };
  return (
    <Text variant="caption" color={saveStatus === 'failed' ? 'error' : 'textMuted'}>
      {labels[saveStatus]}
    </Text>
  );
}
