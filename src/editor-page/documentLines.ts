import type { EditorState, Line, Text } from '@codemirror/state';
import type { TextRange } from '../core/language/textRange';
import { clampValue } from '../core/math/clampValue';

export function getCaretLine(state: EditorState): Line {
  return state.doc.lineAt(state.selection.main.head);
}

/** Clamps `lineNumber`, which may describe an earlier version of the document. */
export function getNearestLine(doc: Text, lineNumber: number): Line {
  return doc.line(clampValue(lineNumber, 1, doc.lines));
}

export function getLinesInRange(doc: Text, range: TextRange): Line[] {
  const firstLineNumber = doc.lineAt(range.from).number;
  const lineCount = doc.lineAt(range.to).number - firstLineNumber + 1;
  return Array.from({ length: lineCount }, (_, index) => doc.line(firstLineNumber + index));
}
