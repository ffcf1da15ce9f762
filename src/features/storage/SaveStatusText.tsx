import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Text } from '../../ui';
import type { OpenProject } from './OpenProject';
import { useProjectValue } from './useProjectValue';

/** For a header's subtitle. */
export function SaveStatusText({ project }: { readonly project: OpenProject }): ReactNode {
  const { t } = useLingui();
  const saveStatus = useProjectValue(project, 'saveStatus');
  const isReadOnly = useProjectValue(project, 'isReadOnly');
  const labels = {
    saved: isReadOnly ? t`Read only` : t`Saved`,
    saving: t`Saving…`,
    failed: t`Couldn’t save`,
  };
  return (
    <Text variant="caption" color={saveStatus === 'failed' ? 'error' : 'textMuted'}>
      {labels[saveStatus]}
    </Text>
  );
}
