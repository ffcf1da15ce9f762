import { LegendList } from '@legendapp/list/react-native';
import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listTreeRows, type TreeRow } from '../../../core/editing/listTreeRows';
import { summarizeProblems } from '../../../core/editing/summarizeProblems';
import { FUNCTIONS_DIRECTORY } from '../../../core/pack/packPaths';
import { isInsideDirectory } from '../../../core/paths/relativePaths';
import { useRootNavigation } from '../../../navigation/routes';
import { size } from '../../../ui';
import { useProjectValue } from '../../storage';
import { usePackDiagnostics } from '../workspace/PackDiagnosticsProvider';
import { useWorkspace } from '../workspace/useWorkspace';
import { useWorkspaceLayout } from '../workspace/useWorkspaceLayout';
import { FileTreeRow } from './FileTreeRow';
import { FORM_FILES } from './formFiles';

/** Up to this many files, every directory of functions starts expanded. */
const SMALL_PACK_FILE_COUNT = 30;

export function FileTree(): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  const { project, activePath = '', openLocation, getFocusedPane, toolDialog, entryDialog } = useWorkspace();
  const diagnostics = usePackDiagnostics();
  const { hasSidebar } = useWorkspaceLayout();
  const paths = useProjectValue(project, 'paths');
  const isReadOnly = useProjectValue(project, 'isReadOnly');
  const [expansionOverrides, setExpansionOverrides] = useState<ReadonlyMap<string, boolean>>(new Map());
  const [lastToggledPath, setLastToggledPath] = useState<string>();
  const problemsByPath = useMemo(() => summarizeProblems(diagnostics ?? []), [diagnostics]);

  const rows = useMemo(() => {
    const isExpandedByDefault = (path: string): boolean =>
      path === FUNCTIONS_DIRECTORY ||
      isInsideDirectory(activePath, path) ||
      (paths.length <= SMALL_PACK_FILE_COUNT && isInsideDirectory(path, FUNCTIONS_DIRECTORY));
    return listTreeRows(paths, (path) => expansionOverrides.get(path) ?? isExpandedByDefault(path));
  }, [paths, activePath, expansionOverrides]);

  function openRow({ path, isDirectory, isExpanded }: TreeRow): void {
    // Recording what is expanded now keeps the rows in place when the active file changes.
    const overrides = new Map([
      ...expansionOverrides,
      ...rows.filter((row) => row.isExpanded).map((row) => [row.path, true] as const),
    ]);
    setExpansionOverrides(isDirectory ? overrides.set(path, !isExpanded) : overrides);
    setLastToggledPath(path);
    if (isDirectory) return;

    toolDialog.closeDialog();
    const formFile = FORM_FILES.get(path);
    if (!formFile) return openLocation({ path });
    getFocusedPane()?.blur();
    navigation.navigate(formFile.routeName, { projectId: project.id });
  }

  function openMenu(entry: TreeRow): void {
    toolDialog.closeDialog();
    getFocusedPane()?.blur();
    entryDialog.openDialog({ kind: 'menu', entry });
  }

  function renderRow({ item: row }: { item: TreeRow }): ReactNode {
    return (
      <FileTreeRow
        row={row}
        problems={row.isExpanded ? undefined : problemsByPath.get(row.path)}
        isActive={row.path === activePath}
        hasMenuButton={!hasSidebar || row.path === activePath || row.path === lastToggledPath}
        onPress={() => openRow(row)}
        onOpenMenu={isReadOnly || FORM_FILES.has(row.path) ? undefined : () => openMenu(row)}
      />
    );
  }

  return (
    <View role="navigation" aria-label={t`Files`} style={styles.fill}>
      <LegendList
        data={rows}
        extraData={renderRow}
        renderItem={renderRow}
        keyExtractor={(row) => row.path}
        estimatedItemSize={size.touchTarget}
        keyboardShouldPersistTaps="always"
        recycleItems
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
