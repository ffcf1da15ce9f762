import { EditorSelection, type Extension, StateField } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { getCaretLine } from './documentLines';

const isAfterCompletionField = StateField.define<boolean>({
  create: () => false,
  update: (isAfterCompletion, transaction) =>
    transaction.docChanged || transaction.selection
      ? transaction.isUserEvent('input.complete')
      : isAfterCompletion,
});

export const completionSpacing: Extension = [
  isAfterCompletionField,
  EditorView.inputHandler.of((view, _from, _to, text) => !view.composing && typeAfterCompletion(view, text)),
];

/**
 * Handles `text` when a completion has just inserted a space: a second space is dropped, and a
 * selector's opening bracket replaces the space. Returns false for any other input.
 */
export function typeAfterCompletion(view: EditorView, text: string): boolean {
  const { state } = view;
  if (!state.field(isAfterCompletionField)) return false;
  const textBeforeCaret = state.sliceDoc(getCaretLine(state).from, state.selection.main.head);
  if (text === ' ') return textBeforeCaret.endsWith(' ');
  if (text !== '[' || !/@\w+ $/.test(textBeforeCaret)) return false;

  const edits = state.changeByRange(({ head }) => ({
    changes: { from: head - 1, to: head, insert: '[]' },
    range: EditorSelection.cursor(head),
  }));
  view.dispatch(edits, { userEvent: 'input.type', scrollIntoView: true });
  return true;
}
