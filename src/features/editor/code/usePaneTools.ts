import { useRef, useState } from 'react';
import type { Fix } from '../../../core/language';
import type { CaretProblem } from '../../../editor-page/protocol';
import { playHaptic } from '../../../ui';
import type { CodePaneProps } from './CodePaneProps';
import type { FindRequest } from './find/FindBar';
import type { PageConnection } from './page/PageConnection';

/** What the pane's buttons, its shortcuts and its ref handle all can do. */
export interface PaneTools {
  /** Undefined while the find bar is closed. */
  readonly findRequest: FindRequest | undefined;
  readonly openFind: () => void;
  readonly closeFind: () => void;
  readonly openSnippets: () => void;
  /** The command that was at the caret when help opened. */
  readonly helpCommandName: string | undefined;
  readonly openHelp: () => void;
  readonly getSheetProps: (sheetName: SheetName) => PaneSheetProps;
  readonly applyFix: (problem: CaretProblem, fix: Fix) => void;
}

export interface PaneSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
  readonly onClosed: () => void;
  /** Inserts a snippet body at the caret and closes the sheet. */
  readonly onInsert: (body: string) => void;
}

type SheetName = 'snippets' | 'help';

export function usePaneTools(connection: PageConnection, onPackFix: CodePaneProps['onPackFix']): PaneTools {
  const [findRequest, setFindRequest] = useState<FindRequest>();
  const [openSheetName, setOpenSheetName] = useState<SheetName>();
  const [helpCommandName, setHelpCommandName] = useState<string>();
  const shouldRefocusRef = useRef(false);

  function openSheet(sheetName: SheetName): void {
    shouldRefocusRef.current = connection.status?.isFocused ?? false;
    connection.sendCommand({ kind: 'blur' });
    setOpenSheetName(sheetName);
  }

  return {
    findRequest,
    openFind: () => setFindRequest({ selectedText: connection.status?.selectedText ?? '' }),
    closeFind: () => {
      setFindRequest(undefined);
      connection.focusPage();
    },
    openSnippets: () => openSheet('snippets'),
    helpCommandName,
    openHelp: () => {
      setHelpCommandName(connection.status?.signatureHelp?.commandName);
      openSheet('help');
    },
    getSheetProps: (sheetName) => ({
      isOpen: sheetName === openSheetName,
      onClose: () => setOpenSheetName(undefined),
      onClosed: () => shouldRefocusRef.current && connection.focusPage(),
      onInsert: (body) => {
        connection.sendCommand({ kind: 'insertSnippet', body });
        shouldRefocusRef.current = true;
        setOpenSheetName(undefined);
      },
    }),
    applyFix: ({ line, lineText }, fix) => {
      playHaptic('selection');
      if (fix.kind !== 'replaceLine') return onPackFix?.(fix);
      connection.sendCommand({
        kind: 'replaceLine',
        replacement: { line, oldText: lineText, newText: fix.text },
      });
    },
  };
}
