import { useLingui } from '@lingui/react/macro';
import FileCode from 'lucide-react-native/icons/file-code';
import { useMemo, type ReactNode } from 'react';
import { getFileTitle } from '../../../core/editing/packEntry';
import { isTextPath } from '../../../core/pack/packText';
import { SearchSheet } from '../../../ui';
import { useProjectValue } from '../../storage';
import { useToolSheet, useWorkspace } from '../workspace/useWorkspace';

export function QuickOpenSheet(): ReactNode {
  const { t } = useLingui();
  const { project, openLocation } = useWorkspace();
  const paths = useProjectValue(project, 'paths');
  const textPaths = useMemo(() => paths.filter(isTextPath), [paths]);
  const titles = useMemo(() => textPaths.map(getFileTitle), [textPaths]);
  return (
    <SearchSheet
      {...useToolSheet('quickOpen')}
      title={t`Quick open`}
      names={titles}
      getRowProps={() => ({ icon: FileCode })}
      autoFocus
      onSelect={(title) => openLocation({ path: textPaths[titles.indexOf(title)] ?? title })}
    />
  );
}
