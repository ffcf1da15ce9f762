import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect, useImperativeHandle, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFunctionName } from '../../../core/pack/packPaths';
import { createStyles, LoadingState } from '../../../ui';
import { useProjectValue } from '../../storage';
import type { CodePaneProps } from './CodePaneProps';
import { CaretOverlay } from './dock/CaretOverlay';
import { Dock } from './dock/Dock';
import { FindBar } from './find/FindBar';
import { FixAllProgress } from './FixAllProgress';
import { LanguageContextSync } from './page/LanguageContextSync';
import { PageHost } from './page/PageHost';
import { usePageConnection } from './page/usePageConnection';
import { CommandHelpSheet } from './sheets/CommandHelpSheet';
import { SnippetSheet } from './sheets/SnippetSheet';
import { usePageEvents } from './usePageEvents';
import { usePaneTools } from './usePaneTools';

const LINE_END = { from: Number.MAX_SAFE_INTEGER, to: Number.MAX_SAFE_INTEGER };

/** The text area and all that is docked to it. Its screen must keep the pane's bottom edge above the keyboard. */
export function CodePane({ ref, ...props }: CodePaneProps): ReactNode {
  const { project, path, openPaths, targetLines, onPackFix, onShowSymbol } = props;
  const { isActive = true, isCompact = false } = props;
  const { t } = useLingui();
  const styles = useStyles();
  const connection = usePageConnection(project, path, openPaths);
  const isLoaded = useSyncExternalStore(connection.subscribe, () => connection.status !== undefined);
  const [paneHeight, setPaneHeight] = useState(Infinity);
  const isReadOnly = useProjectValue(project, 'isReadOnly');
  const tools = usePaneTools(connection, onPackFix);
  usePageEvents(connection, tools, props);

  const { firstLine, lastLine } = targetLines ?? {};
  useEffect(() => {
    connection.configurePage({ targetLines: firstLine && lastLine ? { firstLine, lastLine } : null });
  }, [connection, firstLine, lastLine]);

  useImperativeHandle(ref, () => ({
    focus: () => connection.focusPage(),
    blur: () => connection.sendCommand({ kind: 'blur' }),
    revealLine: (filePath, line, { from, to } = LINE_END) =>
      connection.revealLocation(filePath, { line, from, to }),
    undo: () => connection.runAction('undo'),
    redo: () => connection.runAction('redo'),
    openFind: tools.openFind,
    openSnippets: tools.openSnippets,
    openHelp: tools.openHelp,
    fixAll: () => connection.sendCommand({ kind: 'fixAll' }),
  }));

  return (
    <View onLayout={({ nativeEvent }) => setPaneHeight(nativeEvent.layout.height)} style={styles.pane}>
      <LanguageContextSync connection={connection} project={project} />
      {tools.findRequest && (
        <FindBar
          connection={connection}
          request={tools.findRequest}
          isReadOnly={isReadOnly}
          onClose={tools.closeFind}
        />
      )}
      <FixAllProgress connection={connection} />
      <View style={styles.textArea}>
        <PageHost
          connection={connection}
          project={project}
          path={path}
          errorColorName={isCompact ? 'warning' : 'error'}
        />
        {!isLoaded && (
          <View style={[StyleSheet.absoluteFill, styles.pane]}>
            <LoadingState label={t`Opening your pack…`} />
          </View>
        )}
        {isActive && (
          <CaretOverlay
            connection={connection}
            hasProblemCard={!isCompact}
            canApplyFix={(fix) => !isReadOnly && (fix.kind === 'replaceLine' || onPackFix !== undefined)}
            onApplyFix={tools.applyFix}
          />
        )}
      </View>
      {isActive && (
        <Dock
          connection={connection}
          tools={tools}
          paneHeight={paneHeight}
          isCompact={isCompact}
          isFunction={getFunctionName(path) !== undefined}
          isReadOnly={isReadOnly}
          onShowSymbol={onShowSymbol}
        />
      )}
      <SnippetSheet {...tools.getSheetProps('snippets')} isReadOnly={isReadOnly} />
      <CommandHelpSheet
        {...tools.getSheetProps('help')}
        isReadOnly={isReadOnly}
        caretCommandName={tools.helpCommandName}
        engineVersion={project.source.engineVersion}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pane: { flex: 1, backgroundColor: colors.surface },
  textArea: { flex: 1, overflow: 'hidden' },
}));
