import { useLingui } from '@lingui/react/macro';
import FileCode from 'lucide-react-native/icons/file-code';
import { useMemo, type ReactNode } from 'react';
import { getFileTitle } from '../../../core/editing/packEntry';
import { isTextPath } from '../../../core/pack/packText';
import { SearchSheet, Sheet } from '../../../ui';
import { useProjectValue } from '../../storage';
import { ShortcutSheet } from '../code';
import { useToolSheet, useWorkspace } from '../workspace/useWorkspace';
import { PackSearchSheet } from './PackSearchSheet';
import { ProblemsSheet } from './ProblemsSheet';
import { SymbolSheet } from './SymbolSheet';
import { TextSettings } from './TextSettings';
import { ToolMenu } from './ToolMenu';
import { UpdatePackSheet } from './UpdatePackSheet';

export function ToolDialogs(): ReactNode {
  const { t } = useLingui();
  const { project } = useWorkspace();
  return (
    <>
      <ToolMenu />
      <QuickOpenSheet />
      <PackSearchSheet />
      <ProblemsSheet />
      <SymbolSheet />
      <UpdatePackSheet {...useToolSheet('updatePack')} project={project} />
      <ShortcutSheet {...useToolSheet('shortcuts')} />
      <Sheet {...useToolSheet('textSettings')} title={t`Text size`} layout="rows">
        <TextSettings />
      </Sheet>
    </>
  );
}

function QuickOpenSheet(): ReactNode {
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
