import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { AppShortcutId, EditorStatus, PageEvent } from '../../../editor-page/protocol';
import { useToast } from '../../../ui';
import type { CaretPosition, CodePaneProps } from './CodePaneProps';
import type { PageConnection } from './page/PageConnection';
import type { PaneTools } from './usePaneTools';

/** Routes the page's events to the pane's tools and to its screen. */
export function usePageEvents(
  connection: PageConnection,
  tools: PaneTools,
  { project, path, onOpenFile, onCaretChange, onShortcut, onFocus }: CodePaneProps,
): void {
  const { t } = useLingui();
  const showToast = useToast();
  const previousCaretRef = useRef<CaretPosition & { isFocused: boolean }>(undefined);

  function reportStatus({ caret: { line, from: column }, isFocused }: EditorStatus): void {
    const previous = previousCaretRef.current;
    previousCaretRef.current = { path, line, column, isFocused };
    const hasGainedFocus = isFocused && !previous?.isFocused;
    const hasMoved = previous?.path !== path || previous.line !== line || previous.column !== column;
    if (hasGainedFocus) onFocus?.();
    if (hasGainedFocus || hasMoved) onCaretChange?.({ path, line, column });
  }

  function runShortcut(shortcutId: AppShortcutId): void {
    switch (shortcutId) {
      case 'find':
        return tools.openFind();
      case 'snippets':
        return tools.openSnippets();
      case 'help':
        return tools.openHelp();
      case 'fixProblem':
        return applyBestFix();
      default:
        return onShortcut?.(shortcutId);
    }
  }

  function applyBestFix(): void {
    const problem = connection.status?.problem;
    if (problem?.fixes[0] && !project.isReadOnly) tools.applyFix(problem, problem.fixes[0]);
  }

  function reportFixCount(fixCount: number): void {
    if (fixCount === 0) return showToast({ message: t`Nothing here can be fixed automatically.` });
    showToast({
      tone: 'accent',
      message: t`${plural(fixCount, { one: 'Fixed # problem', other: 'Fixed # problems' })}`,
    });
  }

  const handleEvent = useEffectEvent((event: PageEvent) => {
    switch (event.kind) {
      case 'statusChanged':
        return reportStatus(event.status);
      case 'shortcutPressed':
        return runShortcut(event.shortcutId);
      case 'fixAllCompleted':
        return reportFixCount(event.fixCount);
      case 'functionCallPressed': {
        const file = project.source.functions.get(event.functionName);
        return file && onOpenFile?.(file.path);
      }
    }
  });
  useEffect(() => connection.subscribe((event) => handleEvent(event)), [connection]);
}
