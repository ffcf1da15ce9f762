import { hasNextSnippetField, snippet } from '@codemirror/autocomplete';
import { EditorSelection } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import type { Completion } from '../core/language/completion/completion';
import { completionField } from './completion';

export function acceptSelectedCompletion(view: EditorView): boolean {
  const completion = view.state.field(completionField);
  const item = completion?.items[completion.selectedIndex ?? 0];
  return item !== undefined && acceptCompletion(view, item);
}

/** Finds the item by name, because the list may have changed since the app drew the row that was tapped. */
export function acceptCompletion(
  view: EditorView,
  { kind, label }: Pick<Completion, 'kind' | 'label'>,
): boolean {
  const { state } = view;
  const completion = state.field(completionField);
  const item = completion?.items.find((candidate) => candidate.kind === kind && candidate.label === label);
  if (!completion || !item) return false;
  if (item.kind === 'snippet') {
    snippet(item.insertText)(view, null, completion.from, completion.to);
    return true;
  }

  // A snippet already has its own separators.
  const insert = hasNextSnippetField(state) ? item.insertText.trimEnd() : item.insertText;
  const mainCaret = state.selection.main.head;
  // Snippet fields with one number have a caret each, with the same text around it.
  const edits = state.changeByRange(({ head }) => {
    const from = Math.max(0, completion.from + head - mainCaret);
    const to = head === mainCaret ? completion.to : head;
    const caretOffset = Math.min(item.caretOffset ?? insert.length, insert.length);
    return { changes: { from, to, insert }, range: EditorSelection.cursor(from + caretOffset) };
  });
  view.dispatch(edits, { userEvent: 'input.complete', scrollIntoView: true });
  return true;
}
