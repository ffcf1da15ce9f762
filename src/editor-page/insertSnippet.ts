import { snippet } from '@codemirror/autocomplete';
import type { EditorView } from '@codemirror/view';
import { getCaretLine } from './documentLines';

/** A snippet is whole commands, so it fills the caret's line if that is blank, and otherwise goes below it. */
export function insertSnippet(view: EditorView, body: string): void {
  if (view.state.readOnly) return;
  const line = getCaretLine(view.state);
  if (line.text.trim() === '') snippet(body)(view, null, line.from, line.to);
  else snippet(`\n${body}`)(view, null, line.to, line.to);
}
