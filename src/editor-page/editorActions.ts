import { nextSnippetField } from '@codemirror/autocomplete';
import {
  copyLineDown,
  cursorCharLeft,
  cursorCharRight,
  cursorLineDown,
  cursorLineUp,
  redo,
  toggleLineComment,
  undo,
} from '@codemirror/commands';
import { findNext, findPrevious, replaceAll, replaceNext } from '@codemirror/search';
import type { Command, EditorView } from '@codemirror/view';
import { acceptSelectedCompletion } from './acceptCompletion';
import { skipClosingBracket } from './brackets';
import { startCompletion } from './completion';
import type { EditorAction } from './protocol';

export const EDITOR_ACTIONS: Readonly<Record<EditorAction, Command>> = {
  acceptCompletion: advanceCaret,
  startCompletion,
  undo,
  redo,
  toggleComment: toggleLineComment,
  duplicateLine: copyLineDown,
  moveLeft: cursorCharLeft,
  moveRight: cursorCharRight,
  moveUp: cursorLineUp,
  moveDown: cursorLineDown,
  findNext,
  findPrevious,
  replaceNext,
  replaceAll,
};

/** The Tab key. Shift+Tab, or Escape and then Tab, still moves focus out of the text area. */
function advanceCaret(view: EditorView): boolean {
  return (
    acceptSelectedCompletion(view) ||
    nextSnippetField(view) ||
    skipClosingBracket(view) ||
    startCompletion(view)
  );
}
