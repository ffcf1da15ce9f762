import { LegendList } from '@legendapp/list/react-native';
import { useLingui } from '@lingui/react/macro';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createLineReader } from '../../../core/editing/createLineReader';
import { findSymbolAt, indexPackSymbols, type PackSymbol, type SymbolIndex } from '../../../core/language';
import { ARTWORK, Badge, EmptyState, ListRow, LoadingState, Sheet, useTaskWithProgress } from '../../../ui';
import { useProjectValue } from '../../storage';
import { getSymbolCache } from '../code/useSymbolIndex';
import { useToolSheet, useWorkspace, type Workspace } from '../workspace/useWorkspace';
import { SYMBOL_KINDS } from './symbolKinds';
import { SymbolReferences } from './SymbolReferences';

/** Opens on the symbol at the caret, or else on the list of the pack's symbols. */
export function SymbolSheet(): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet {...useToolSheet('symbols')} title={t`Find uses`} layout="fill">
      <SymbolBrowser />
    </Sheet>
  );
}

function SymbolBrowser(): ReactNode {
  const { t } = useLingui();
  const workspace = useWorkspace();
  const { project } = workspace;
  const source = useProjectValue(project, 'source');
  const createTask = useCallback(() => indexPackSymbols(source, getSymbolCache(project)), [source, project]);
  const { result: index, isRunning, progress } = useTaskWithProgress(createTask);
  const [symbol, setSymbol] = useState(() => findSymbolAtCaret(workspace));

  if (!index || isRunning) return <LoadingState label={t`Checking your pack…`} progress={progress} />;
  if (symbol)
    return (
      <SymbolReferences symbol={symbol} source={source} index={index} onBack={() => setSymbol(undefined)} />
    );
  return <SymbolList index={index} onSelect={setSymbol} />;
}

function findSymbolAtCaret({ project, caret }: Workspace): PackSymbol | undefined {
  const position = caret.getValue();
  if (!position) return undefined;
  const lineText = createLineReader(project)(position.path, position.line);
  return findSymbolAt(lineText, position.column, project.source.engineVersion);
}

function SymbolList({
  index,
  onSelect,
}: {
  readonly index: SymbolIndex;
  readonly onSelect: (symbol: PackSymbol) => void;
}): ReactNode {
  const { t, i18n } = useLingui();
  const rows = useMemo(
    () =>
      [index.objective, index.tag, index.scoreHolder, index.function]
        .flatMap((locationsByName) => [...locationsByName.values()])
        .flatMap((locations) =>
          locations[0] ? [{ symbol: locations[0], referenceCount: locations.length }] : [],
        ),
    [index],
  );
  if (rows.length === 0) {
    return (
      <EmptyState
        artwork={ARTWORK.emptyScene}
        title={t`No names yet`}
        description={t`Your tags, scoreboard objectives and function calls will be listed here.`}
      />
    );
  }
  return (
    <LegendList
      data={rows}
      extraData={i18n.locale}
      keyExtractor={({ symbol }) => `${symbol.kind} ${symbol.name}`}
      renderItem={({ item: { symbol, referenceCount } }) => (
        <ListRow
          title={symbol.name}
          subtitle={t(SYMBOL_KINDS[symbol.kind].title)}
          icon={SYMBOL_KINDS[symbol.kind].icon}
          trailing={<Badge>{referenceCount}</Badge>}
          hasChevron
          onPress={() => onSelect(symbol)}
        />
      )}
      recycleItems
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
