import { Trans, useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactNode } from 'react';
import { createTextChanges } from '../../../core/editing/PackReader';
import {
  findDefinition,
  findReferences,
  planRename,
  type PackSymbol,
  type SymbolIndex,
} from '../../../core/language';
import type { PackSource } from '../../../core/pack/packSource';
import { Button, PromptDialog, ScreenHeader, Text } from '../../../ui';
import { useProjectValue, useUndoableChanges } from '../../storage';
import { useWorkspace } from '../workspace/useWorkspace';
import { LocationList } from './LocationList';
import { SYMBOL_KINDS } from './symbolKinds';

interface SymbolReferencesProps {
  readonly symbol: PackSymbol;
  readonly source: PackSource;
  /** The index of `source`. */
  readonly index: SymbolIndex;
  readonly onBack: () => void;
}

export function SymbolReferences({ symbol, source, index, onBack }: SymbolReferencesProps): ReactNode {
  const { t } = useLingui();
  const { project, toolDialog, entryDialog } = useWorkspace();
  const isReadOnly = useProjectValue(project, 'isReadOnly');
  const applyUndoableChanges = useUndoableChanges(project);
  const [isRenaming, setIsRenaming] = useState(false);
  const functionFile = useMemo(
    () => (symbol.kind === 'function' ? findDefinition(source, index, symbol) : undefined),
    [source, index, symbol],
  );
  const locations = useMemo(
    () => [...(functionFile ? [functionFile] : []), ...findReferences(index, symbol)],
    [functionFile, index, symbol],
  );
  const isMissingFunction = symbol.kind === 'function' && !functionFile;

  function startRename(): void {
    if (!functionFile) return setIsRenaming(true);
    toolDialog.closeDialog();
    entryDialog.openDialog({ kind: 'rename', entry: { path: functionFile.path, isDirectory: false } });
  }

  function getNameError(name: string): string | undefined {
    const { kind } = planRename(source, index, symbol, name);
    if (kind === 'planned') return undefined;
    return kind === 'nameTaken'
      ? t`Your pack already uses “${name}”. Choose another name.`
      : t`Use letters, digits and _, without spaces.`;
  }

  function renameSymbol(name: string): void {
    const plan = planRename(source, index, symbol, name);
    if (plan.kind === 'planned')
      applyUndoableChanges(createTextChanges(plan.textByPath), t`Renamed to “${name}”`);
    toolDialog.closeDialog();
  }

  return (
    <>
      <ScreenHeader title={symbol.name} subtitle={t(SYMBOL_KINDS[symbol.kind].title)} onBack={onBack}>
        <Button variant="tonal" isDisabled={isReadOnly || isMissingFunction} onPress={startRename}>
          <Trans>Rename</Trans>
        </Button>
      </ScreenHeader>
      <LocationList
        locations={locations}
        renderCaption={({ isDefinition }) =>
          isDefinition && <Text variant="captionStrong" color="accent">{t`Created here`}</Text>
        }
      />
      <PromptDialog
        isOpen={isRenaming}
        title={t`Rename`}
        label={t`Name`}
        hint={t`Commands that use the old name change too.`}
        initialValue={symbol.name}
        isCode
        confirmLabel={t`Rename`}
        getError={getNameError}
        onSubmit={renameSymbol}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
