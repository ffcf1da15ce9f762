import type { Ref } from 'react';
import type { Fix, LineFix, PackSymbol, TextRange } from '../../../core/language';
import type { AppShortcutId, LineRange } from '../../../editor-page/protocol';
import type { OpenProject } from '../../storage';

export interface CodePaneProps {
  readonly ref?: Ref<CodePaneHandle>;
  readonly project: OpenProject;
  /** The text file to show. */
  readonly path: string;
  /** The files that keep their caret, scroll position and undo history. By default, all that were shown. */
  readonly openPaths?: readonly string[];
  /** False hides everything but the text, as in the other pane of a split view. */
  readonly isActive?: boolean;
  /** For Labs, which explain mistakes themselves: amber underlines, no problem card, and bars only while typing. */
  readonly isCompact?: boolean;
  /** The lines to tint. The range then follows edits. */
  readonly targetLines?: LineRange;
  readonly onOpenFile?: (path: string) => void;
  readonly onPackFix?: (fix: PackFix) => void;
  readonly onShowSymbol?: (symbol: PackSymbol) => void;
  readonly onCaretChange?: (caret: CaretPosition) => void;
  readonly onShortcut?: (shortcutId: ScreenShortcutId) => void;
  readonly onFocus?: () => void;
}

export interface CodePaneHandle {
  focus(): void;
  blur(): void;
  /** Selects `columns`, or moves the caret to the end of `line`. `path` need not be shown yet. */
  revealLine(path: string, line: number, columns?: TextRange): void;
  undo(): void;
  redo(): void;
  openFind(): void;
  openSnippets(): void;
  openHelp(): void;
  fixAll(): void;
}

/** Lines start at 1, and columns at 0. */
export interface CaretPosition {
  readonly path: string;
  readonly line: number;
  readonly column: number;
}

/** A fix that changes something other than the line. */
export type PackFix = Exclude<Fix, LineFix>;

/** The shortcuts that the pane leaves to its screen. */
export type ScreenShortcutId = Exclude<AppShortcutId, 'find' | 'snippets' | 'help' | 'fixProblem'>;
