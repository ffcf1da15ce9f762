import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Sheet } from '../../../ui';
import { ShortcutSheet } from '../code';
import { useToolSheet, useWorkspace } from '../workspace/useWorkspace';
import { PackSearchSheet } from './PackSearchSheet';
import { ProblemsSheet } from './ProblemsSheet';
import { QuickOpenSheet } from './QuickOpenSheet';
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
